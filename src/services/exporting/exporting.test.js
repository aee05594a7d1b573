import {translate} from 'localization/translate';
import Papa from 'papaparse';
import {createTestShop} from 'test/createTestShop';
import {importCsv, readSavedFile} from 'test/transferFixture';
import {CSV_TABLES} from '.';

async function exportCsv(shop, table) {
  await shop.services.exporting.exportTable({
    actorId: shop.ownerId,
    table,
    destination: 'save',
  });
  return readSavedFile(shop);
}

async function exportRows(shop, table) {
  return Papa.parse(await exportCsv(shop, table), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function createStockedShop(setupValues) {
  const shop = await createTestShop(setupValues);
  const category = await shop.addRecord('categories', {
    name: 'Food, Drinks > Hot',
  });
  const supplier = await shop.addRecord('suppliers', {
    name: '+Acme; Ltd',
    contact: 'Bo',
    phone: '+49 30 123',
  });
  await shop.addProduct({
    name: '=SUM(A1) "große" Tasse',
    sku: '00042',
    barcode: '0401234500017',
    categoryId: category.id,
    supplierId: supplier.id,
    price: 1200,
    cost: 1005,
    taxRate: 8.875,
    reorderLevel: 3,
    stock: -2,
  });
  await shop.addProduct({name: 'Twin', price: null, taxable: false});
  await shop.addProduct({name: 'Twin', taxRate: 0, archived: true});
  await shop.addProduct({name: 'Total'});
  await shop.addRecord('customers', {
    name: "'t Hooft",
    phone: '0301234',
    address: 'Weg 1\nBerlin',
    note: '@home',
  });
  await shop.addRecord('customers', {name: "'t Hooft", email: 'a@example.com'});
  return shop;
}

describe.each(['products', 'customers', 'suppliers'])('exported %s', kind => {
  test('import into their own shop as unchanged', async () => {
    const shop = await createStockedShop();

    expect(await importCsv(shop, await exportCsv(shop, kind), kind)).toEqual({
      newCount: 0,
      updatedCount: 0,
      unchangedCount: shop.selectRows(kind).length,
      errors: [],
    });
  });

  test.each(['USD', 'JPY', 'KWD'])(
    'import into a new %s shop with every value',
    async currency => {
      const source = await createStockedShop({currency});
      const target = await createTestShop({currency});
      const exportValues = async shop =>
        (await exportRows(shop, kind)).map(row => ({
          ...row,
          'Tillwell ID': null,
        }));

      await importCsv(target, await exportCsv(source, kind), kind);

      expect(await exportValues(target)).toEqual(await exportValues(source));
    },
  );
});

test('a formula is exported as text', async () => {
  const [row] = await exportRows(await createStockedShop(), 'products');

  expect(row.Name).toBe(`'=SUM(A1) "große" Tasse`);
});

test("an order has decimal amounts, its local time, its status and its user's name", async () => {
  const shop = await createTestShop();
  shop.platform.clock.utcOffset = -210;
  await shop.sell([{product: await shop.addProduct({price: 1450}), qty: 2}], {
    orderDiscount: {kind: 'amount', value: 100},
  });

  expect(await exportRows(shop, 'orders')).toMatchObject([
    {
      total: '28.00',
      orderDiscountValue: '1.00',
      createdAt: '2026-03-10T08:30:00-03:30',
      status: 'paid',
      user: 'Olivia',
    },
  ]);
});

test('a table longer than a page is exported in full', async () => {
  const shop = await createTestShop();
  const names = Array.from(
    {length: 2000},
    (item, index) => `Customer ${index}`,
  );
  await importCsv(shop, ['Name', ...names].join('\n'), 'customers');

  expect((await exportRows(shop, 'customers')).map(row => row.Name)).toEqual(
    names,
  );
});

test('no CSV holds a PIN hash', async () => {
  const shop = await createTestShop();
  const [{pinHash}] = shop.selectRows('users');

  for (const table of CSV_TABLES) {
    expect(await exportCsv(shop, table)).not.toContain(pinHash);
  }
});

test('every exported table has a name', () => {
  const keys = CSV_TABLES.map(table => `backup.tables.${table}`);

  expect(keys.filter(key => translate('en', key) === key)).toEqual([]);
});

test('a filled template imports', async () => {
  const shop = await createTestShop();
  await shop.services.exporting.saveTemplate({
    actorId: shop.ownerId,
    kind: 'suppliers',
  });

  await importCsv(
    shop,
    `${await readSavedFile(shop)}Acme,Bo,bo@example.com,123`,
    'suppliers',
  );

  expect(shop.selectRows('suppliers')).toMatchObject([
    {name: 'Acme', contact: 'Bo', email: 'bo@example.com', phone: '123'},
  ]);
});

test('a manager cannot export', async () => {
  const shop = await createTestShop();

  await expect(
    shop.services.exporting.exportTable({
      actorId: await shop.addUser('manager'),
      table: 'customers',
    }),
  ).rejects.toMatchObject({code: 'forbidden'});
});
