import {randomBytes} from 'node:crypto';
import {
  createIdGenerator,
  getPushLookups,
  parsePushBatch,
  planPush,
  takePage,
} from '@tillwell/core';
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

export function createSyncService({database, clock}) {
  const createId = createIdGenerator({
    getTime: clock.getTime,
    getRandomBytes: randomBytes,
  });

  return {
    pullMutations: query =>
      database.transaction(
        transaction => readPage(transaction, query),
        SNAPSHOT_OPTIONS,
      ),

    /** Resolves after the commit. Parsing comes first, so that it does not hold the lock. */
    pushMutations({access, isRecovery, mutations}) {
      const batch = parsePushBatch(mutations);
      const lookups = getPushLookups(batch);
      return withHostLock(database, async (transaction, {storeId, epoch}) => {
        const {lastMutation, ...state} = await loadPushState(
          transaction,
          lookups,
        );
        const now = clock.getTime();
        const plan = planPush({
          batch,
          state: {...state, storeId},
          access,
          isRecovery,
          now,
          createId,
        });
        await writeMutations(transaction, plan.mutations, {lastMutation, now});
        await saveRejections(transaction, plan.rejections);
        return {epoch, results: plan.results, records: plan.records};
      });
    },

    listRejections: async () => selectLatestRejections(database),
  };
}
