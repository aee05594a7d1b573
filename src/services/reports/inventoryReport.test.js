import {createTestShop} from 'test/createTestShop';

const MARCH_10 = {startDate: '2026-03-10', endDate: '2026-03-10'};

let shop;

async function loadSection(sort) {
  const {sections} = await shop.services.reports.getReport({
    actorId: shop.ownerId,
    reportId: 'inventory',
    ...MARCH_10,
    sorts: {products: sort},
    rowLimit: 1,
  });
  return sections[0];
}

beforeEach(async () => {
  shop = await createTestShop();
  await shop.addProduct({
    name: 'Tea',
    price: 1000,
    cost: 400,
    stock: 10,
  });
  const {id: categoryId} = await shop.addRecord('categories', {
    name: 'Fruit',
  });
  await shop.addProduct({
    name: 'Äpfel',
    price: null,
    cost: 900,
    stock: 1,
    categoryId,
  });
  const zest = await shop.addProduct({
    name: 'Zest',
    price: 2000,
    cost: 1,
    stock: 32,
  });
  await shop.sell([{product: zest, qty: 2}]);
});

test.each([
  ['product', false, {product: 'Äpfel'}],
  ['product', true, {product: 'Zest'}],
  ['category', true, {category: 'Fruit'}],
  ['soldQty', true, {soldQty: 2}],
  ['stock', true, {stock: 30}],
  ['unitCost', true, {unitCost: 900}],
  ['price', false, {price: null}],
  ['valueAtCost', false, {valueAtCost: 30}],
  ['valueAtPrice', true, {valueAtPrice: 60_000}],
])(
  'a limited report holds the first product by %s (descending: %s)',
  async (key, isDescending, expectedRow) => {
    expect((await loadSection({key, isDescending})).rows).toMatchObject([
      expectedRow,
    ]);
  },
);

test('a limited report counts and sums all products', async () => {
  expect(await loadSection()).toMatchObject({
    rowCount: 3,
    totals: {stock: 41, valueAtCost: 4930},
  });
});

test('an archived product with stock takes its place by name', async () => {
  const anise = await shop.addProduct({name: 'Anise', stock: 5});
  await shop.sell([{product: anise}]);
  await shop.services.records.removeRecord({
    actorId: shop.ownerId,
    table: 'products',
    id: anise.id,
  });

  expect((await loadSection()).rows).toMatchObject([
    {product: 'Anise', stock: 4},
  ]);
});
