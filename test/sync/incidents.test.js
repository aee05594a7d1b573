/* What goes wrong in a shop with several registers, each with the owner's way out. */
import {DAY_MS} from '@tillwell/core';
import {readBooks} from './books';
import {createSyncedShop, synchronizeAll} from './createSyncedShop';

const CLOCK_ERROR_MS = 5 * 365 * DAY_MS;

let shop;
let host;
let client;
let actorId;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  actorId = host.ownerId;
  product = await host.addProduct({stock: 10});
  client = await shop.addClient(['owner', 'manager']);
});

const createBackup = () =>
  host.services.backup.createBackup({reason: 'manual'});
const restoreBackup = (device, path) =>
  device.services.backup.restoreBackup({actorId, path});
const saveProduct = (device, changes) =>
  device.services.products.saveProduct({
    actorId,
    id: product.id,
    values: {},
    ...changes,
  });
const openShift = ({services}) =>
  services.shifts.openShift({actorId, openingFloat: 0});
const getExpectedCash = async ({services}, shiftId) =>
  (await services.shifts.getShift({actorId, shiftId})).expectedCash;

async function expectAgreement({stock, orderCount}, devices = [host, client]) {
  const [first, ...others] = devices;
  await synchronizeAll(...devices);
  expect(await first.getStock(product)).toBe(stock);
  expect(first.selectRows('orders')).toHaveLength(orderCount);
  for (const device of others) {
    expect(readBooks(device)).toEqual(readBooks(first));
    expect(device.selectRows('syncQueue')).toEqual([]);
  }
}

async function moveHostToClient(formerHost, newHost) {
  await formerHost.services.host.stopServing({actorId});
  await shop.join(formerHost, {via: newHost});
  await shop.logIn(formerHost, 'owner');
}

describe('a restore on the host', () => {
  test('keeps synced and queued sales, refunds and counts of a live client', async () => {
    const path = await createBackup();
    const orderId = await host.sell([{product, qty: 3}]);
    await saveProduct(host, {stock: 20});
    await synchronizeAll(client);
    await client.refundLine(orderId);
    await client.sell([{product, qty: 2}]);

    await restoreBackup(host, path);

    await expectAgreement({stock: 19, orderCount: 2});
    expect(await host.services.review.countReviewItems()).toBe(0);
  });

  test("between a client's push and its pull loses no sale", async () => {
    const path = await createBackup();
    await client.sell([{product}]);
    shop.network.intercept = async (request, deliver) => {
      shop.network.intercept = null;
      const reply = await deliver();
      await restoreBackup(host, path);
      return reply;
    };

    await expectAgreement({stock: 9, orderCount: 1});
  });

  test("keeps a client's open shift and its expected cash", async () => {
    const path = await createBackup();
    const shiftId = await openShift(client);
    await client.sell([{product}]);
    await synchronizeAll(client);

    await restoreBackup(host, path);
    await client.sell([{product}]);
    await synchronizeAll(client);

    expect(await client.services.shifts.getOpenShiftId()).toBe(shiftId);
    expect(await getExpectedCash(host, shiftId)).toBe(2000);
  });

  test('does not list a trashed order whose payment the backup lacks', async () => {
    const orderId = await host.saveInvoice([{product}]);
    const path = await createBackup();
    await host.services.sales.payInvoice({
      actorId,
      orderId,
      tenders: [{method: 'cash', amount: 1000}],
    });
    await synchronizeAll(client);
    await client.trashOrder(orderId);

    await restoreBackup(host, path);

    await expectAgreement({stock: 10, orderCount: 1});
    expect(await host.services.review.countReviewItems()).toBe(0);
  });
});

describe('two hosts of one shop', () => {
  test('merge after a backup was restored on a second tablet', async () => {
    const second = await shop.createDevice();
    const path = `${second.platform.files.cacheDirectory}/backup.json`;
    await second.platform.files.writeFile(
      path,
      await host.platform.files.readBytes(await createBackup()),
    );
    await restoreBackup(second, path);
    for (const device of [host, client, second]) {
      await device.sell([{product}]);
    }

    await moveHostToClient(second, host);

    await expectAgreement({stock: 7, orderCount: 3}, [host, client, second]);
  });

  test('merge when the lost host returns to a client that replaced it', async () => {
    const orderId = await host.sell([{product, qty: 2}]);
    await synchronizeAll(client);
    await client.services.sync.becomeHost({actorId});
    for (const device of [host, client]) {
      await device.refundLine(orderId, {qty: 2});
      await device.sell([{product}]);
    }

    await moveHostToClient(host, client);

    await expectAgreement({stock: 8, orderCount: 3}, [client, host]);
  });
});

test.each([
  ['removed', 'removeRecord'],
  ['demoted', 'saveRecord'],
])(
  'the queued refund of a manager who was %s meanwhile is sent on approval',
  async (title, methodName) => {
    const orderId = await client.sell([{product, qty: 2}]);
    await client.refundLine(orderId, {actorId: shop.userIds.manager});
    await host.services.records[methodName]({
      actorId,
      table: 'users',
      id: shop.userIds.manager,
      values: {role: 'cashier'},
    });
    await synchronizeAll(client);
    const [item] = await client.services.review.listReviewItems({actorId});

    await client.services.review.approveMutation({
      actorId,
      mutationId: item.subjectId,
    });

    await expectAgreement({stock: 9, orderCount: 1});
  },
);

test.each([
  ['host', CLOCK_ERROR_MS],
  ['host', -CLOCK_ERROR_MS],
  ['client', CLOCK_ERROR_MS],
  ['client', -CLOCK_ERROR_MS],
])(
  'later edits and counts hold after the clock of the %s was off by %d ms',
  async (name, errorMs) => {
    const [device, other] = name === 'host' ? [host, client] : [client, host];
    device.platform.clock.advance(errorMs);
    await shop.logIn(client, 'owner');
    await saveProduct(device, {stock: 20, values: {price: 500}});
    await synchronizeAll(client);
    device.platform.clock.advance(-errorMs);
    await shop.logIn(client, 'owner');

    await saveProduct(other, {stock: 30, values: {price: 700}});
    await device.sell([{product, unitPrice: 500}]);

    await expectAgreement({stock: 29, orderCount: 1});
    expect((await device.getProduct(product.id)).price).toBe(700);
  },
);

test('a sale that two registers resume is parked on neither afterwards', async () => {
  const id = await host.services.parkedSales.parkSale({
    actorId,
    name: 'Table 4',
    sale: {},
    total: 1000,
    itemCount: 1,
  });
  await synchronizeAll(client);

  for (const {services} of [host, client]) {
    await services.parkedSales.takeParkedSale({actorId, id});
  }
  await synchronizeAll(client);

  for (const {services} of [host, client]) {
    expect(await services.parkedSales.listParkedSales({actorId})).toEqual([]);
  }
});

test('a refund leaves the drawer of the register that pays it', async () => {
  const shiftIds = [await openShift(host), await openShift(client)];
  const orderId = await host.sell([{product, qty: 2}]);
  await synchronizeAll(client);

  await client.refundLine(orderId);
  await synchronizeAll(client);

  expect(
    await Promise.all(shiftIds.map(id => getExpectedCash(host, id))),
  ).toEqual([2000, -1000]);
});
