import {randomBytes} from 'node:crypto';
import {createFakeClock} from './fakes/clock';
import {createFakeDatabase} from './fakes/database';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';

export function createTestPlatform(overrides) {
  return {
    clock: createFakeClock(),
    database: overrides?.database ?? createFakeDatabase(),
    keyValueStorage: createFakeKeyValueStorage(),
    keychain: createFakeKeyValueStorage(),
    locale: {getLanguage: () => 'en'},
    random: {getBytes: randomBytes},
    ...overrides,
  };
}
