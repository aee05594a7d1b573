/* A batch of the queue is `{senderId, ids, jsonTexts}`. */
import {
  getOrderIds,
  hasPermission,
  MUTATION_TYPES,
  takePage,
} from '@tillwell/core';
import {
  blockMutations,
  listBlockedEntries,
  listQueuedJson,
  listQueueHeaders,
} from 'database/repositories/syncQueue';

/** Returns whose token a queue entry goes out with, or null for the device's. */
function getSenderId({type, userId, approverId}, sessionTokens) {
  const needsUser = !hasPermission('cashier', MUTATION_TYPES[type].permission);
  const candidateIds = [approverId, needsUser ? userId : null];
  return candidateIds.find(id => id && sessionTokens[id]) ?? null;
}

async function listUnsentHeaders(executor, {limit, sentIds}) {
  const sentIdSet = new Set(sentIds);
  const headers = await listQueueHeaders(executor, limit + sentIds.length);
  return headers.filter(({id}) => !sentIdSet.has(id)).slice(0, limit);
}

/** Returns the leading entries that share one sender. */
async function readLeadingEntries(executor, {sessionTokens, ...range}) {
  const page = takePage(await listUnsentHeaders(executor, range));
  if (page.length === 0) {
    return null;
  }
  const senderIds = page.map(header => getSenderId(header, sessionTokens));
  const endIndex = senderIds.findIndex(id => id !== senderIds[0]);
  const headers = endIndex === -1 ? page : page.slice(0, endIndex);
  return {
    senderId: senderIds[0],
    ids: headers.map(header => header.id),
    jsonTexts: await listQueuedJson(
      executor,
      headers.map(header => header.sequence),
    ),
  };
}

/** Returns the ids in `batch` that follow a blocked mutation of the same order. */
async function findWaitingIds(executor, {ids, jsonTexts}) {
  const blockedEntries = await listBlockedEntries(executor);
  const blockedOrderIds = new Set(
    blockedEntries.flatMap(({mutation}) => getOrderIds(mutation)),
  );
  const isWaiting = (id, index) =>
    getOrderIds(JSON.parse(jsonTexts[index])).some(orderId =>
      blockedOrderIds.has(orderId),
    );
  return blockedOrderIds.size > 0 ? ids.filter(isWaiting) : [];
}

/**
 * Returns the next batch apart from `sentIds`, or null. It blocks the entries that
 * must wait for their order. `options` is `{limit, sessionTokens, sentIds}`.
 */
export async function takeQueueBatch(database, options) {
  for (;;) {
    const batch = await database.read(executor =>
      readLeadingEntries(executor, options),
    );
    const waitingIds = batch ? await findWaitingIds(database, batch) : [];
    if (waitingIds.length === 0) {
      return batch;
    }
    await database.write(transaction =>
      blockMutations(transaction, waitingIds, 'orderWaiting'),
    );
  }
}
