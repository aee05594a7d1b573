import {setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';
import {keyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('test/fakes/keyValueStorage')
    .createFakeKeyValueStorage,
}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      entries.set(service, {username, password}),
    ),
  };
});

beforeEach(() => keychain.setItem('token', 'secret'));

test('each key has its own entry', async () => {
  await keychain.setItem('other', 'value');

  expect(await keychain.getItem('token')).toBe('secret');
});

test('a removed key reads as null', async () => {
  await keychain.removeItem('token');

  expect(await keychain.getItem('token')).toBeNull();
});

test('an entry stays on this device', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
});

test('an entry of an earlier install reads as null', async () => {
  keyValueStorage.items.clear();

  expect(await keychain.getItem('token')).toBeNull();
});

test('a write that resolves with false rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setItem('token', 'new')).rejects.toThrow('"token"');
});
