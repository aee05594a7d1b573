import {createTestShop} from '../../../test/createTestShop';

let shop;
let inventory;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  inventory = shop.services.inventory;
  actorId = shop.ownerId;
});

describe('categories', () => {
  let ids;

  async function listNames() {
    return (await inventory.listCategories({actorId})).map(
      category => category.name,
    );
  }

  beforeEach(async () => {
    ids = {};
    for (const name of ['Tea', 'Bread', 'Milk']) {
      ids[name] = (await shop.addRecord('categories', {name})).id;
    }
  });

  test('a new category comes last', async () => {
    expect(await listNames()).toEqual(['Tea', 'Bread', 'Milk']);
  });

  test.each([
    ['Milk', -1, ['Tea', 'Milk', 'Bread']],
    ['Tea', 1, ['Bread', 'Tea', 'Milk']],
    ['Tea', -1, ['Tea', 'Bread', 'Milk']],
    ['Milk', 1, ['Tea', 'Bread', 'Milk']],
  ])('moving %s by %d gives %j', async (name, indexOffset, expectedNames) => {
    await inventory.moveCategory({actorId, id: ids[name], indexOffset});

    expect(await listNames()).toEqual(expectedNames);
  });

  test('a category moves past one with the same sortOrder', async () => {
    await shop.addRecord('categories', {name: 'Apples', sortOrder: 0});

    await inventory.moveCategory({actorId, id: ids.Tea, indexOffset: -1});

    expect(await listNames()).toEqual(['Tea', 'Apples', 'Bread', 'Milk']);
  });

  test('deleting a category keeps its products, without a category', async () => {
    const {id} = await shop.addProduct({categoryId: ids.Tea, stock: 4});

    await inventory.deleteCategory({actorId, id: ids.Tea});

    expect(await listNames()).toEqual(['Bread', 'Milk']);
    expect(await shop.getProduct(id)).toMatchObject({
      categoryId: null,
      stock: 4,
      deletedAt: null,
    });
  });

  test('deleting a category can move its products to another', async () => {
    await shop.addProduct({categoryId: ids.Tea});
    await shop.addProduct({categoryId: ids.Milk});

    await inventory.deleteCategory({
      actorId,
      id: ids.Tea,
      targetCategoryId: ids.Milk,
    });

    expect(await inventory.listCategories({actorId})).toMatchObject([
      {name: 'Bread', productCount: 0},
      {name: 'Milk', productCount: 2},
    ]);
  });

  test('products cannot move to the category that is being deleted', async () => {
    await expect(
      inventory.deleteCategory({
        actorId,
        id: ids.Tea,
        targetCategoryId: ids.Tea,
      }),
    ).rejects.toMatchObject({code: 'invalidValue'});
  });
});

describe('stock', () => {
  test('each location has its own', async () => {
    const {id: productId} = await shop.addProduct({stock: 10});
    const {id: locationId} = await shop.addRecord('locations', {
      name: 'Market',
    });
    await shop.addRecord('locations', {name: 'Warehouse'});
    await shop.services.shop.chooseLocation({actorId, locationId});
    await shop.services.products.saveProduct({
      actorId,
      id: productId,
      stock: 4,
    });

    expect(
      await inventory.listStockByLocation({actorId, productId}),
    ).toMatchObject([
      {name: 'Main Street', quantity: 10},
      {name: 'Market', quantity: 4},
      {name: 'Warehouse', quantity: 0},
    ]);
  });

  test('the history is paged, newest first', async () => {
    const product = await shop.addProduct({stock: 10});
    shop.platform.clock.advance(1000);
    await shop.refundLine(await shop.sell([{product, qty: 3}]));
    const listPage = offset =>
      inventory.listStockMoves({
        actorId,
        productId: product.id,
        offset,
        limit: 2,
      });

    expect(await listPage(0)).toMatchObject([
      {reason: 'refund', delta: 1},
      {
        reason: 'sale',
        delta: -3,
        printedNumber: '0001',
        userName: 'Olivia',
        locationName: 'Main Street',
      },
    ]);
    expect(await listPage(2)).toMatchObject([
      {reason: 'adjust', countedQuantity: 10},
    ]);
  });
});

test.each([
  'listCategories',
  'moveCategory',
  'deleteCategory',
  'listStockByLocation',
  'listStockMoves',
])('a cashier cannot call %s', async method => {
  await expect(
    inventory[method]({actorId: await shop.addUser('cashier')}),
  ).rejects.toMatchObject({code: 'forbidden'});
});
