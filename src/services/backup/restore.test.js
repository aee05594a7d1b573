import {DomainError} from '@tillwell/core';
import fc from 'fast-check';
import {createTestPlatform} from 'test/createTestPlatform';
import {createTestShop} from 'test/createTestShop';
import {payCash, payGiftCard} from 'test/shopFixture';
import {
  dumpDatabase,
  importCsv,
  injectStatementFailure,
} from 'test/transferFixture';
import {createServices} from '../createServices';

const FILE_PATH = '/cache/picked.json';

/** Every table, without what a restore renews: the device's own state, and the sync's cursor and size estimate. */
function dumpBooks(shop) {
  const tables = dumpDatabase(shop, ['device', 'hostState']);
  return {
    ...tables,
    mutations: tables.mutations.map(
      ({syncedAt, byteCount, ...header}) => header,
    ),
  };
}

async function addStockHistory(
  {services, ownerId: actorId, platform},
  productId,
) {
  await services.deliveries.receiveDelivery({
    actorId,
    id: services.createId(),
    lines: [{productId, qty: 6, unitCost: 120}],
  });
  await services.stockCounts.applyStockCount({
    actorId,
    id: services.createId(),
    lines: [{productId, countedQuantity: 9, countedAt: platform.clock.time}],
  });
}

async function createShopWithHistory() {
  const shop = await createTestShop({taxRate: 8.875});
  const {services, ownerId: actorId} = shop;
  await importCsv(
    shop,
    'Name,Category,Supplier,Price,Stock\nKäse 🧀,Food,Acme,4,9',
  );
  const product = await shop.addProduct({name: 'Tea "A"\u2028\\', stock: 10});
  const customer = await shop.addRecord('customers', {
    name: 'Ann',
    note: 'a\nb',
  });
  await shop.addPromoCode({code: 'TEN'});
  await shop.issueGiftCard('GIFT-1', 500);
  const shiftId = await services.shifts.openShift({
    actorId,
    openingFloat: 5000,
  });
  const orderId = await shop.sell([{product, qty: 3}], {
    customerId: customer.id,
    tenders: [payGiftCard('gift:GIFT-1', 500), payCash(5000)],
  });
  await shop.refundLine(orderId);
  await shop.trashOrder(await shop.sell([{product}]));
  await shop.saveInvoice([{product}], {customerId: customer.id});
  await services.sales.recordNoSale({actorId, reason: 'Change'});
  await services.shifts.moveCash({
    actorId,
    kind: 'pay_out',
    amount: 100,
    reason: 'Milk',
  });
  await services.shifts.closeShift({
    actorId,
    shiftId,
    countedCash: 6000,
    counts: [],
  });
  await addStockHistory(shop, product.id);
  await services.products.saveProduct({
    actorId,
    id: product.id,
    values: {reorderLevel: 2},
    photoUri: 'data:image/png;base64,AAAA',
  });
  await services.records.removeRecord({
    actorId,
    table: 'customers',
    id: customer.id,
  });
  return {...shop, product};
}

async function createBackupBytes({services, platform}, onProgress) {
  return platform.files.readBytes(
    await services.backup.createBackup({reason: 'manual', onProgress}),
  );
}

async function createFreshDevice() {
  const services = await createServices(createTestPlatform());
  return {services, platform: services.platform};
}

async function callWithFile({services, platform, ownerId}, method, bytes) {
  await platform.files.writeFile(FILE_PATH, bytes);
  return services.backup[method]({actorId: ownerId, path: FILE_PATH});
}

const restoreBytes = (device, bytes) =>
  callWithFile(device, 'restoreBackup', bytes);

let shop;
let bytes;
beforeEach(async () => {
  shop = await createShopWithHistory();
  bytes = await createBackupBytes(shop);
});

test('backup then restore is the identity on every table', async () => {
  const expectedBooks = dumpBooks(shop);
  await shop.sell([{product: await shop.addProduct()}]);

  await restoreBytes(shop, bytes);

  expect(dumpBooks(shop)).toEqual(expectedBooks);
});

test('a new device gets the same tables, a location and a new register number', async () => {
  const freshDevice = await createFreshDevice();

  await restoreBytes(freshDevice, bytes);

  const {device, location} = await freshDevice.services.shop.getShop();
  expect(dumpBooks(freshDevice)).toEqual(dumpBooks(shop));
  expect(location.name).toBe('Main Street');
  expect(device.registerNumber).toBeGreaterThan(1);
});

test('a backup includes what is sold and edited while it runs', async () => {
  const lines = Array.from({length: 1500}, (item, index) => `Süß ${index},1,2`);
  await importCsv(shop, ['Name,Price,Stock', ...lines].join('\n'));
  const {product, ownerId: actorId, services} = shop;
  const freshDevice = await createFreshDevice();
  let edits;

  const laterBytes = await createBackupBytes(shop, () => {
    edits ??= Promise.all([
      shop.sell([{product}]),
      services.products.saveProduct({
        actorId,
        id: product.id,
        values: {name: 'Renamed'},
      }),
    ]);
  });
  await edits;
  await restoreBytes(freshDevice, laterBytes);

  expect(dumpBooks(freshDevice)).toEqual(dumpBooks(shop));
});

test("the inspection gives the backup's date and counts, and marks another store", async () => {
  expect(
    await callWithFile(await createTestShop(), 'inspectBackup', bytes),
  ).toMatchObject({
    createdAt: shop.platform.clock.time,
    storeName: 'Test Shop',
    counts: {products: 2, customers: 1, orders: 3},
    isOtherStore: true,
  });
});

test('the oldest safety backup undoes its restore', async () => {
  const {services, ownerId: actorId} = shop;
  await shop.sell([{product: shop.product}]);
  const expectedBooks = dumpBooks(shop);
  for (let index = 0; index < 3; index++) {
    shop.platform.clock.advance(1000);
    await restoreBytes(shop, bytes);
  }
  const {backups} = await services.backup.getBackupStatus({actorId});

  await services.backup.restoreBackup({
    actorId,
    path: backups.findLast(({reason}) => reason === 'safety').path,
  });

  expect(dumpBooks(shop)).toEqual(expectedBooks);
});

test('a client cannot restore', async () => {
  shop.platform.database.selectAll("UPDATE device SET mode = 'client'");

  await expect(restoreBytes(shop, bytes)).rejects.toMatchObject({
    code: 'restoreOnClient',
  });
});

test.each([
  ['an empty file', () => '', 'backupForeign'],
  ['other JSON', () => '{"products": []}', 'backupForeign'],
  [
    'a newer version',
    text => text.replace('"version":1', '"version":2'),
    'backupTooNew',
  ],
  [
    'a cut-off file',
    text => text.slice(0, text.length / 2),
    'backupIncomplete',
  ],
  ['a changed amount', text => text.replace(',5000', ',5001'), 'backupDamaged'],
  [
    'a missing line',
    text => text.replace(/\n.*"noSale".*/, ''),
    'backupDamaged',
  ],
  ['two joined files', text => text + text, 'backupDamaged'],
])('%s is refused and changes nothing', async (name, changeText, code) => {
  const expectedTables = dumpDatabase(shop);
  const changedText = changeText(bytes.toString());

  for (const method of ['inspectBackup', 'restoreBackup']) {
    await expect(callWithFile(shop, method, changedText)).rejects.toMatchObject(
      {code},
    );
  }

  expect(dumpDatabase(shop)).toEqual(expectedTables);
});

test('any change of bytes gives a DomainError', async () => {
  const indexes = fc.noBias(fc.nat({max: bytes.length - 1}));
  await fc.assert(
    fc.asyncProperty(
      indexes,
      fc.nat({max: 40}),
      fc.uint8Array({maxLength: 4}),
      async (start, deletedCount, insertedBytes) => {
        const changedBytes = Buffer.concat([
          bytes.subarray(0, start),
          insertedBytes,
          bytes.subarray(start + deletedCount),
        ]);
        fc.pre(!changedBytes.equals(bytes));

        await expect(
          callWithFile(shop, 'inspectBackup', changedBytes),
        ).rejects.toBeInstanceOf(DomainError);
      },
    ),
    {numRuns: 400},
  );
});

test('a failure at any statement leaves all the old data, or all the new', async () => {
  const restoredBooks = dumpBooks(shop);
  await shop.sell([{product: shop.product}]);
  const expectedTables = dumpDatabase(shop);
  let failureCount = 0;

  for (;;) {
    const fault = injectStatementFailure(shop, failureCount);
    const [{status}] = await Promise.allSettled([restoreBytes(shop, bytes)]);
    if (status === 'fulfilled' || !fault.hasFailed) {
      break;
    }
    failureCount += 1;
    expect(dumpDatabase(shop)).toEqual(expectedTables);
  }

  expect(failureCount).toBeGreaterThan(100);
  expect(dumpBooks(shop)).toEqual(restoredBooks);
});
