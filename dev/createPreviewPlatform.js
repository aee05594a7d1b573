import {clock} from 'platform/clock';
import {locale} from 'platform/locale';
import {createDatabaseStandIn} from './standIns/database';

function createKeyValueStandIn(prefix) {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewPlatform(deviceName) {
  return {
    clock,
    locale,
    database: createDatabaseStandIn(deviceName),
    keyValueStorage: createKeyValueStandIn(`${deviceName}/settings/`),
    keychain: createKeyValueStandIn(`${deviceName}/keychain/`),
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
  };
}
