import {createTestShop} from 'test/createTestShop';
import {readBooks} from 'test/sync/books';
import {
  createSyncedShop,
  openRegister,
  synchronizeAll,
} from 'test/sync/createSyncedShop';
import {createNetworkError, createTimeoutError} from 'test/sync/memoryNetwork';

let shop;
let host;
let actorId;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  actorId = host.ownerId;
  product = await host.addProduct({stock: 10});
});

const getDevice = device => device.selectRows('device')[0];
const listPrintedNumbers = device =>
  device
    .selectRows('orders')
    .map(order => order.printedNumber)
    .sort();

async function restoreOn(device, path) {
  await device.services.backup.restoreBackup({actorId, path});
}

describe('joining', () => {
  test('a join whose reply was lost succeeds with the same code', async () => {
    const device = await shop.createDevice();
    const request = {
      code: await host.services.sync.createJoinCode({actorId}),
      name: 'Back',
    };
    shop.network.intercept = (_, deliver) =>
      deliver().then(() => Promise.reject(createTimeoutError()));
    await expect(device.services.sync.joinShop(request)).rejects.toMatchObject({
      code: 'hostTimeout',
    });
    shop.network.intercept = null;

    await device.services.sync.joinShop(request);

    expect(getDevice(device)).toMatchObject({
      mode: 'client',
      registerNumber: 2,
    });
  });

  test('the first sync reports progress, and resumes at its cursor after a restart', async () => {
    const device = await shop.createDevice();
    await shop.join(device);
    const progressReports = [];
    device.services.sync.subscribeToStatus(
      ({progress}) => progress && progressReports.push(progress),
    );
    shop.network.intercept = (request, deliver) => {
      request.text = request.text.replace(/limit=\d+/, 'limit=3');
      return progressReports.length > 0
        ? Promise.reject(createNetworkError())
        : deliver();
    };
    await device.services.sync.synchronize();
    expect(progressReports).toEqual([
      {direction: 'down', doneCount: 3, totalCount: 4},
    ]);
    expect(getDevice(device).locationId).toBeNull();

    const cursors = [];
    shop.network.intercept = ({config}, deliver) =>
      cursors.push(config.params.since) && deliver();
    const restartedDevice = await openRegister(device.platform, actorId);
    await restartedDevice.services.sync.synchronize();

    expect(cursors).toEqual([host.selectRows('mutations')[2].syncedAt]);
    expect(getDevice(device).locationId).toBe(getDevice(host).locationId);
  });

  test('a shop with several locations leaves the choice to the user', async () => {
    const {id: locationId} = await host.addRecord('locations', {
      name: 'Harbour',
    });
    const client = await shop.addClient([]);
    expect(getDevice(client).locationId).toBeNull();

    await client.services.sync.chooseFirstLocation({locationId});

    expect(getDevice(client).locationId).toBe(locationId);
  });

  test('a device with another store is refused until it agrees to a backup and a replacement', async () => {
    const device = await createTestShop(
      {name: 'Other Shop'},
      shop.createOverrides(),
    );
    await expect(shop.join(device)).rejects.toMatchObject({
      code: 'differentStore',
    });
    expect(device.selectRows('stores')).toMatchObject([{name: 'Other Shop'}]);
    const createBackup = jest.spyOn(device.services.backup, 'createBackup');

    await shop.join(device, {shouldReplaceStore: true});
    await synchronizeAll(device);

    expect(createBackup).toHaveBeenCalledTimes(1);
    expect(readBooks(device)).toEqual(readBooks(host));
  });

  test('a client with a queue cannot join another store', async () => {
    const client = await shop.addClient();
    await client.sell([{product}]);

    await expect(
      shop.join(client, {shouldReplaceStore: true}),
    ).rejects.toMatchObject({code: 'queueNotEmpty'});
  });

  test('a manager cannot make a set-up device join', async () => {
    const client = await shop.addClient();

    await expect(
      shop.join(client, {actorId: shop.userIds.manager}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  test('a revoked device keeps its queue and its number, and may join again', async () => {
    const client = await shop.addClient();
    await client.sell([{product}]);
    await host.services.sync.revokeDevice({
      actorId,
      deviceId: getDevice(client).deviceId,
    });
    expect(await client.services.sync.synchronize()).toMatchObject({
      connection: 'revoked',
      queuedCount: 1,
    });

    await shop.join(client);
    await client.sell([{product}]);
    await synchronizeAll(client);

    expect(listPrintedNumbers(host)).toEqual(['2-0001', '2-0002']);
  });

  test('a client finds its host at a new address', async () => {
    const client = await shop.addClient();
    await host.services.host.setAddress({actorId, address: '127.0.0.1:9000'});
    expect(await client.services.sync.synchronize()).toMatchObject({
      connection: 'offline',
    });

    await client.services.sync.changeAddress({
      actorId,
      address: '127.0.0.1:9000',
    });

    expect(await client.services.sync.synchronize()).toMatchObject({
      connection: 'online',
    });
  });
});

describe('losing the host', () => {
  test('after a restore a client sends what the host lacks, once a manager signs in', async () => {
    const client = await shop.addClient([]);
    const path = await host.services.backup.createBackup({reason: 'manual'});
    await host.sell([{product: await host.addProduct({name: 'New'})}]);
    await synchronizeAll(client);
    await restoreOn(host, path);
    expect(await client.services.sync.synchronize()).toMatchObject({
      unsentHistoryCount: 2,
    });

    await shop.logIn(client, 'manager');
    await synchronizeAll(client);

    expect(host.selectRows('orders')).toHaveLength(1);
    expect(readBooks(client)).toEqual(readBooks(host));
  });

  test("after a restore a client takes the host's version of an edited record", async () => {
    const client = await shop.addClient();
    const path = await host.services.backup.createBackup({reason: 'manual'});
    await client.services.products.saveProduct({
      actorId,
      id: product.id,
      values: {price: 1},
    });
    await synchronizeAll(client);

    await restoreOn(host, path);
    await synchronizeAll(client);

    expect((await client.getProduct(product.id)).price).toBe(product.price);
  });

  test('a restore keeps a revocation that came after the backup', async () => {
    const client = await shop.addClient();
    const path = await host.services.backup.createBackup({reason: 'manual'});
    await host.services.sync.revokeDevice({
      actorId,
      deviceId: getDevice(client).deviceId,
    });

    await restoreOn(host, path);

    expect(await client.services.sync.synchronize()).toMatchObject({
      connection: 'revoked',
    });
  });

  test('a restore on a new tablet avoids the number of a register that joined after the backup', async () => {
    const path = await host.services.backup.createBackup({reason: 'manual'});
    const client = await shop.addClient();
    await client.sell([{product}]);
    const newHost = await shop.createDevice();
    const copyPath = `${newHost.platform.files.cacheDirectory}/backup.json`;
    await newHost.platform.files.writeFile(
      copyPath,
      await host.platform.files.readBytes(path),
    );

    await restoreOn(newHost, copyPath);
    await newHost.sell([{product}]);
    await shop.join(client, {via: newHost});
    await synchronizeAll(client);

    expect(listPrintedNumbers(newHost)).toEqual(['12-0001', '2-0001']);
  });

  test('a client becomes the host with its queue, and the others join it', async () => {
    const [first, second] = [await shop.addClient(), await shop.addClient()];
    await host.sell([{product}]);
    await synchronizeAll(second);
    await first.sell([{product}]);
    await second.sell([{product}]);

    await first.services.sync.becomeHost({actorId});
    await shop.join(second, {via: first});
    await shop.logIn(second, 'manager');
    await synchronizeAll(second);

    expect(listPrintedNumbers(first)).toEqual(['1-0001', '2-0001', '3-0001']);
    expect(readBooks(second)).toEqual(readBooks(first));
  });

  test('a client that leaves keeps its copy, and brings its later sales when it joins again', async () => {
    const client = await shop.addClient();
    await client.services.sync.leaveShop({actorId});
    await client.sell([{product}]);
    expect(await client.services.sync.synchronize()).toBeNull();

    await shop.join(client);
    await shop.logIn(client, 'owner');
    await synchronizeAll(client);

    expect(await host.getStock(product)).toBe(9);
  });
});
