import {createTaskQueue, formatDeviceToken} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {createSecret} from '../host/secrets';

const KEYCHAIN_KEY = 'syncTokens';
const NO_TOKENS = {credential: null, pendingJoin: null, sessionTokens: {}};

/** The device's credential and each user's last session token, in the keychain. */
export function createTokenStore({platform, database}) {
  const runExclusive = createTaskQueue();
  let tokens = null;

  async function loadTokens() {
    tokens ??=
      JSON.parse(await platform.keychain.getItem(KEYCHAIN_KEY)) ?? NO_TOKENS;
    return tokens;
  }
  const readTokens = () => runExclusive(loadTokens);

  function updateTokens(getChanges) {
    return runExclusive(async () => {
      const next = {...(await loadTokens()), ...getChanges(tokens)};
      await platform.keychain.setItem(KEYCHAIN_KEY, JSON.stringify(next));
      tokens = next;
      return next;
    });
  }

  return {
    async getDeviceToken() {
      const {deviceId} = await getDevice(database);
      const {credential} = await readTokens();
      return formatDeviceToken({deviceId, credential});
    },

    /** Returns an object from user id to token. */
    getSessionTokens: async () => (await readTokens()).sessionTokens,

    saveSessionToken: (userId, token) =>
      updateTokens(({sessionTokens}) => ({
        sessionTokens: {...sessionTokens, [userId]: token},
      })),

    /** Keeps a newer token that a login has stored meanwhile. */
    discardSessionToken: token =>
      updateTokens(({sessionTokens}) => ({
        sessionTokens: Object.fromEntries(
          Object.entries(sessionTokens).filter(([, other]) => other !== token),
        ),
      })),

    /** One credential per join code, so that a retry after a lost reply is the same request. */
    async prepareCredential(joinSecret) {
      const {pendingJoin} = await updateTokens(current =>
        current.pendingJoin?.joinSecret === joinSecret
          ? {}
          : {
              pendingJoin: {
                joinSecret,
                credential: createSecret(platform.random),
              },
            },
      );
      return pendingJoin.credential;
    },

    activateCredential: credential =>
      updateTokens(() => ({credential, sessionTokens: {}})),

    clearTokens: () => updateTokens(() => NO_TOKENS),
  };
}
