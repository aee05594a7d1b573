import {createTestShop} from '../../test/createTestShop';

const PHOTO_URI = 'data:image/png;base64,AAAA';

let shop;
let products;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  products = shop.services.products;
  actorId = shop.ownerId;
});

async function searchNames(filter) {
  return (await products.searchProducts({actorId, ...filter})).map(
    product => product.name,
  );
}

async function findIdsByCode(code) {
  return (await products.findProductsByCode({actorId, code})).map(
    product => product.id,
  );
}

async function archiveProduct(product) {
  await shop.sell([{product}]);
  await shop.services.records.removeRecord({
    actorId,
    table: 'products',
    id: product.id,
  });
}

describe('saving', () => {
  test('the form opens at stock 10, 3 are sold, the user types 12: stock is 12', async () => {
    const product = await shop.addProduct({stock: 10});
    await shop.sell([{product, qty: 3}]);

    await products.saveProduct({actorId, id: product.id, stock: 12});

    expect(await shop.getStock(product)).toBe(12);
    expect(shop.selectRows('stockMoves').map(move => move.delta)).toEqual([
      10, -3, 5,
    ]);
  });

  test('values cannot set the id, the stock or the archived flag', async () => {
    const product = await shop.addProduct({stock: 10});

    await products.saveProduct({
      actorId,
      id: product.id,
      values: {id: 'other', stock: 99, archived: true, name: 'Tea'},
    });

    expect(await products.searchProducts({actorId})).toMatchObject([
      {id: product.id, stock: 10, name: 'Tea'},
    ]);
  });

  test('an invalid stock saves nothing', async () => {
    await expect(shop.addProduct({stock: 1.5})).rejects.toMatchObject({
      details: {field: 'stock'},
    });

    expect(await searchNames()).toEqual([]);
  });

  test.each([
    [{sku: 'tea-1'}, 'duplicateSku'],
    [{barcode: '0050000463916'}, 'duplicateBarcode'],
  ])('%j is refused as %s', async (values, code) => {
    await shop.addProduct({name: 'Tea', sku: 'TEA-1', barcode: '050000463916'});

    await expect(shop.addProduct(values)).rejects.toMatchObject({
      code,
      details: {name: 'Tea'},
    });
  });

  test("a deleted product's SKU can be used again", async () => {
    const {id} = await shop.addProduct({sku: 'TEA-1'});
    await shop.services.records.removeRecord({actorId, table: 'products', id});

    expect(await shop.addProduct({sku: 'TEA-1'})).toMatchObject({sku: 'TEA-1'});
  });

  test('a photo is stored once and survives later edits', async () => {
    const {id} = await shop.addProduct();
    await products.saveProduct({actorId, id, photoUri: PHOTO_URI});
    await products.saveProduct({actorId, id, values: {price: 5}});

    const {photoId} = await products.getProduct({actorId, id});

    expect(await products.getPhotoUri({actorId, photoId})).toBe(PHOTO_URI);
    expect(shop.selectRows('productPhotos')).toHaveLength(1);
  });

  test('a photo must be an image', async () => {
    const {id} = await shop.addProduct();

    await expect(
      products.saveProduct({
        actorId,
        id,
        photoUri: 'data:text/plain;base64,AAAA',
      }),
    ).rejects.toMatchObject({code: 'invalidPhoto'});
  });
});

describe('scanning', () => {
  test.each(['050000463916', '0050000463916'])(
    'both spellings find a product stored as %s',
    async barcode => {
      const {id} = await shop.addProduct({barcode});

      expect([
        await findIdsByCode('050000463916'),
        await findIdsByCode('0050000463916'),
      ]).toEqual([[id], [id]]);
    },
  );

  test('a SKU matches when no barcode does', async () => {
    const {id} = await shop.addProduct({sku: 'TEA-1'});

    expect(await findIdsByCode(' tea-1 ')).toEqual([id]);
  });

  test('a blank code does not match products without a barcode', async () => {
    await shop.addProduct();

    expect(await findIdsByCode(' ')).toEqual([]);
  });

  test('an archived product is not found', async () => {
    await archiveProduct(await shop.addProduct({barcode: '4006381333931'}));

    expect(await findIdsByCode('4006381333931')).toEqual([]);
  });
});

describe('searching', () => {
  beforeEach(async () => {
    await shop.addProduct({
      name: 'Crème brûlée',
      price: 500,
      stock: 2,
      reorderLevel: 2,
      sku: 'CB-7',
    });
    await shop.addProduct({
      name: 'Apple pie',
      price: 700,
      stock: 3,
      reorderLevel: 2,
      barcode: '050000463916',
    });
    await shop.addProduct({
      name: '100% juice',
      price: 300,
      stock: 50,
      categoryId: 'drinks',
      supplierId: 'orchard',
    });
  });

  test.each([
    [{search: 'BRULEE creme'}, ['Crème brûlée']],
    [{search: 'cb-7'}, ['Crème brûlée']],
    [{search: '0050000463916'}, ['Apple pie']],
    [{search: '%'}, ['100% juice']],
    [{search: "' OR 1 --"}, []],
    [{isLowStock: true}, ['Crème brûlée']],
    [{categoryId: 'drinks'}, ['100% juice']],
    [{supplierId: 'orchard'}, ['100% juice']],
    [{sort: 'price'}, ['100% juice', 'Crème brûlée', 'Apple pie']],
    [{offset: 1, limit: 1}, ['Apple pie']],
  ])('%j lists %j', async (filter, expectedNames) => {
    expect(await searchNames(filter)).toEqual(expectedNames);
  });

  test('best sellers come first', async () => {
    await shop.sell([{product: await shop.addProduct({name: 'Tea'})}]);

    expect((await searchNames({sort: 'bestSelling'}))[0]).toBe('Tea');
  });

  test('archived products are listed apart', async () => {
    await archiveProduct(await shop.addProduct({name: 'Tea'}));

    expect(await searchNames()).not.toContain('Tea');
    expect(await searchNames({isArchived: true})).toEqual(['Tea']);
  });

  test.each([
    [{search: 'pie'}, 'productsByName'],
    [{search: 'pie', categoryId: 'drinks', sort: 'price'}, 'productsByPrice'],
    [{sort: 'bestSelling'}, 'productsBySales'],
    [{supplierId: 'orchard'}, 'productsBySupplier'],
    [{isArchived: true}, 'archivedProductsByName'],
  ])('%j reads index %s in order', async (filter, indexName) => {
    const {database} = shop.platform;
    let plan;
    database.beforeStatement = (sql, params) => {
      plan = JSON.stringify(
        database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, params),
      );
    };

    await searchNames(filter);

    expect(plan).toContain(`INDEX ${indexName}`);
    expect(plan).not.toContain('TEMP B-TREE');
  });
});

describe('roles', () => {
  test('a cashier reads products without their cost', async () => {
    const {id} = await shop.addProduct({cost: 400, sku: 'TEA-1'});
    const request = {
      actorId: await shop.addUser('cashier'),
      id,
      ids: [id],
      code: 'TEA-1',
    };

    const results = await Promise.all(
      [
        'searchProducts',
        'getProduct',
        'getProductsByIds',
        'findProductsByCode',
      ].map(method => products[method](request)),
    );

    expect(results.flat().map(product => [product.id, product.cost])).toEqual(
      Array(4).fill([id, undefined]),
    );
  });

  test('a cashier cannot edit a price', async () => {
    const {id} = await shop.addProduct();

    await expect(
      products.saveProduct({
        actorId: await shop.addUser('cashier'),
        id,
        values: {price: 1},
      }),
    ).rejects.toMatchObject({code: 'forbidden'});
  });
});
