import {
  authorizeRequest,
  createSessionToken,
  DomainError,
  getRemainingLockMs,
  isActiveRecord,
  MAX_PIN_FAILURES,
  NO_LOCKOUT,
  parseAuthorization,
  recordPinFailure,
} from '@tillwell/core';
import {createTextSigner, hashText, isPinCorrect} from '../cryptography.js';
import {selectRowSets} from '../database/rowSets.js';
import {selectDevices} from '../repositories/devices.js';
import {selectHost} from '../repositories/host.js';
import {lockPinLockout, savePinLockout} from '../repositories/pinLockouts.js';
import {selectRows} from '../repositories/rows.js';

function createLoginError(lockout, now) {
  const {failedTries, lockedUntil} = lockout;
  return lockedUntil
    ? new DomainError('pinLocked', 'The user is locked out', {
        lockedUntil,
        remainingMs: getRemainingLockMs(lockout, now),
      })
    : new DomainError('wrongPin', 'pin is wrong', {
        count: MAX_PIN_FAILURES - failedTries,
      });
}

export function createAuthService({database, clock, config}) {
  const signText = createTextSigner(config.tokenSecret);

  /** Returns the error instead of throwing it, since a failure must be committed. */
  async function recordAttempt(transaction, user, pin) {
    const lockout = await lockPinLockout(transaction, user.id);
    const now = clock.getTime();
    if (getRemainingLockMs(lockout, now) > 0) {
      return createLoginError(lockout, now);
    }
    const failure = (await isPinCorrect(pin, user.pinHash))
      ? null
      : recordPinFailure(lockout, now);
    await savePinLockout(transaction, user.id, failure ?? NO_LOCKOUT);
    return failure && createLoginError(failure, now);
  }

  return {
    /** Returns the caller as `{access, device, host}`. The role and the revocation are never cached. */
    async identifyCaller({endpoint, authorization}) {
      const token = parseAuthorization(authorization);
      const {hosts, devices, users} = await selectRowSets(database, {
        hosts: selectHost(database),
        devices: selectDevices(database).where('id', token.deviceId),
        users: selectRows(database, 'users').where('id', token.userId),
      });
      const [host] = hosts;
      const [device = null] = devices;
      const access = authorizeRequest({
        endpoint,
        host,
        token,
        device,
        user: users[0] ?? null,
        now: clock.getTime(),
        hashText,
        signText,
      });
      return {access, device, host};
    },

    async logIn({device, userId, pin}) {
      const [user] = await selectRows(database, 'users').where('id', userId);
      if (!isActiveRecord(user)) {
        throw new DomainError('notFound', `No active user has id ${userId}`);
      }
      const error = await database.transaction(transaction =>
        recordAttempt(transaction, user, pin),
      );
      if (error) {
        throw error;
      }
      const now = clock.getTime();
      return {
        token: createSessionToken({device, userId, now, signText}),
        user: {id: user.id, name: user.name, role: user.role},
      };
    },
  };
}
