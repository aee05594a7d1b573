import {DomainError, MAX_BATCH_MUTATIONS} from '@tillwell/core';

export const MAX_WAITING_PUSHES = 1000;

/** Returns a key for each piece of stored state that a push reads or writes. */
function getStateKeys({lookups}) {
  const {mutationIds, orderIds, adjustedProductIds, rowIds, recordIds} =
    lookups;
  return [
    ...mutationIds,
    ...orderIds,
    ...adjustedProductIds,
    ...Object.values(rowIds).flat(),
    ...Object.values(recordIds).flat(),
    // Whether an owner remains depends on all users.
    ...(recordIds.users ? ['users'] : []),
  ];
}

/** Counts the leading `pushes` that fit one batch and share no state. At least 1. */
function countIndependentPushes(pushes) {
  const usedKeys = new Set();
  let mutationCount = pushes[0].batch.length;
  for (let index = 1; index < pushes.length; index += 1) {
    mutationCount += pushes[index].batch.length;
    getStateKeys(pushes[index - 1]).forEach(key => usedKeys.add(key));
    if (
      mutationCount > MAX_BATCH_MUTATIONS ||
      getStateKeys(pushes[index]).some(key => usedKeys.has(key))
    ) {
      return index;
    }
  }
  return pushes.length;
}

/**
 * Group commit: pushes that arrive during one transaction share the next, so the
 * host lock and the disk flush do not limit the number of registers. No push of a
 * group affects another's outcome. `storeGroup(pushes)` returns a reply for each.
 * Returns a function that takes a push, `{batch, lookups}`, and resolves to its reply.
 */
export function createPushQueue(storeGroup) {
  const waitingPushes = [];
  let isStoring = false;

  async function storeWaitingPushes() {
    isStoring = true;
    while (waitingPushes.length > 0) {
      const group = waitingPushes.splice(
        0,
        countIndependentPushes(waitingPushes),
      );
      try {
        const replies = await storeGroup(group);
        group.forEach(({resolve}, index) => resolve(replies[index]));
      } catch (error) {
        group.forEach(({reject}) => reject(error));
      }
    }
    isStoring = false;
  }

  return function enqueuePush(push) {
    return new Promise((resolve, reject) => {
      if (waitingPushes.length >= MAX_WAITING_PUSHES) {
        throw new DomainError('unavailable', 'Too many pushes are waiting');
      }
      waitingPushes.push({...push, resolve, reject});
      if (!isStoring) {
        storeWaitingPushes();
      }
    });
  };
}
