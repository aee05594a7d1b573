import {
  DomainError,
  getOrderIds,
  hasPermission,
  isActiveRecord,
  MUTATION_TYPES,
  ROLES,
  takePage,
} from '@tillwell/core';
import {
  countUnconfirmedMutations,
  readUnconfirmedMutations,
} from 'database/readMutations';
import {
  blockMutations,
  countQueuedMutations,
  listBlockedEntries,
  listQueuedJson,
  listQueueHeaders,
} from 'database/repositories/syncQueue';
import {findRows} from 'database/rows';
import {createBatchSize} from './batchSize';
import {storePushReply} from './pushResults';

/** Returns whose token a queue entry goes out with, or null for the device's. */
function getSenderId({type, userId, approverId}, sessionTokens) {
  const needsUser = !hasPermission('cashier', MUTATION_TYPES[type].permission);
  const candidateIds = [approverId, needsUser ? userId : null];
  return candidateIds.find(id => id && sessionTokens[id]) ?? null;
}

/** Returns the leading entries that share one sender. */
async function readQueueBatch(executor, {limit, sessionTokens}) {
  const page = takePage(await listQueueHeaders(executor, limit));
  if (page.length === 0) {
    return null;
  }
  const senderIds = page.map(header => getSenderId(header, sessionTokens));
  const endIndex = senderIds.findIndex(id => id !== senderIds[0]);
  const headers = endIndex === -1 ? page : page.slice(0, endIndex);
  const lastSequence = headers[headers.length - 1].sequence;
  return {
    senderId: senderIds[0],
    headers,
    jsonTexts: await listQueuedJson(executor, lastSequence),
  };
}

/** Returns the ids in `batch` that follow a blocked mutation of the same order. */
async function findWaitingIds(executor, {headers, jsonTexts}) {
  const blockedEntries = await listBlockedEntries(executor);
  const blockedOrderIds = new Set(
    blockedEntries.flatMap(({mutation}) => getOrderIds(mutation)),
  );
  const isWaiting = (header, index) =>
    getOrderIds(JSON.parse(jsonTexts[index])).some(orderId =>
      blockedOrderIds.has(orderId),
    );
  return blockedOrderIds.size > 0
    ? headers.filter(isWaiting).map(header => header.id)
    : [];
}

export function createPush({database, platform}, connection) {
  const {tokens, callAsDevice, callAsUser} = connection;
  const batchSize = createBatchSize(platform.clock);

  async function sendBatch({senderId, jsonTexts, isRecovery = false}) {
    const body = `{"isRecovery":${isRecovery},"mutations":[${jsonTexts.join()}]}`;
    try {
      return await batchSize.measureRequest(jsonTexts.length, () =>
        senderId
          ? callAsUser(senderId, 'pushMutations', {body})
          : callAsDevice('pushMutations', {body}),
      );
    } catch (error) {
      // A mutation that is too large by itself would hold up the queue forever.
      if (error.code === 'requestTooLarge' && jsonTexts.length === 1) {
        const {code, message} = error;
        const {id} = JSON.parse(jsonTexts[0]);
        return {results: [{id, status: 422, code, message}], records: {}};
      }
      throw error;
    }
  }

  /** Returns the results, or null when the sender's token was refused and is now discarded. */
  async function pushBatch(batch) {
    let reply;
    try {
      reply = await sendBatch(batch);
    } catch (error) {
      if (error.code === 'signInRequired') {
        return null;
      }
      throw error;
    }
    const {jsonTexts} = batch;
    if (reply.results.length !== jsonTexts.length) {
      throw new DomainError('invalidReply', 'results does not match the batch');
    }
    const now = platform.clock.getTime();
    await database.write(transaction =>
      storePushReply(transaction, {...reply, jsonTexts, now}),
    );
    return reply.results;
  }

  async function pushQueue(reportProgress) {
    const totalCount = await countQueuedMutations(database);
    let doneCount = 0;
    for (;;) {
      const options = {
        limit: batchSize.getLimit(),
        sessionTokens: await tokens.getSessionTokens(),
      };
      const batch = await database.read(executor =>
        readQueueBatch(executor, options),
      );
      if (!batch) {
        return;
      }
      if (doneCount > 0) {
        reportProgress({doneCount, totalCount});
      }
      const waitingIds = await findWaitingIds(database, batch);
      if (waitingIds.length > 0) {
        await database.write(transaction =>
          blockMutations(transaction, waitingIds, 'orderWaiting'),
        );
      } else {
        doneCount += (await pushBatch(batch))?.length ?? 0;
      }
    }
  }

  /** Returns the manager or owner with the most rights who has a token here. */
  async function findRecoverySenderId(refusedIds) {
    const userIds = Object.keys(await tokens.getSessionTokens());
    const users = (await findRows(database, 'users', 'id', userIds))
      .filter(user => isActiveRecord(user) && !refusedIds.includes(user.id))
      .filter(user => hasPermission(user.role, 'resolveReviews'))
      .sort(
        (left, right) => ROLES.indexOf(right.role) - ROLES.indexOf(left.role),
      );
    return users[0]?.id ?? null;
  }

  /**
   * Pushes the history that the host lacks; the first upload needs no user's token.
   * Returns the number of mutations sent and the number left for a manager.
   */
  async function pushHistory({isUpload}, reportProgress) {
    const totalCount = await countUnconfirmedMutations(database);
    const refusedIds = [];
    let doneCount = 0;
    while (doneCount < totalCount) {
      const senderId = isUpload ? null : await findRecoverySenderId(refusedIds);
      if (!isUpload && !senderId) {
        break;
      }
      reportProgress({doneCount, totalCount});
      const mutations = await database.read(executor =>
        readUnconfirmedMutations(executor, batchSize.getLimit()),
      );
      const jsonTexts = mutations.map(mutation => JSON.stringify(mutation));
      const results = await pushBatch({senderId, jsonTexts, isRecovery: true});
      const answers = results?.filter(({status}) => status !== 403) ?? [];
      doneCount += answers.length;
      if (answers.length < jsonTexts.length || jsonTexts.length === 0) {
        if (isUpload) {
          break;
        }
        refusedIds.push(senderId);
      }
    }
    return {sentCount: doneCount, unsentCount: totalCount - doneCount};
  }

  return {pushQueue, pushHistory};
}
