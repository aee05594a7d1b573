import {createHash, createHmac, pbkdf2, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {parsePinHash} from '@tillwell/core';

export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function createTextSigner(secret) {
  return text => createHmac('sha256', secret).update(text).digest('hex');
}

export async function isPinCorrect(pin, pinHash) {
  const {iterations, salt, digest} = parsePinHash(pinHash);
  const expected = Buffer.from(digest, 'hex');
  const actual = await promisify(pbkdf2)(
    pin,
    salt,
    iterations,
    expected.length,
    'sha256',
  );
  return timingSafeEqual(actual, expected);
}
