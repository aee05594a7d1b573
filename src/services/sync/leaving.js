import {
  getPushLookups,
  MAX_BATCH_MUTATIONS,
  planCorrections,
  planNewEpoch,
} from '@tillwell/core';
import {applyMutations} from 'database/applyMutations';
import {readMutations} from 'database/readMutations';
import {deleteClientState} from 'database/repositories/clientState';
import {updateDevice} from 'database/repositories/device';
import {
  getLastRegisterNumber,
  updateHost,
} from 'database/repositories/hostState';
import {loadCorrectionState} from 'database/repositories/pushState';
import {getFirstQueuedSequence} from 'database/repositories/syncQueue';

/** Does what the old host would have done for the mutations after `afterSequence`. */
async function correctConflicts(transaction, afterSequence, {now, createId}) {
  for (let sequence = afterSequence; ; sequence += MAX_BATCH_MUTATIONS) {
    const mutations = await readMutations(transaction, {
      afterSequence: sequence,
      limit: MAX_BATCH_MUTATIONS,
    });
    if (mutations.length === 0) {
      return;
    }
    const lookups = getPushLookups(
      mutations.map(mutation => ({id: mutation.id, mutation})),
    );
    const state = await loadCorrectionState(transaction, lookups);
    const corrections = planCorrections({...state, now, createId});
    await applyMutations(transaction, corrections, {origin: 'remote', now});
  }
}

/** Makes a client's copy, its queue included, the books of a store of its own. */
export async function detachFromHost(transaction, {mode, now, createId}) {
  // A host appends its corrections to a batch, so the last page may have ended before them.
  const afterSequence = Math.max(
    0,
    (await getFirstQueuedSequence(transaction)) - MAX_BATCH_MUTATIONS - 1,
  );
  const host = {lastRegisterNumber: await getLastRegisterNumber(transaction)};
  await updateHost(transaction, planNewEpoch({host, epoch: createId()}));
  await deleteClientState(transaction);
  await updateDevice(transaction, {mode});
  await correctConflicts(transaction, afterSequence, {now, createId});
}
