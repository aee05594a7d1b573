import {createTestShop} from 'test/createTestShop';

let shop;
let product;

function receiveDelivery(values) {
  return shop.services.deliveries.receiveDelivery({
    actorId: shop.ownerId,
    id: 'delivery',
    lines: [{productId: product.id, qty: 12, unitCost: 450}],
    ...values,
  });
}

const getReorderLists = () =>
  shop.services.deliveries.getReorderLists({actorId: shop.ownerId});

beforeEach(async () => {
  shop = await createTestShop();
  product = await shop.addProduct({stock: 3, cost: 400});
});

test('a delivery received twice adds its stock once', async () => {
  await Promise.all([receiveDelivery(), receiveDelivery()]);

  expect(await shop.getStock(product)).toBe(15);
});

test("a delivery updates the product's cost", async () => {
  await receiveDelivery();

  expect(await shop.getProduct(product.id)).toMatchObject({cost: 450});
});

test('a cashier cannot receive goods', async () => {
  await expect(
    receiveDelivery({actorId: await shop.addUser('cashier')}),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test('the reorder list groups products at or below their level by supplier', async () => {
  const supplier = await shop.addRecord('suppliers', {name: 'Mill'});
  await shop.addProduct({
    name: 'Flour',
    supplierId: supplier.id,
    stock: 5,
    reorderLevel: 5,
  });
  await shop.addProduct({
    name: 'Oats',
    supplierId: supplier.id,
    stock: 6,
    reorderLevel: 5,
  });
  await shop.addProduct({name: 'Salt', stock: -2, reorderLevel: 4});

  expect(await getReorderLists()).toMatchObject([
    {supplierName: 'Mill', lines: [{name: 'Flour', qty: 5}]},
    {supplierId: null, lines: [{name: 'Salt', qty: 8}]},
  ]);
});

test('a delivery of a deleted product is refused by its name', async () => {
  await shop.services.records.removeRecord({
    actorId: shop.ownerId,
    table: 'products',
    id: product.id,
  });

  await expect(receiveDelivery()).rejects.toMatchObject({
    code: 'lineProductDeleted',
    details: {name: product.name},
  });
});
