import {randomBytes} from 'node:crypto';
import {
  createIdGenerator,
  getPushLookups,
  getStoredRange,
  parsePushBatch,
  planPush,
  takePage,
} from '@tillwell/core';
import {isUniqueViolation} from '../database/errors.js';
import {selectRowSets} from '../database/rowSets.js';
import {selectHost, withHostLock} from '../repositories/host.js';
import {loadPushState} from '../repositories/pushState.js';
import {
  readMutations,
  selectLastMutation,
  selectMutationHeaders,
} from '../repositories/readMutations.js';
import {
  saveRejections,
  selectLatestRejections,
} from '../repositories/rejections.js';
import {writeMutations} from '../repositories/writeMutations.js';
import {createPushQueue} from './pushQueue.js';

const SNAPSHOT_OPTIONS = {isolationLevel: 'repeatable read', readOnly: true};

async function readPage(transaction, {since, limit}) {
  const {hosts, lastMutations, headers} = await selectRowSets(transaction, {
    hosts: selectHost(transaction),
    lastMutations: selectLastMutation(transaction),
    headers: selectMutationHeaders(transaction, {since, limit}),
  });
  const [{epoch, lastRegisterNumber}] = hosts;
  const pageHeaders = takePage(headers);
  const lastHeader = pageHeaders.at(-1);
  return {
    epoch,
    mutations: await readMutations(transaction, pageHeaders),
    cursor: lastHeader?.syncedAt ?? since,
    remainingCount: lastHeader
      ? lastMutations[0].sequence - lastHeader.sequence
      : 0,
    lastRegisterNumber,
  };
}

function getGroupLookups(pushes) {
  return pushes.length === 1
    ? pushes[0].lookups
    : getPushLookups(
        pushes.flatMap(push => push.batch),
        pushes.flatMap(push => push.prerequisiteIds),
      );
}

/** `syncedAts` starts with the mutation that precedes those of `plans` in the log. */
function createPushReplies(plans, epoch, syncedAts) {
  let offset = 0;
  return plans.map(plan => {
    const [since, firstSyncedAt] = syncedAts.slice(offset, offset + 2);
    offset += plan.mutations.length;
    return {
      epoch,
      results: plan.results,
      storedRange: getStoredRange(plan, {since, firstSyncedAt}),
      records: plan.records,
    };
  });
}

export function createSyncService({database, clock}) {
  const createId = createIdGenerator({
    getTime: clock.getTime,
    getRandomBytes: randomBytes,
  });

  function planGroupMember({lookups, ...push}, state, now) {
    // planPush corrects every product in `adjustments`, so it gets only its own.
    const productIds = new Set(lookups.adjustedProductIds);
    const adjustments = state.adjustments.filter(move =>
      productIds.has(move.productId),
    );
    return planPush({
      ...push,
      state: {...state, adjustments},
      now,
      createId,
    });
  }

  async function storeGroup(transaction, {storeId, epoch}, {pushes, lookups}) {
    const {lastMutation, ...state} = await loadPushState(transaction, lookups);
    const now = clock.getTime();
    const plans = pushes.map(push =>
      planGroupMember(push, {...state, storeId}, now),
    );
    const syncedAts = await writeMutations(
      transaction,
      plans.flatMap(plan => plan.mutations),
      {lastMutation, now},
    );
    await saveRejections(
      transaction,
      plans.flatMap(plan => plan.rejections),
    );
    return createPushReplies(plans, epoch, [
      lastMutation.syncedAt,
      ...syncedAts,
    ]);
  }

  /** A row id is almost never taken, so it is looked up only after a primary key has refused one. */
  async function commitGroup(pushes) {
    const groupLookups = getGroupLookups(pushes);
    const commit = lookups =>
      withHostLock(database, (transaction, host) =>
        storeGroup(transaction, host, {pushes, lookups}),
      );
    try {
      return await commit({...groupLookups, rowIds: {}});
    } catch (error) {
      if (!isUniqueViolation(error)) {
        throw error;
      }
      return commit(groupLookups);
    }
  }

  const enqueuePush = createPushQueue(commitGroup);

  return {
    pullMutations: query =>
      database.transaction(
        transaction => readPage(transaction, query),
        SNAPSHOT_OPTIONS,
      ),

    /** Resolves after the commit. Parsing comes first, so that it does not hold the lock. */
    pushMutations({mutations, ...push}) {
      const batch = parsePushBatch(mutations);
      const lookups = getPushLookups(batch, push.prerequisiteIds);
      return enqueuePush({...push, batch, lookups});
    },

    listRejections: async () => selectLatestRejections(database),
  };
}
