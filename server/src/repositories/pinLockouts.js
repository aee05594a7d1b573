import {toColumnValues} from '../database/columns.js';

/** Returns the user's counters and locks their row, so parallel attempts are counted one by one. */
export async function lockPinLockout(transaction, userId) {
  const [lockout] = await transaction('pin_lockouts')
    .insert({user_id: userId})
    .onConflict('user_id')
    .merge(['user_id'])
    .returning(['failed_tries as failedTries', 'locked_until as lockedUntil']);
  return lockout;
}

export async function savePinLockout(transaction, userId, lockout) {
  await transaction('pin_lockouts')
    .where('user_id', userId)
    .update(toColumnValues(lockout));
}
