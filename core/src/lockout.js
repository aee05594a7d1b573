export const MAX_PIN_FAILURES = 5;
export const LOCKOUT_MS = 60 * 1000;
export const NO_LOCKOUT = {failedTries: 0, lockedUntil: null};

/** A lock longer than LOCKOUT_MS comes from a wrong clock and counts as expired. */
export function getRemainingLockMs({lockedUntil}, now) {
  const remainingMs = (lockedUntil ?? now) - now;
  return remainingMs > 0 && remainingMs <= LOCKOUT_MS ? remainingMs : 0;
}

/** Returns the lockout state after one more wrong PIN. */
export function recordPinFailure({failedTries}, now) {
  return failedTries + 1 >= MAX_PIN_FAILURES
    ? {failedTries: 0, lockedUntil: now + LOCKOUT_MS}
    : {failedTries: failedTries + 1, lockedUntil: null};
}
