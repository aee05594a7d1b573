import {
  getPushLookups,
  MAX_BATCH_MUTATIONS,
  parsePushBatch,
} from '@tillwell/core';
import {
  createPushQueue,
  MAX_WAITING_PUSHES,
} from '../src/services/pushQueue.js';
import {createMutationFactory, hashPin} from './support/mutations.js';

const factory = createMutationFactory({deviceId: 'device', userId: 'user'});
const sale = factory.createSale();

function createPush(mutations, prerequisiteIds) {
  const batch = parsePushBatch(mutations);
  return {batch, lookups: getPushLookups(batch, prerequisiteIds)};
}

/** Enqueues a push for each of `batches` while an earlier push is being stored. */
async function getGroupSizes(batches, prerequisiteIdLists = []) {
  const groupSizes = [];
  const enqueuePush = createPushQueue(async pushes => {
    groupSizes.push(pushes.length);
    return pushes;
  });
  const pushes = batches.map((batch, index) =>
    createPush(batch, prerequisiteIdLists[index]),
  );
  await Promise.all([createPush([]), ...pushes].map(enqueuePush));
  return groupSizes.slice(1);
}

const createOwner = () =>
  factory.createUserEdit({name: 'A', role: 'owner', pinHash: hashPin('1234')});
const createCount = () =>
  factory.createStockSetting({
    productId: 'product',
    countedQuantity: 1,
    createdAt: 1,
  });

test('sales of one product share a transaction', async () => {
  const batches = [1, 2, 3].map(() => [factory.createSale()]);

  expect(await getGroupSizes(batches)).toEqual([3]);
});

test.each([
  ['a mutation', sale, sale],
  ['an order', sale, factory.createRefund(sale)],
  ['a row', ...['a', 'b'].map(id => ({...sale, id}))],
  ['a record', ...[1, 2].map(() => factory.createProductEdit({id: 'tea'}))],
  ['a stock count', createCount(), createCount()],
  ['the users', createOwner(), createOwner()],
])('pushes that share %s get separate transactions', async (_, left, right) => {
  const batches = [[left], [factory.createSale()], [right]];

  expect(await getGroupSizes(batches)).toEqual([2, 1]);
});

test('a push does not share a transaction with its prerequisite', async () => {
  const groupSizes = await getGroupSizes(
    [[sale], [factory.createSale()]],
    [[], [sale.id]],
  );

  expect(groupSizes).toEqual([1, 1]);
});

test('a group holds at most one batch of mutations', async () => {
  const batches = [Array(MAX_BATCH_MUTATIONS).fill(sale), [createCount()]];

  expect(await getGroupSizes(batches)).toEqual([1, 1]);
});

test('each push of a group gets its own reply, also after a failed group', async () => {
  const enqueuePush = createPushQueue(async pushes => {
    if (pushes.length === 1) {
      throw new Error('Injected fault');
    }
    return pushes.map(push => push.name);
  });

  const replies = ['a', 'b', 'c'].map(name =>
    enqueuePush({...createPush([]), name}).catch(error => error.message),
  );

  expect(await Promise.all(replies)).toEqual(['Injected fault', 'b', 'c']);
});

test('a push beyond the queue limit is refused', async () => {
  const enqueuePush = createPushQueue(() => new Promise(() => {}));
  for (let count = 0; count <= MAX_WAITING_PUSHES; count += 1) {
    enqueuePush(createPush([]));
  }

  await expect(enqueuePush(createPush([]))).rejects.toMatchObject({
    code: 'unavailable',
  });
});
