import {DAY_MS, LOCKOUT_MS, SESSION_LIFETIME_MS} from '@tillwell/core';
import {createSyncedShop, synchronizeAll} from 'test/sync/createSyncedShop';
import {createNetworkError} from 'test/sync/memoryNetwork';

let shop;
let host;
let client;
let orderId;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  orderId = await host.sell([{product: await host.addProduct(), qty: 3}]);
  client = await shop.addClient([]);
});

const logInWithWrongPin = ({services}) =>
  services.sync
    .logIn({userId: shop.userIds.cashier, pin: '0000'})
    .catch(error => error);
const refundAsManager = () =>
  client.refundLine(orderId, {actorId: shop.userIds.manager});
const listReviewKinds = async ({services, ownerId}) =>
  (await services.review.listReviewItems({actorId: ownerId})).map(
    item => item.kind,
  );

test('the host counts wrong PINs across devices, and the lock holds by the local clock', async () => {
  const otherClient = await shop.addClient([]);
  client.platform.clock.advance(DAY_MS);
  for (let count = 0; count < 3; count++) {
    await logInWithWrongPin(otherClient);
  }

  expect(await logInWithWrongPin(client)).toMatchObject({
    code: 'wrongPin',
    details: {count: 1},
  });
  expect(await logInWithWrongPin(client)).toMatchObject({
    code: 'pinLocked',
    details: {lockedUntil: client.platform.clock.getTime() + LOCKOUT_MS},
  });
});

test('with no host in reach the PIN is checked locally', async () => {
  shop.network.intercept = () => Promise.reject(createNetworkError());

  expect(await shop.logIn(client, 'cashier')).toMatchObject({role: 'cashier'});
  expect(await logInWithWrongPin(client)).toMatchObject({code: 'wrongPin'});
});

test('a login does not wait for a host that is known to be offline', async () => {
  shop.network.intercept = () => Promise.reject(createNetworkError());
  await client.services.sync.synchronize();
  shop.network.intercept = () => new Promise(() => {});

  expect(await shop.logIn(client, 'cashier')).toMatchObject({role: 'cashier'});
});

test('a PIN that was changed on this device works before it has synced', async () => {
  const userId = shop.userIds.cashier;
  await client.services.records.saveRecord({
    actorId: client.ownerId,
    table: 'users',
    id: userId,
    values: {pin: '7777'},
  });

  expect(await client.services.sync.logIn({userId, pin: '7777'})).toMatchObject(
    {id: userId},
  );
});

test("a refund without its author's token waits, while sales go on", async () => {
  await refundAsManager();
  await client.sell([{product: host.selectRows('products')[0]}]);

  await synchronizeAll(client);

  expect(host.selectRows('refunds')).toHaveLength(0);
  expect(host.selectRows('orders')).toHaveLength(2);
  expect(await listReviewKinds(client)).toEqual(['blocked']);
  expect(await listReviewKinds(host)).toEqual(['blockedElsewhere']);
});

test('a waiting refund goes out once its author signs in', async () => {
  await refundAsManager();
  await synchronizeAll(client);

  await shop.logIn(client, 'manager');
  await synchronizeAll(client);

  expect(host.selectRows('refunds')).toHaveLength(1);
  expect([
    ...(await listReviewKinds(client)),
    ...(await listReviewKinds(host)),
  ]).toEqual([]);
});

test("another user's token sends a waiting refund only after an explicit approval", async () => {
  await refundAsManager();
  await shop.logIn(client, 'owner');
  await synchronizeAll(client);
  expect(host.selectRows('refunds')).toHaveLength(0);

  const [{subjectId}] = await client.services.review.listReviewItems({
    actorId: client.ownerId,
  });
  await client.services.review.approveMutation({
    actorId: client.ownerId,
    mutationId: subjectId,
  });
  await synchronizeAll(client);

  expect(host.selectRows('refunds')).toHaveLength(1);
});

test('a later mutation of the order waits behind a blocked one', async () => {
  await shop.logIn(client, 'owner');
  await refundAsManager();
  await client.trashOrder(orderId);

  await synchronizeAll(client);

  expect(host.selectRows('trashRecords')).toHaveLength(0);
  expect(await listReviewKinds(client)).toEqual(['blocked', 'orderWaiting']);
});

test('a 401 discards the token, reports its user and keeps the queue', async () => {
  await shop.logIn(client, 'manager');
  const listener = jest.fn();
  client.services.sync.subscribeToSessionExpiry(listener);
  host.platform.clock.advance(SESSION_LIFETIME_MS);
  await refundAsManager();

  await client.services.sync.synchronize();
  await client.services.sync.synchronizeNow();

  expect(listener.mock.calls).toEqual([[{userId: shop.userIds.manager}]]);
  expect(client.selectRows('syncQueue')).toHaveLength(1);
});

test("a manager on another client sees the host's rejections", async () => {
  await refundAsManager();
  await synchronizeAll(client);
  const otherClient = await shop.addClient();

  await otherClient.services.sync.refreshRejections({
    actorId: otherClient.ownerId,
  });

  expect(await listReviewKinds(otherClient)).toEqual(['blockedElsewhere']);
});
