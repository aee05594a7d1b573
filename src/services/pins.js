import {formatPinHash, parsePinHash, PIN_HASH_ITERATIONS} from '@tillwell/core';
import {Buffer} from 'buffer';
import {startKeyDerivation} from './pbkdf2';
import {yieldToEventLoop} from './yieldToEventLoop';

const SALT_BYTE_COUNT = 16;
/** A key press waits for at most one slice, which is about one frame on a tablet. */
const ITERATIONS_PER_SLICE = 50;

export function hashPin(pin, random) {
  const parameters = {
    iterations: PIN_HASH_ITERATIONS,
    salt: Buffer.from(random.getBytes(SALT_BYTE_COUNT)).toString('hex'),
  };
  const digest = startKeyDerivation(pin, parameters).finish();
  return formatPinHash({...parameters, digest});
}

function startCheck(pin, pinHash) {
  const {digest, ...parameters} = parsePinHash(pinHash);
  return {pin, pinHash, digest, ...startKeyDerivation(pin, parameters)};
}

export function createPinChecker() {
  let preparedCheck = null;
  return {
    /** Hashes `pin` in the background, until the next call of either method. It reveals no result. */
    async prepareCheck(pin, pinHash) {
      const check = startCheck(pin, pinHash);
      preparedCheck = check;
      do {
        await yieldToEventLoop();
      } while (preparedCheck === check && check.advance(ITERATIONS_PER_SLICE));
    },

    isPinCorrect(pin, pinHash) {
      const isPrepared =
        preparedCheck?.pin === pin && preparedCheck.pinHash === pinHash;
      const check = isPrepared ? preparedCheck : startCheck(pin, pinHash);
      preparedCheck = null;
      return check.finish() === check.digest;
    },
  };
}
