import {sumBy} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';
import {
  dumpDatabase,
  importCsv,
  injectStatementFailure,
  listProducts,
  openCsv,
} from 'test/transferFixture';

const CATALOG = [
  'Name,SKU,Barcode,Category,Supplier,Price,Stock',
  'Cola,C-1,050000463916,Drinks,Acme,1.50,10',
  'Cola,C-2,050000463916,drinks,Acme,2.50,4',
  'Mug,,4006381333931,Kitchen,,8.00,2',
  'Mug,,,Kitchen,,variable,',
].join('\n');

function createLongCatalog(rowCount) {
  const lines = Array.from(
    {length: rowCount},
    (item, index) => `Item ${index},Group ${index % 3},1.00,5`,
  );
  return ['Name,Category,Price,Stock', ...lines].join('\n');
}

let shop;
beforeEach(async () => {
  shop = await createTestShop();
});

test('products are created with their categories, suppliers and import moves', async () => {
  const summary = await importCsv(shop, CATALOG);

  expect(summary).toEqual({
    newCount: 4,
    updatedCount: 0,
    unchangedCount: 0,
    errors: [],
  });
  expect(shop.selectRows('categories').map(({name}) => name)).toEqual([
    'Drinks',
    'Kitchen',
  ]);
  expect(shop.selectRows('suppliers')).toHaveLength(1);
  expect(
    shop.selectRows('stockMoves').map(({reason, delta}) => [reason, delta]),
  ).toEqual([
    ['import', 10],
    ['import', 4],
    ['import', 2],
  ]);
  expect(
    shop.selectRows('mutations').filter(({type}) => type === 'import'),
  ).toHaveLength(4);
});

test('a second import of one file writes nothing', async () => {
  await importCsv(shop, CATALOG);
  const expectedTables = dumpDatabase(shop);

  expect(await importCsv(shop, CATALOG)).toMatchObject({unchangedCount: 4});
  expect(dumpDatabase(shop)).toEqual(expectedTables);
});

test('two imports that start together create each product once', async () => {
  await Promise.all([importCsv(shop, CATALOG), importCsv(shop, CATALOG)]);

  expect(await listProducts(shop)).toHaveLength(4);
});

test('a preview writes nothing', async () => {
  const expectedTables = dumpDatabase(shop);

  const preview = await shop.services.importing.previewImport({
    actorId: shop.ownerId,
    ...(await openCsv(shop, CATALOG)),
  });

  expect(preview.newCount).toBe(4);
  expect(dumpDatabase(shop)).toEqual(expectedTables);
});

test.each([
  ['SKU', 'Name,SKU,Price\nRenamed,t-1,2'],
  ['SKU alone', 'SKU,Price\nT-1,2'],
  ['barcode', 'Name,EAN,Price\nRenamed,0050000463916,2'],
  ['name', 'Name,Price\nTEA,2'],
])(
  'a row matches by %s and leaves other columns as they are',
  async (key, content) => {
    const {id} = await shop.addProduct({
      name: 'Tea',
      sku: 'T-1',
      barcode: '050000463916',
      cost: 70,
      stock: 6,
    });

    await importCsv(shop, content);

    expect(await listProducts(shop)).toMatchObject([
      {id, price: 200, cost: 70, stock: 6},
    ]);
  },
);

test('an empty cell leaves its value as it is', async () => {
  await shop.addProduct({name: 'Tea', sku: 'T-1', price: 300, stock: 6});

  await importCsv(shop, 'Name,SKU,Price,Stock,Cost\nTea,,,,1');

  expect(await listProducts(shop)).toMatchObject([
    {sku: 'T-1', price: 300, stock: 6, cost: 100},
  ]);
});

test('a row with another SKU is a new product whatever its name', async () => {
  await shop.addProduct({name: 'Tea', sku: 'T-1'});

  expect(await importCsv(shop, 'Name,SKU\nTea,T-2')).toMatchObject({
    newCount: 1,
    updatedCount: 0,
  });
});

test('products that share a barcode keep their identity in any row order', async () => {
  await importCsv(shop, 'Name,Barcode,Price\nRed,123,1\nBlue,123,2');

  expect(
    await importCsv(shop, 'Name,Barcode,Price\nBlue,123,2\nRed,123,1'),
  ).toMatchObject({unchangedCount: 2});
});

test.each([
  ['sku', 'Name,SKU,Stock\nTea,T-1,5\nMug,t-1,9'],
  ['barcode', 'Name,Barcode,Stock\nTea,123,5\nTea,123,9'],
  ['name', 'Name,Stock\nTea,5\ntea,9'],
])(
  'a row that repeats a %s is listed with the first line',
  async (field, content) => {
    const {errors} = await importCsv(shop, content);

    expect(errors).toEqual([
      {
        lineNumber: 3,
        code: 'repeatedRow',
        details: {field, firstLineNumber: 2},
      },
    ]);
    expect(await listProducts(shop)).toMatchObject([{name: 'Tea', stock: 5}]);
  },
);

test('an unknown SKU without a name is listed', async () => {
  expect((await importCsv(shop, 'SKU,Stock\nX,1')).errors).toMatchObject([
    {lineNumber: 2, code: 'unknownCode'},
  ]);
});

test('stock is set, not added', async () => {
  const product = await shop.addProduct({name: 'Tea', stock: 10});
  await shop.sell([{product, qty: 3}]);

  await importCsv(shop, 'Name,Stock\nTea,12');

  expect(await shop.getStock(product)).toBe(12);
});

test("a product at the store's tax rate follows the store", async () => {
  await shop.updateStore({taxRate: 19});

  await importCsv(shop, 'Name,MwSt\nBook,7%\nPen,19%');

  expect((await listProducts(shop)).map(({taxRate}) => taxRate)).toEqual([
    7,
    null,
  ]);
});

test('customers who share a name or an email stay apart', async () => {
  const content =
    'Name,Email\nAnn Lee,a@example.com\nAnn Lee,b@example.com\nBo Lee,a@example.com';
  await importCsv(shop, content, 'customers');

  expect(await importCsv(shop, content, 'customers')).toMatchObject({
    newCount: 0,
    unchangedCount: 3,
  });
});

test('a manager cannot import', async () => {
  const request = {
    ...(await openCsv(shop, CATALOG)),
    actorId: await shop.addUser('manager'),
  };

  await expect(
    shop.services.importing.importRows(request),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test('a sale completes between the chunks of an import', async () => {
  const product = await shop.addProduct();
  let sale;

  await shop.services.importing.importRows({
    actorId: shop.ownerId,
    ...(await openCsv(shop, createLongCatalog(3000))),
    onProgress: () => (sale ??= shop.sell([{product}])),
  });

  await sale;
  expect(shop.selectRows('mutations').at(-1).type).toBe('import');
});

test('new categories keep the order and spelling of their first mention', async () => {
  const laterRows = Array.from(
    {length: 1000},
    (item, index) => `Anise ${index},SPICES,1`,
  );
  await importCsv(
    shop,
    ['Name,Category,Price', 'Zest,Spices,1', 'Milk,Dairy,1', ...laterRows].join(
      '\n',
    ),
  );

  const categories = shop.platform.database.selectAll(
    'SELECT name FROM categories ORDER BY sortOrder',
  );
  expect(categories).toEqual([{name: 'Spices'}, {name: 'Dairy'}]);
});

test('a failure at any statement leaves whole rows, and a second import adds the rest', async () => {
  const rowCount = 1010;
  const content = createLongCatalog(rowCount);
  const savedCounts = new Set();
  for (let failingIndex = 0; ; failingIndex++) {
    shop = await createTestShop();
    const fault = injectStatementFailure(shop, failingIndex);
    const error = await importCsv(shop, content).then(
      () => null,
      failure => failure,
    );
    if (!fault.hasFailed) {
      break;
    }

    const products = await listProducts(shop);
    savedCounts.add(products.length);
    expect(products).toHaveLength(error.details?.savedCount ?? 0);
    expect(
      products.every(({stock, categoryId}) => stock === 5 && categoryId),
    ).toBe(true);
    await importCsv(shop, content);
    expect(sumBy(shop.selectRows('stockMoves'), move => move.delta)).toBe(
      5 * rowCount,
    );
    expect(shop.selectRows('categories')).toHaveLength(3);
    shop.platform.database.close();
  }

  expect([...savedCounts]).toEqual([0, 1000]);
});
