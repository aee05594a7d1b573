/* PBKDF2-HMAC-SHA256 (RFC 8018) for a 32-byte key, on crypto-es's HMAC. The library's own PBKDF2 cannot pause. */
import {HMAC, SHA256Algo, Utf8, WordArray} from 'crypto-es';

/** `advance(count)` runs up to `count` iterations and returns whether any remain. `finish()` runs the rest and returns the key as hex. */
export function startKeyDerivation(password, {salt, iterations}) {
  const hmac = new HMAC(SHA256Algo, password);
  function computeHmac(message) {
    hmac.reset();
    return hmac.finalize(message);
  }

  let block = computeHmac(Utf8.parse(salt).concat(new WordArray([1])));
  const key = block.clone();
  let doneCount = 1;

  function advance(count) {
    const endCount = Math.min(doneCount + count, iterations);
    for (; doneCount < endCount; doneCount++) {
      block = computeHmac(block);
      for (let index = 0; index < key.words.length; index++) {
        // eslint-disable-next-line no-bitwise
        key.words[index] ^= block.words[index];
      }
    }
    return doneCount < iterations;
  }

  return {
    advance,
    finish() {
      advance(iterations);
      return key.toString();
    },
  };
}
