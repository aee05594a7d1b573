import {DAY_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';
import {payCash} from 'test/shopFixture';

const MARCH_TO_DATE = {startDate: '2026-03-01', endDate: '2026-03-10'};

let shop;
let tea;
let orderId;

async function loadSection(fields) {
  const {sections} = await shop.services.reports.getReport({
    actorId: shop.ownerId,
    reportId: 'items',
    ...MARCH_TO_DATE,
    ...fields,
  });
  return sections[0];
}

beforeEach(async () => {
  shop = await createTestShop();
  tea = await shop.addProduct({name: 'Tea', price: 1000});
  const apple = await shop.addProduct({name: 'Apple', price: 100});
  const vase = await shop.addProduct({name: 'Vase', price: 9000});
  orderId = await shop.sell([
    {product: tea, qty: 3},
    {product: apple, qty: 2},
    {product: vase},
  ]);
});

describe('a limited report', () => {
  test.each([
    [undefined, 'Tea'],
    [{key: 'netSales', isDescending: true}, 'Vase'],
    [{key: 'product', isDescending: false}, 'Apple'],
  ])('holds the first product by %j', async (sort, product) => {
    const {rows} = await loadSection({sorts: {products: sort}, rowLimit: 1});

    expect(rows).toMatchObject([{product}]);
  });

  test('counts and sums all products', async () => {
    expect(await loadSection({rowLimit: 1})).toMatchObject({
      rowCount: 3,
      totals: {soldQty: 6, netSales: 12_200},
    });
  });
});

describe('a range that ends within a month', () => {
  beforeEach(() => {
    shop.platform.clock.time += DAY_MS;
  });

  test('leaves out a later sale', async () => {
    await shop.sell([{product: tea}]);

    expect((await loadSection()).totals.soldQty).toBe(6);
  });

  test('leaves out a later refund', async () => {
    const [line] = shop.selectRows('orderLines');
    await shop.services.returns.refundOrder({
      actorId: shop.ownerId,
      orderId,
      items: [{orderLineId: line.id, qty: 1}],
      tenders: [payCash(1000)],
    });

    expect((await loadSection()).totals.refundedQty).toBe(0);
  });
});
