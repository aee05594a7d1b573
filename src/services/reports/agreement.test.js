import {
  addDays,
  addRefundedAmounts,
  getLocalDate,
  HOUR_MS,
  priceRefundItems,
  roundToIncrement,
  splitIntoChunks,
  sumBy,
} from '@tillwell/core';
import fc from 'fast-check';
import {createServices} from 'services/createServices';
import {createTestPlatform} from 'test/createTestPlatform';
import {createTestShop} from 'test/createTestShop';
import {listMutations, loadReport, receiveMutations} from 'test/reportFixture';
import {payCard, payCash, payGiftCard} from 'test/shopFixture';
import {GROUPINGS} from './periods';

/** Chicago's clocks go back at this moment, two hours into a month. */
const CLOCK_CHANGE_TIME = Date.parse('2026-11-01T07:00:00Z');
const FIRST_DATE = '2026-09-27';

const getUtcOffset = time => (time < CLOCK_CHANGE_TIME ? -300 : -360);

const discountArbitrary = fc.option(
  fc.oneof(
    fc.record({kind: fc.constant('percent'), value: fc.nat(100)}),
    fc.record({kind: fc.constant('amount'), value: fc.nat(900)}),
  ),
);
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'sell',
    'sell',
    'sell',
    'saveInvoice',
    'payInvoice',
    'refund',
    'refund',
    'trash',
    'topUp',
  ),
  // Half of the steps fall within hours of the clock change.
  hoursFromChange: fc.oneof(
    fc.integer({min: -8, max: 8}),
    fc.integer({min: -800, max: 800}),
  ),
  locationIndex: fc.nat(1),
  choice: fc.nat(99),
  isTaxInclusive: fc.boolean(),
  orderDiscount: discountArbitrary,
  lines: fc.array(
    fc.record({
      productIndex: fc.nat(2),
      qty: fc.integer({min: 1, max: 4}),
      discount: discountArbitrary,
    }),
    {minLength: 1, maxLength: 3},
  ),
});
const stepsArbitrary = fc.array(stepArbitrary, {minLength: 8, maxLength: 24});
const rangeArbitrary = fc.oneof(
  fc.constantFrom([0, 72], [4, 34], [34, 34], [35, 35], [20, 70]),
  fc
    .tuple(fc.nat(72), fc.nat(72))
    .map(days => days.sort((left, right) => left - right)),
);

async function createStockedShop() {
  const shop = await createTestShop({taxRate: 8.875});
  shop.platform.clock.getUtcOffset = getUtcOffset;
  await shop.updateStore({cashIncrement: 5});
  const supplier = await shop.addRecord('suppliers', {name: 'Mill'});
  return {
    ...shop,
    giftCardId: await shop.issueGiftCard('GIFT', 10_000_000),
    sellerIds: [shop.ownerId, await shop.addUser('cashier')],
    locationIds: [
      (await shop.services.shop.getShop()).location.id,
      (await shop.addRecord('locations', {name: 'Market'})).id,
    ],
    products: [
      await shop.addProduct({price: 999, cost: 431, supplierId: supplier.id}),
      await shop.addProduct({price: 1237, cost: 700, taxRate: 19}),
      await shop.addProduct({price: 53, cost: 60, taxable: false}),
    ],
  };
}

function pickOrder(shop, statuses, choice) {
  const orders = shop
    .selectRows('orders')
    .filter(order => statuses.includes(order.status));
  return orders[choice % orders.length];
}

function createCartArguments(shop, {lines, orderDiscount, choice}) {
  return [
    lines.map(({productIndex, ...line}) => ({
      ...line,
      product: shop.products[productIndex],
    })),
    {
      orderDiscount,
      discountApproverId: shop.ownerId,
      actorId: shop.sellerIds[choice % 2],
    },
  ];
}

const STEPS = {
  sell: (shop, step) => shop.sell(...createCartArguments(shop, step)),
  saveInvoice: (shop, step) =>
    shop.saveInvoice(...createCartArguments(shop, step)),
  topUp: (shop, {choice}) =>
    shop.services.giftCards.topUpGiftCard({
      actorId: shop.ownerId,
      id: shop.giftCardId,
      amount: 500,
      method: choice % 2 ? 'cash' : 'complimentary',
    }),

  async payInvoice(shop, {choice}) {
    const order = pickOrder(shop, ['invoice'], choice);
    if (order) {
      const giftAmount = Math.floor(order.total / 3);
      const tenders = [
        payGiftCard(shop.giftCardId, giftAmount),
        payCard(order.total - giftAmount),
      ];
      await shop.services.sales.payInvoice({
        actorId: shop.ownerId,
        orderId: order.id,
        tenders,
      });
    }
  },

  async refund(shop, {choice}) {
    const order = pickOrder(shop, ['paid', 'partially_refunded'], choice);
    if (order) {
      const orderId = order.id;
      const lines = addRefundedAmounts(
        shop.selectOrderRows('orderLines', orderId),
        shop.selectOrderRows('refundLines', orderId),
      );
      const items = [
        {
          orderLineId: lines.find(line => line.refundedQty < line.qty).id,
          qty: 1,
        },
      ];
      const {total} = priceRefundItems(lines, items);
      const tender =
        choice % 2 ? payCard(total) : payCash(roundToIncrement(total, 5));
      await shop.services.returns.refundOrder({
        actorId: shop.ownerId,
        orderId,
        items,
        tenders: [tender],
      });
    }
  },

  async trash(shop, {choice}) {
    const order = pickOrder(
      shop,
      ['invoice', 'paid', 'partially_refunded', 'refunded'],
      choice,
    );
    if (order) {
      await shop.trashOrder(order.id);
    }
  },
};

async function runSteps(steps) {
  const shop = await createStockedShop();
  for (const step of [...steps].sort(
    (left, right) => left.hoursFromChange - right.hoursFromChange,
  )) {
    shop.platform.clock.time =
      CLOCK_CHANGE_TIME + step.hoursFromChange * HOUR_MS + step.choice;
    await shop.services.shop.chooseLocation({
      actorId: shop.ownerId,
      locationId: shop.locationIds[step.locationIndex],
    });
    await shop.updateStore({isTaxInclusive: step.isTaxInclusive});
    await STEPS[step.type](shop, step);
  }
  return shop;
}

/** Sums the ledger's rows directly, without the reports' queries and caches. */
function calculateExpectedTotals(shop, {startDate, endDate, locationId}) {
  const trashedIds = shop.selectRows('trashRecords').map(row => row.orderId);
  const isCounted = row =>
    !trashedIds.includes(row.orderId) &&
    getLocalDate(row) >= startDate &&
    getLocalDate(row) <= endDate &&
    (!locationId || row.locationId === locationId);
  const orders = shop
    .selectRows('settlements')
    .filter(isCounted)
    .map(row => shop.getOrder(row.orderId));
  const refunds = shop.selectRows('refunds').filter(isCounted);
  const sumColumn = (rows, column) => sumBy(rows, row => row[column]);
  return {
    orderCount: orders.length,
    discounts: sumColumn(orders, 'discountTotal'),
    sales: sumColumn(orders, 'total'),
    refunds: sumColumn(refunds, 'total'),
    tax: sumColumn(orders, 'tax') - sumColumn(refunds, 'tax'),
    payments: sumColumn(
      shop.selectRows('payments').filter(isCounted),
      'amount',
    ),
  };
}

function expectSums({rows, totals}, expectedSums) {
  const rowSums = Object.keys(expectedSums).map(key => [
    key,
    sumBy(rows, row => row[key]),
  ]);
  expect(Object.fromEntries(rowSums)).toEqual(expectedSums);
  expect(totals).toMatchObject(expectedSums);
}

async function expectAgreement(
  shop,
  filters,
  {orderCount, payments, ...amounts},
) {
  const loadSections = async (reportId, options) =>
    (await loadReport(shop, reportId, {...filters, ...options})).sections;
  const netSales = amounts.sales - amounts.refunds - amounts.tax;
  const expectedSums = {...amounts, netSales};

  const overview = await loadReport(shop, 'overview', filters);
  expect(overview.figures).toMatchObject({
    netSales,
    orderCount,
    refunds: amounts.refunds,
  });
  expectSums(overview.sections.payments, {total: payments});
  expectSums(overview.sections.reconciliation, {amount: payments});
  for (const grouping of GROUPINGS) {
    expectSums((await loadSections('sales', {grouping})).periods, {
      ...expectedSums,
      orderCount,
    });
  }
  expectSums((await loadSections('staff')).staff, {
    ...expectedSums,
    orderCount,
  });
  expectSums((await loadSections('tax')).rates, expectedSums);
  expectSums((await loadSections('items')).products, expectedSums);

  const {orders, refunds} = await loadSections('orders');
  expect(orders.rows).toHaveLength(orderCount);
  expectSums(orders, {
    total: amounts.sales,
    discounts: amounts.discounts,
    tax: amounts.tax + refunds.totals.tax,
  });
  expectSums(refunds, {total: amounts.refunds});

  const {products} = await loadSections('profit');
  expectSums(products, expectedSums);
  expectSums((await loadSections('suppliers')).suppliers, {
    ...expectedSums,
    profit: products.totals.profit,
  });
  for (const {
    id: productId,
    soldQty,
    refundedQty,
    profit,
    orderDiscounts,
  } of products.rows) {
    expectSums((await loadSections('productTrend', {productId})).periods, {
      soldQty,
      refundedQty,
      profit,
      orderDiscounts,
    });
  }
}

test('all reports agree with the ledger for any range and location, across a daylight saving change', () =>
  fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      rangeArbitrary,
      fc.nat(3),
      async (steps, [firstDay, lastDay], locationIndex) => {
        const shop = await runSteps(steps);
        const filters = {
          startDate: addDays(FIRST_DATE, firstDay),
          endDate: addDays(FIRST_DATE, lastDay),
          locationId: shop.locationIds[locationIndex],
        };
        await expectAgreement(
          shop,
          filters,
          calculateExpectedTotals(shop, filters),
        );
      },
    ),
    {numRuns: 25},
  ));

test('the reports agree on a device that receives the mutations in any order and page size', () =>
  fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.gen(),
      fc.integer({min: 1, max: 9}),
      async (steps, generate, pageSize) => {
        const shop = await runSteps(steps);
        const mutations = await listMutations(shop.platform);
        const platform = createTestPlatform();
        const services = await createServices(platform);
        const shuffledMutations = generate(fc.shuffledSubarray, mutations, {
          minLength: mutations.length,
        });
        for (const page of splitIntoChunks(shuffledMutations, pageSize)) {
          await receiveMutations(platform, page);
        }
        const filters = {startDate: '2026-09-01', endDate: '2026-12-31'};
        await expectAgreement(
          {services, ownerId: shop.ownerId},
          filters,
          calculateExpectedTotals(shop, filters),
        );
      },
    ),
    {numRuns: 10},
  ));
