import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keyValueStorage} from './keyValueStorage';

const getService = key => `com.tillwell.app.${key}`;

/** iOS keeps the keychain after an uninstall, so a secret counts only with this install's marker. */
const getMarkerKey = key => `keychain/${key}`;

export const keychain = {
  async getItem(key) {
    const credentials =
      (await keyValueStorage.getItem(getMarkerKey(key))) &&
      (await getGenericPassword({service: getService(key)}));
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
    await keyValueStorage.setItem(getMarkerKey(key), 'stored');
  },

  async removeItem(key) {
    await resetGenericPassword({service: getService(key)});
    await keyValueStorage.removeItem(getMarkerKey(key));
  },
};
