/* The queue holds a sale, its refund and a second sale: three batches, since the refund needs a user's token. */
import {setImmediate as waitForNextTurn} from 'node:timers/promises';
import {readBooks} from 'test/sync/books';
import {createSyncedShop, synchronizeAll} from 'test/sync/createSyncedShop';
import {createTimeoutError} from 'test/sync/memoryNetwork';

let shop;
let host;
let client;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  product = await host.addProduct({stock: 10});
  client = await shop.addClient();
  await client.refundLine(await client.sell([{product}]));
  await client.sell([{product}]);
});

/** `answerPush(pushIndex, deliver)` answers each push once its upload is reported. */
function interceptPushes(answerPush) {
  let pushCount = 0;
  shop.network.intercept = ({config}, deliver) => {
    if (config.method !== 'post') {
      return deliver();
    }
    config.onUploadProgress({progress: 1});
    return answerPush(pushCount++, deliver);
  };
}

/** Answers the first push with `answerFirst(deliver)`, after the host has answered the second. */
function delayFirstPush(answerFirst) {
  let resolveSecond;
  const secondReply = new Promise(resolve => {
    resolveSecond = resolve;
  });
  interceptPushes((pushIndex, deliver) => {
    if (pushIndex === 0) {
      return secondReply.then(() => answerFirst(deliver));
    }
    const reply = deliver();
    resolveSecond(reply);
    return reply;
  });
}

const listLastTypes = (device, count) =>
  device
    .selectRows('mutations')
    .slice(-count)
    .map(mutation => mutation.type);

test('the next batch leaves before the reply to the one before', async () => {
  const events = [];
  interceptPushes(async (pushIndex, deliver) => {
    events.push(`request ${pushIndex}`);
    const reply = await deliver();
    await waitForNextTurn();
    events.push(`reply ${pushIndex}`);
    return reply;
  });

  await client.services.sync.synchronize();

  expect(events.slice(0, 3)).toEqual(['request 0', 'request 1', 'reply 0']);
});

test('a batch that overtakes the one before is stored after it', async () => {
  delayFirstPush(deliver => deliver());

  const status = await client.services.sync.synchronize();

  expect(status).toMatchObject({connection: 'online', queuedCount: 0});
  expect(listLastTypes(host, 3)).toEqual(['sale', 'refund', 'sale']);
});

test('a batch that follows a lost one stays in the queue', async () => {
  delayFirstPush(() => Promise.reject(createTimeoutError()));

  const status = await client.services.sync.synchronize();

  expect(status).toMatchObject({connection: 'offline', queuedCount: 3});
  expect(host.selectRows('refunds')).toEqual([]);
});

test('a lost reply with another batch under way stores each mutation once', async () => {
  interceptPushes(async (pushIndex, deliver) => {
    const reply = await deliver();
    await waitForNextTurn();
    return pushIndex === 0 ? Promise.reject(createTimeoutError()) : reply;
  });
  await client.services.sync.synchronize();

  await synchronizeAll(client);

  expect(await host.getStock(product)).toBe(9);
  expect(readBooks(client)).toEqual(readBooks(host));
});
