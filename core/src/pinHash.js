/** About 0.3 s without a JIT. The lockout, not the hash, stops PIN guessing. */
export const PIN_HASH_ITERATIONS = 2000;
export const PIN_HASH_PATTERN =
  /^pbkdf2-sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$/;

/** `digest` is the hex PBKDF2-SHA256 of the PIN, salted with the UTF-8 text of `salt`. */
export function formatPinHash({iterations, salt, digest}) {
  return ['pbkdf2-sha256', iterations, salt, digest].join('$');
}

export function parsePinHash(pinHash) {
  const [, iterations, salt, digest] = pinHash.split('$');
  return {iterations: Number(iterations), salt, digest};
}
