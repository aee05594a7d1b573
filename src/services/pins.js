import {formatPinHash, parsePinHash, PIN_HASH_ITERATIONS} from '@tillwell/core';
import {Buffer} from 'buffer';
import {PBKDF2, SHA256Algo} from 'crypto-es';

const SALT_BYTE_COUNT = 16;
const DIGEST_WORD_COUNT = 8;

function deriveDigest(pin, {salt, iterations}) {
  return PBKDF2(pin, salt, {
    iterations,
    keySize: DIGEST_WORD_COUNT,
    hasher: SHA256Algo,
  }).toString();
}

export function hashPin(pin, random) {
  const parameters = {
    iterations: PIN_HASH_ITERATIONS,
    salt: Buffer.from(random.getBytes(SALT_BYTE_COUNT)).toString('hex'),
  };
  return formatPinHash({...parameters, digest: deriveDigest(pin, parameters)});
}

export function isPinCorrect(pin, pinHash) {
  const {digest, ...parameters} = parsePinHash(pinHash);
  return deriveDigest(pin, parameters) === digest;
}
