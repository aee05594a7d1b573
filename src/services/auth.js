import {
  DomainError,
  getRemainingLockMs,
  isActiveRecord,
  MAX_PIN_FAILURES,
  NO_LOCKOUT,
  recordPinFailure,
} from '@tillwell/core';
import {
  getPinLockout,
  listUsersWithLockouts,
  savePinLockout,
} from 'database/repositories/pinLockouts';
import {findRowById} from 'database/rows';
import {createPinChecker} from './pins';

export function createAuthService({database, platform}) {
  const {prepareCheck, isPinCorrect} = createPinChecker();

  /** Returns the lockout that refuses this attempt, or null for a correct PIN. */
  async function recordAttempt(transaction, user, pin) {
    const now = platform.clock.getTime();
    const lockout = await getPinLockout(transaction, user.id);
    if (getRemainingLockMs(lockout, now) > 0) {
      return lockout;
    }
    const failure = isPinCorrect(pin, user.pinHash)
      ? null
      : recordPinFailure(lockout, now);
    await savePinLockout(transaction, user.id, failure ?? NO_LOCKOUT);
    return failure;
  }

  return {
    listLoginUsers: () => listUsersWithLockouts(database),

    /** Starts the slow part of `verifyPin` for a PIN that is not yet confirmed. It counts as no attempt. */
    async prepareVerification({userId, pin}) {
      const user = await findRowById(database, 'users', userId);
      await prepareCheck(pin, user.pinHash);
    },

    /** Checks a PIN against this device's data and counters. */
    async verifyPin({userId, pin}) {
      const user = await findRowById(database, 'users', userId);
      if (!isActiveRecord(user)) {
        throw new DomainError('notFound', `No active user has id ${userId}`);
      }
      const failure = await database.write(transaction =>
        recordAttempt(transaction, user, pin),
      );
      if (failure?.lockedUntil) {
        throw new DomainError('pinLocked', `User ${userId} is locked out`, {
          lockedUntil: failure.lockedUntil,
        });
      }
      if (failure) {
        throw new DomainError('wrongPin', `Wrong PIN for user ${userId}`, {
          count: MAX_PIN_FAILURES - failure.failedTries,
        });
      }
      return {id: user.id, name: user.name, role: user.role};
    },
  };
}
