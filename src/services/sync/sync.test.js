import {DAY_MS} from '@tillwell/core';
import {readBooks} from 'test/sync/books';
import {
  createSyncedShop,
  openRegister,
  synchronizeAll,
} from 'test/sync/createSyncedShop';
import {createNetworkError, createTimeoutError} from 'test/sync/memoryNetwork';

let shop;
let host;
let client;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  product = await host.addProduct({name: 'Tea', stock: 10});
  client = await shop.addClient();
});

const renameProduct = (device, name) =>
  device.services.products.saveProduct({
    actorId: device.ownerId,
    id: product.id,
    values: {name},
  });
const getProductName = async device =>
  (await device.getProduct(product.id)).name;

function recordPushSizes(answerRequest) {
  const pushSizes = [];
  shop.network.intercept = ({config}, deliver) => {
    if (config.method !== 'post') {
      return deliver();
    }
    pushSizes.push(JSON.parse(config.data).mutations.length);
    return answerRequest(pushSizes[pushSizes.length - 1], deliver);
  };
  return pushSizes;
}

test('a sale made offline waits in the queue and counts on both devices afterwards', async () => {
  shop.network.intercept = () => Promise.reject(createNetworkError());
  await host.sell([{product, qty: 2}]);
  await client.sell([{product, qty: 3}]);
  expect(await client.services.sync.synchronize()).toMatchObject({
    connection: 'offline',
    queuedCount: 1,
  });

  shop.network.intercept = null;

  expect(await client.services.sync.synchronize()).toMatchObject({
    connection: 'online',
    queuedCount: 0,
  });
  expect([
    await host.getStock(product),
    await client.getStock(product),
  ]).toEqual([5, 5]);
});

test('a lost reply and a restart store a sale once', async () => {
  await client.sell([{product}]);
  shop.network.intercept = (request, deliver) =>
    deliver().then(() => Promise.reject(createTimeoutError()));
  await client.services.sync.synchronize();
  shop.network.intercept = null;

  const restartedClient = await openRegister(client.platform, client.ownerId);
  await synchronizeAll(restartedClient);

  expect(host.selectRows('orders')).toHaveLength(1);
  expect(readBooks(restartedClient)).toEqual(readBooks(host));
});

test('an idle poll writes nothing and reloads no screen', async () => {
  await synchronizeAll(client);
  const listener = jest.fn();
  const statements = [];
  for (const {services, platform} of [client, host]) {
    services.changes.subscribe(listener);
    services.sync.subscribeToStatus(listener);
    platform.database.beforeStatement = sql => statements.push(sql);
  }

  await client.services.sync.synchronize();

  expect(listener).not.toHaveBeenCalled();
  expect(statements.filter(sql => !sql.startsWith('SELECT'))).toEqual([]);
});

test('pushing a sale and pulling it back reloads no screen', async () => {
  await client.sell([{product}]);
  const listener = jest.fn();
  client.services.changes.subscribe(listener);

  await synchronizeAll(client);

  expect(listener).not.toHaveBeenCalled();
});

test('a client does not pull back what it has just pushed', async () => {
  await client.sell([{product}]);
  const pulledMutations = [];
  shop.network.intercept = async (request, deliver) => {
    const reply = await deliver();
    pulledMutations.push(...(JSON.parse(reply.data).mutations ?? []));
    return reply;
  };

  await synchronizeAll(client);

  expect(host.selectRows('orders')).toHaveLength(1);
  expect(pulledMutations).toEqual([]);
});

test('a timeout halves the batch', async () => {
  for (let count = 0; count < 8; count++) {
    await client.sell([{product}]);
  }
  const pushSizes = recordPushSizes(() => Promise.reject(createTimeoutError()));

  for (let count = 0; count < 3; count++) {
    await client.services.sync.synchronize();
  }

  expect(pushSizes).toEqual([8, 4, 2]);
});

test('a mutation that is too large by itself goes to review and blocks no other', async () => {
  await client.sell([{product}]);
  await client.sell([{product}]);
  const pushSizes = recordPushSizes((size, deliver) =>
    pushSizes.length <= 2 ? {status: 413, data: ''} : deliver(),
  );

  await client.services.sync.synchronize();
  await synchronizeAll(client);

  expect(host.selectRows('orders')).toHaveLength(1);
  expect(
    await client.services.review.listReviewItems({actorId: client.ownerId}),
  ).toMatchObject([{kind: 'rejected', type: 'sale', amount: 1000}]);
});

test.each([
  ['client', 'From the client'],
  ['host', 'From the host'],
])(
  'the later edit wins when the %s made it',
  async (laterDevice, expectedName) => {
    host.platform.clock.advance(laterDevice === 'host' ? 2000 : 1000);
    client.platform.clock.advance(laterDevice === 'host' ? 1000 : 2000);
    await renameProduct(host, 'From the host');
    await renameProduct(client, 'From the client');
    host.platform.clock.advance(5000);

    await synchronizeAll(client);

    expect([await getProductName(host), await getProductName(client)]).toEqual([
      expectedName,
      expectedName,
    ]);
  },
);

test('an edit from a clock that runs ahead does not win over later ones', async () => {
  const otherClient = await shop.addClient();
  client.platform.clock.advance(20 * DAY_MS);
  await renameProduct(client, 'From the future');
  await synchronizeAll(client);
  [host, otherClient].forEach(({platform}) => platform.clock.advance(1000));

  await renameProduct(otherClient, 'Later');
  await synchronizeAll(otherClient, client);

  expect(await getProductName(client)).toBe('Later');
});

test('two devices that both count 8 where the books said 10 leave 8', async () => {
  for (const {services, ownerId, platform} of [host, client]) {
    await services.stockCounts.applyStockCount({
      actorId: ownerId,
      id: services.createId(),
      lines: [
        {
          productId: product.id,
          countedQuantity: 8,
          countedAt: platform.clock.getTime(),
        },
      ],
    });
  }

  await synchronizeAll(client);

  expect([
    await host.getStock(product),
    await client.getStock(product),
  ]).toEqual([8, 8]);
});

test('an edit that would leave no owner is undone and reported', async () => {
  const saveRole = (device, actorId, id, role) =>
    device.services.records.saveRecord({
      actorId,
      table: 'users',
      id,
      values: {role},
    });
  const {owner, manager} = shop.userIds;
  await saveRole(host, owner, manager, 'owner');
  await synchronizeAll(client);
  await saveRole(host, owner, manager, 'cashier');
  await saveRole(client, owner, owner, 'cashier');

  await synchronizeAll(client);

  expect(readBooks(client).users).toEqual(readBooks(host).users);
  expect(
    await client.services.review.listReviewItems({actorId: owner}),
  ).toMatchObject([{kind: 'lastOwner'}]);
});

test('a failure at any statement of a pulled page leaves the books and the cursor as they were', async () => {
  await renameProduct(client, 'Green tea');
  await synchronizeAll(client);
  await host.issueGiftCard('CARD', 500);
  const orderId = await host.sell([{product, qty: 2}]);
  await host.refundLine(orderId);
  await renameProduct(host, 'Black tea');
  const {database} = client.platform;
  const readState = () => [readBooks(client), client.selectRows('clientState')];
  const stateBefore = readState();

  let failureCount = 0;
  for (; ; failureCount++) {
    let statementIndex = null;
    database.beforeStatement = sql => {
      statementIndex = sql.startsWith('BEGIN') ? 0 : statementIndex;
      if (statementIndex !== null && statementIndex++ === failureCount) {
        throw new Error('database or disk is full');
      }
      statementIndex = sql === 'COMMIT' ? null : statementIndex;
    };
    if (!(await client.services.sync.synchronize()).error) {
      break;
    }
    expect(readState()).toEqual(stateBefore);
  }

  expect(failureCount).toBeGreaterThan(20);
  expect(readBooks(client)).toEqual(readBooks(host));
});

test('a client sends mail through the account of its host', async () => {
  await host.services.mail.saveAccount({
    actorId: host.ownerId,
    values: {
      host: 'localhost',
      port: 465,
      username: 'shop',
      password: 'secret',
      fromAddress: 'shop@example.com',
    },
  });
  await synchronizeAll(client);

  await client.services.mail.sendMail({
    actorId: client.ownerId,
    to: 'ada@example.com',
    subject: 'Receipt',
    body: 'Thanks',
  });

  expect(host.platform.mailer.sentMessages).toHaveLength(1);
  expect(client.platform.mailer.sentMessages).toEqual([]);
});
