import {DAY_MS, HOUR_MS} from '@tillwell/core';
import {createServices} from 'services/createServices';
import {createTestPlatform} from 'test/createTestPlatform';
import {addDatabaseAccess, createTestShop} from 'test/createTestShop';
import {listMutations, loadReport, receiveMutations} from 'test/reportFixture';
import {
  createShopFixture,
  payCard,
  payCash,
  payGiftCard,
} from 'test/shopFixture';
import {REPORTS} from './definitions';

const MARCH_10 = {startDate: '2026-03-10', endDate: '2026-03-10'};

function pickColumns({rows}, ...keys) {
  return rows.map(row => keys.map(key => row[key]));
}

/** Returns a second register that holds the shop's data and works on, unaware of the first. */
async function createSecondRegister(shop) {
  const platform = createTestPlatform();
  const services = await createServices(platform);
  await receiveMutations(platform, await listMutations(shop.platform));
  const {location} = await shop.services.shop.getShop();
  await services.shop.chooseLocation({
    actorId: shop.ownerId,
    locationId: location.id,
  });
  return addDatabaseAccess(createShopFixture(services, shop.ownerId));
}

let shop;
let product;

beforeEach(async () => {
  shop = await createTestShop();
  product = await shop.addProduct({
    name: 'Tea',
    price: 1000,
    cost: 400,
    stock: 10,
  });
});

describe('dates', () => {
  test('a sale on 10 January at 19:00, UTC−6, is reported on 10 January, hour 19', async () => {
    Object.assign(shop.platform.clock, {
      time: Date.parse('2026-01-10T19:00:00-06:00'),
      utcOffset: -360,
    });
    await shop.sell([{product}]);
    shop.platform.clock.utcOffset = 540;

    const days = await loadReport(shop, 'sales', {
      startDate: '2026-01-10',
      endDate: '2026-01-11',
    });
    const hours = await loadReport(shop, 'sales', {
      startDate: '2026-01-10',
      endDate: '2026-01-10',
      grouping: 'hour',
    });

    expect(pickColumns(days.sections.periods, 'period', 'netSales')).toEqual([
      [Date.parse('2026-01-11'), 0],
      [Date.parse('2026-01-10'), 1000],
    ]);
    expect(pickColumns(hours.sections.periods, 'period', 'netSales')).toEqual([
      [19 * HOUR_MS, 1000],
    ]);
  });

  test('an invoice counts on the day of its payment, and a refund on its own day', async () => {
    const orderId = await shop.saveInvoice([{product, qty: 3}]);
    shop.platform.clock.advance(DAY_MS);
    await shop.services.sales.payInvoice({
      actorId: shop.ownerId,
      orderId,
      tenders: [payCard(3000)],
    });
    shop.platform.clock.advance(2 * DAY_MS);
    await shop.refundLine(orderId);

    const {chart} = await loadReport(shop, 'sales', {
      ...MARCH_10,
      endDate: '2026-03-13',
    });

    expect(chart.points.map(point => point.value)).toEqual([0, 3000, 0, -1000]);
  });

  test('weeks start on Monday, and the first with the range', async () => {
    const {chart} = await loadReport(shop, 'sales', {
      ...MARCH_10,
      endDate: '2026-03-23',
      grouping: 'week',
    });

    expect(chart.points.map(point => point.time)).toEqual(
      ['2026-03-10', '2026-03-16', '2026-03-23'].map(Date.parse),
    );
  });

  test("the overview's first part holds its first sections", async () => {
    await shop.sell([{product}]);
    const onFirstPart = jest.fn();

    const report = await shop.services.reports.getReport({
      actorId: shop.ownerId,
      reportId: 'overview',
      ...MARCH_10,
      onFirstPart,
    });

    expect(onFirstPart.mock.calls).toEqual([
      [{...report, sections: report.sections.slice(0, 2)}],
    ]);
  });

  test('the overview compares with the days just before', async () => {
    await shop.sell([{product, qty: 4}]);
    shop.platform.clock.advance(DAY_MS);
    await shop.sell([{product, qty: 5}]);

    const {sections} = await loadReport(shop, 'overview', {
      startDate: '2026-03-11',
      endDate: '2026-03-11',
    });

    expect(
      sections.comparison.rows.find(row => row.id === 'netSales'),
    ).toMatchObject({currentValue: 5000, previousValue: 4000, change: 25});
  });
});

describe('profit', () => {
  test('leaves out order discounts and shows them beside it', async () => {
    await shop.sell(
      [{product, qty: 3, discount: {kind: 'amount', value: 200}}],
      {orderDiscount: {kind: 'amount', value: 100}},
    );

    expect((await loadReport(shop, 'profit')).figures).toMatchObject({
      profit: 1600,
      orderDiscounts: 100,
      profitAfterDiscounts: 1500,
    });
  });

  test('loses the tax that prices include', async () => {
    await shop.updateStore({taxRate: 19, isTaxInclusive: true});
    await shop.sell([
      {product: await shop.addProduct({price: 11900, cost: 6000})},
    ]);

    expect((await loadReport(shop, 'profit')).figures.profit).toBe(4000);
  });

  test('is 0 after everything was refunded in steps', async () => {
    const orderId = await shop.sell([{product, qty: 3}], {
      orderDiscount: {kind: 'amount', value: 100},
    });
    for (let step = 0; step < 3; step++) {
      await shop.refundLine(orderId);
    }

    expect((await loadReport(shop, 'profit')).figures).toMatchObject({
      profit: 0,
      orderDiscounts: 0,
      profitAfterDiscounts: 0,
    });
  });
});

test('tax is listed by rate', async () => {
  await shop.updateStore({taxRate: 19});
  await shop.sell([
    {product},
    {product: await shop.addProduct({price: 2000, taxRate: 7})},
  ]);

  expect(
    pickColumns(
      (await loadReport(shop, 'tax')).sections.rates,
      'taxRate',
      'netSales',
      'tax',
    ),
  ).toEqual([
    [19, 1000, 190],
    [7, 2000, 140],
  ]);
});

test('a refund lowers the sales of the person who sold', async () => {
  await shop.refundLine(
    await shop.sell([{product, qty: 2}], {
      actorId: await shop.addUser('cashier'),
    }),
  );

  expect(
    pickColumns(
      (await loadReport(shop, 'staff')).sections.staff,
      'staff',
      'refunds',
      'netSales',
    ),
  ).toEqual([['Casey', 1000, 1000]]);
});

test('payments are reconciled with gift cards and cash rounding', async () => {
  await shop.updateStore({cashIncrement: 5});
  await shop.issueGiftCard('GIFT', 2000);
  await shop.sell([{product: await shop.addProduct({price: 998})}], {
    tenders: [payCash(1000)],
  });

  const {payments, reconciliation} = (await loadReport(shop, 'overview'))
    .sections;

  expect(pickColumns(reconciliation, 'id', 'amount')).toEqual([
    ['sales', 998],
    ['giftCardFunding', 2000],
    ['rounding', 2],
    ['refunds', 0],
  ]);
  expect(pickColumns(payments, 'method', 'total')).toEqual([['Cash', 3000]]);
});

test('gift card balances are those of the last day of the range', async () => {
  const giftCardId = await shop.issueGiftCard('GIFT', 2500);
  shop.platform.clock.advance(DAY_MS);
  await shop.sell([{product}], {tenders: [payGiftCard(giftCardId, 1000)]});

  expect((await loadReport(shop, 'giftCards', MARCH_10)).figures).toMatchObject(
    {balance: 2500, redeemed: 0},
  );
  expect((await loadReport(shop, 'giftCards')).figures).toMatchObject({
    balance: 1500,
    loaded: 2500,
    redeemed: 1000,
  });
});

test('the inventory is valued at cost and at price, without negative stock', async () => {
  await shop.addProduct({price: 500, cost: 200, stock: -3});
  const {sections} = await shop.services.reports.getInventoryDocument({
    actorId: shop.ownerId,
  });

  expect(sections[0].totals).toEqual({
    stock: 7,
    valueAtCost: 4000,
    valueAtPrice: 10000,
  });
});

test('a supplier has the sales, deliveries and stock of its products', async () => {
  const {id: supplierId} = await shop.addRecord('suppliers', {name: 'Mill'});
  const flour = await shop.addProduct({supplierId, price: 300, cost: 100});
  await shop.services.deliveries.receiveDelivery({
    actorId: shop.ownerId,
    id: 'delivery',
    supplierId,
    lines: [{productId: flour.id, qty: 5, unitCost: 100}],
  });
  await shop.sell([{product: flour, qty: 2}]);

  expect(
    pickColumns(
      (await loadReport(shop, 'suppliers')).sections.suppliers,
      'supplier',
      'netSales',
      'delivered',
      'valueAtCost',
    ),
  ).toEqual([
    ['Mill', 600, 500, 300],
    ['No supplier', 0, 0, 4000],
  ]);
});

test('a limited orders report holds the first orders of the whole range', async () => {
  for (const qty of [2, 5, 1, 4, 3]) {
    await shop.sell([{product, qty}]);
    shop.platform.clock.advance(5 * DAY_MS);
  }
  const {sections} = await shop.services.reports.getReport({
    actorId: shop.ownerId,
    reportId: 'orders',
    ...MARCH_10,
    endDate: '2026-04-30',
    sorts: {orders: {key: 'total', isDescending: true}},
    rowLimit: 3,
  });

  expect(sections[0].rows.map(row => row.total)).toEqual([5000, 4000, 3000]);
  expect(sections[0]).toMatchObject({rowCount: 5, totals: {total: 15000}});
});

describe('two registers that acted unaware of each other', () => {
  test('an invoice paid twice is one sale, and the second payment is named', async () => {
    const orderId = await shop.saveInvoice([{product}]);
    const secondRegister = await createSecondRegister(shop);
    shop.platform.clock.advance(40 * DAY_MS);
    for (const {services} of [shop, secondRegister]) {
      await services.sales.payInvoice({
        actorId: shop.ownerId,
        orderId,
        tenders: [payCard(1000)],
      });
    }
    await receiveMutations(
      shop.platform,
      await listMutations(secondRegister.platform),
    );

    const {reconciliation, payments} = (await loadReport(shop, 'overview'))
      .sections;
    const march = await loadReport(shop, 'items', {
      startDate: '2026-03-01',
      endDate: '2026-03-31',
    });
    const april = await loadReport(shop, 'items', {
      startDate: '2026-04-01',
      endDate: '2026-04-30',
    });

    expect(pickColumns(reconciliation, 'id', 'amount')).toContainEqual([
      'overpayments',
      1000,
    ]);
    expect([payments.totals.total, reconciliation.totals.amount]).toEqual([
      2000, 2000,
    ]);
    expect([march.figures.soldQty, april.figures.soldQty]).toEqual([1, 0]);
  });

  test('a unit refunded twice is paid back twice and returned once', async () => {
    const orderId = await shop.sell([{product}]);
    const secondRegister = await createSecondRegister(shop);
    await shop.refundLine(orderId);
    await secondRegister.refundLine(orderId);
    await receiveMutations(
      shop.platform,
      await listMutations(secondRegister.platform),
    );

    expect(
      (await loadReport(shop, 'profit')).sections.products.totals,
    ).toMatchObject({refunds: 2000, refundedQty: 1, cost: 0});
  });
});

test('a sale completes while a long report is being read, and the document includes it', async () => {
  const completedTasks = [];
  const report = loadReport(shop, 'overview').finally(() =>
    completedTasks.push('report'),
  );
  await shop.sell([{product}]).finally(() => completedTasks.push('sale'));

  expect((await report).figures.netSales).toBe(1000);
  expect(completedTasks).toEqual(['sale', 'report']);
});

test.each(Object.keys(REPORTS))(
  'the %s report becomes a PDF and a CSV with translated labels',
  async reportId => {
    await shop.refundLine(await shop.sell([{product, qty: 2}]));
    const {reports, documents} = shop.services;
    const tableDocument = await reports.getReportDocument({
      actorId: shop.ownerId,
      reportId,
      ...MARCH_10,
    });
    const readText = async file =>
      (await shop.platform.files.readBytes(file.path)).toString();

    expect(JSON.stringify(tableDocument)).not.toMatch(/(reports|common)\.\w/);
    expect(
      await readText(await documents.createTablePdf({document: tableDocument})),
    ).toMatch(/^%PDF/);
    expect(
      await readText(await documents.createTableCsv({document: tableDocument})),
    ).toContain(tableDocument.sections[0].columns[0].label);
  },
);

describe('refusals', () => {
  test('a cashier may read no report', async () => {
    await expect(
      loadReport(shop, 'sales', {actorId: await shop.addUser('cashier')}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  test.each([
    ['2027-01-01', 'invalidDateRange'],
    ['1990-01-01', 'rangeTooLong'],
  ])('a range from %s to 2026 gives %s', async (startDate, code) => {
    await expect(loadReport(shop, 'sales', {startDate})).rejects.toMatchObject({
      code,
    });
  });
});
