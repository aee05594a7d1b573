/*
 * PBKDF2-HMAC-SHA256 (RFC 8018) for a 32-byte key, on crypto-es's SHA-256. The library's own
 * PBKDF2 cannot pause, and takes twice as long, as it hashes both HMAC pads anew in every iteration.
 */
import {SHA256, SHA256Algo, Utf8, WordArray} from 'crypto-es';

const BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36363636;
const OUTER_PAD = 0x5c5c5c5c;

/* eslint-disable no-bitwise */

function createHmac(password) {
  const bytes = Utf8.parse(password);
  const {words} = bytes.sigBytes > BLOCK_BYTE_COUNT ? SHA256(bytes) : bytes;
  const [inner, outer] = [INNER_PAD, OUTER_PAD].map(pad =>
    new SHA256Algo().update(
      new WordArray(
        Array.from(
          {length: BLOCK_BYTE_COUNT / 4},
          (_, index) => (words[index] ?? 0) ^ pad,
        ),
      ),
    ),
  );
  return message => outer.clone().finalize(inner.clone().finalize(message));
}

/** `advance(count)` runs up to `count` iterations and returns whether any remain. `finish()` runs the rest and returns the key as hex. */
export function startKeyDerivation(password, {salt, iterations}) {
  const computeHmac = createHmac(password);
  let block = computeHmac(Utf8.parse(salt).concat(new WordArray([1])));
  const key = block.clone();
  let doneCount = 1;

  function advance(count) {
    const endCount = Math.min(doneCount + count, iterations);
    for (; doneCount < endCount; doneCount++) {
      block = computeHmac(block);
      for (let index = 0; index < key.words.length; index++) {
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
