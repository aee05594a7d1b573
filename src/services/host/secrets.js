import {CREDENTIAL_BYTE_COUNT} from '@tillwell/core';
import {Buffer} from 'buffer';
import {HmacSHA256, SHA256} from 'crypto-es';

export function createSecret(random) {
  return Buffer.from(random.getBytes(CREDENTIAL_BYTE_COUNT)).toString('hex');
}

export function hashText(text) {
  return SHA256(text).toString();
}

export function createSigner(tokenSecret) {
  return text => HmacSHA256(text, tokenSecret).toString();
}
