import {NO_LOCKOUT} from '@tillwell/core';

export async function getPinLockout(executor, userId) {
  const lockout = await executor.queryOne(
    'SELECT failedTries, lockedUntil FROM pinLockouts WHERE userId = ?',
    [userId],
  );
  return lockout ?? NO_LOCKOUT;
}

export function savePinLockout(executor, userId, {failedTries, lockedUntil}) {
  return executor.query(
    'INSERT OR REPLACE INTO pinLockouts (userId, failedTries, lockedUntil) VALUES (?, ?, ?)',
    [userId, failedTries, lockedUntil],
  );
}

export function listUsersWithLockouts(executor) {
  return executor.query(
    `SELECT id, name, role, lockedUntil FROM users
    LEFT JOIN pinLockouts ON userId = id
    WHERE archived = 0 AND deletedAt IS NULL ORDER BY id`,
  );
}
