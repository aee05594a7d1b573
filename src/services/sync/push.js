import {hasPermission, isActiveRecord, ROLES} from '@tillwell/core';
import {
  countUnconfirmedMutations,
  readUnconfirmedMutations,
} from 'database/readMutations';
import {countQueuedMutations} from 'database/repositories/syncQueue';
import {findRows} from 'database/rows';
import {createPushRequests} from './pushRequests';
import {takeQueueBatch} from './queueBatches';

/** Nothing overlaps the first batch's validation or the last one's write, so smaller batches finish sooner. */
const MAX_QUEUE_BATCH_MUTATIONS = 500;

const isStored = ({status}) => status === 200 || status === 409;

export function createPush(context, connection) {
  const {database} = context;
  const {tokens} = connection;
  const {getBatchLimit, startPush} = createPushRequests(context, connection);

  /** Returns null if the queue holds nothing to send besides `prerequisiteIds`. */
  async function startQueuePush(prerequisiteIds) {
    const batch = await takeQueueBatch(database, {
      limit: Math.min(getBatchLimit(), MAX_QUEUE_BATCH_MUTATIONS),
      sessionTokens: await tokens.getSessionTokens(),
      sentIds: prerequisiteIds,
    });
    return batch && startPush({...batch, prerequisiteIds});
  }

  /**
   * Sends each further batch while the host works on the one before, which it names
   * as its prerequisite. Ends at a batch that is not stored whole. No request outlives the call.
   */
  async function pushOverlappingBatches(firstPush, reportResults) {
    let push = firstPush;
    let nextPush = null;
    try {
      while (push) {
        const isInFlight = await push.waitForUpload();
        nextPush = isInFlight ? await startQueuePush(push.batch.ids) : null;
        const results = await push.finish();
        reportResults(results);
        push = results.length > 0 && results.every(isStored) ? nextPush : null;
      }
    } finally {
      await Promise.all([push?.settled, nextPush?.settled]);
    }
  }

  async function pushQueue(reportProgress) {
    const totalCount = await countQueuedMutations(database);
    let doneCount = 0;
    function reportResults(results) {
      doneCount += results.length;
      if (doneCount > 0 && doneCount < totalCount) {
        reportProgress({doneCount, totalCount});
      }
    }
    let push;
    while ((push = await startQueuePush([]))) {
      await pushOverlappingBatches(push, reportResults);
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
        readUnconfirmedMutations(executor, getBatchLimit()),
      );
      const jsonTexts = mutations.map(mutation => JSON.stringify(mutation));
      const results = await startPush({
        senderId,
        jsonTexts,
        isRecovery: true,
      }).finish();
      const answers = results.filter(({status}) => status !== 403);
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
