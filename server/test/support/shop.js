/* Arranges devices and users on a host through its API. */
import {randomBytes} from 'node:crypto';
import {
  CREDENTIAL_BYTE_COUNT,
  formatDeviceToken,
  parseJoinCode,
} from '@tillwell/core';
import {createApiClient, getSuccessBody, storeMutations} from './apiClient.js';
import {createId, createMutationFactory, hashPin} from './mutations.js';

export const PIN = '7254';

export function createJoinRequest(fields) {
  return {
    deviceId: createId(),
    credential: randomBytes(CREDENTIAL_BYTE_COUNT).toString('hex'),
    name: 'Test register',
    ...fields,
  };
}

/** Returns a register: `{deviceId, registerNumber, client, factory}`, with the device's token. */
export async function joinDevice(anonymousClient, {userId, ...fields}) {
  const request = createJoinRequest(fields);
  const {registerNumber} = getSuccessBody(
    await anonymousClient.post('/devices', request),
  );
  const {deviceId} = request;
  return {
    deviceId,
    registerNumber,
    client: anonymousClient.withToken(formatDeviceToken(request)),
    factory: createMutationFactory({deviceId, userId, registerNumber}),
  };
}

/** Returns `register` with the session token of `userId`. */
export async function logIn(register, {userId, pin = PIN}) {
  const {token} = getSuccessBody(
    await register.client.post('/auth/login', {userId, pin}),
  );
  return {
    ...register,
    userId,
    client: register.client.withToken(token),
    factory: createMutationFactory({...register, userId}),
  };
}

/** Adds shortcuts to `owner`, a register at which the owner is logged in. */
export function createShop(anonymousClient, owner) {
  const createSecret = async () =>
    getSuccessBody(await owner.client.post('/join-codes')).secret;

  async function addUser(role) {
    const mutation = owner.factory.createUserEdit({
      name: `Test ${role}`,
      role,
      pinHash: hashPin(PIN),
    });
    await storeMutations(owner.client, [mutation]);
    return mutation.rows.users[0];
  }

  /** With a `role`, a new user of that role is logged in at the new register. */
  async function addRegister(role) {
    const register = await joinDevice(anonymousClient, {
      secret: await createSecret(),
      userId: owner.userId,
    });
    if (!role) {
      return register;
    }
    const user = await addUser(role);
    return {...(await logIn(register, {userId: user.id})), user};
  }

  return {anonymousClient, owner, createSecret, addUser, addRegister};
}

/** Joins an empty Express server as its first device. The upload stays incomplete. */
export async function startUpload(host, clientOptions) {
  const anonymousClient = createApiClient(host.url, clientOptions);
  const storeId = createId();
  const userId = createId();
  const register = await joinDevice(anonymousClient, {
    secret: parseJoinCode(await host.createJoinCode()).secret,
    storeId,
    userId,
  });
  const {createMutation, createRecord} = register.factory;
  const setup = createMutation('setup', {
    stores: [
      createRecord({id: storeId, name: 'Shop', currency: 'EUR', taxRate: 19}),
    ],
    users: [
      createRecord({
        id: userId,
        name: 'Owner',
        role: 'owner',
        pinHash: hashPin(PIN),
      }),
    ],
  });
  await storeMutations(register.client, [setup], {isRecovery: true});
  return {anonymousClient, register, userId};
}

/** Uploads a store with one owner to an empty Express server, and returns the shop. */
export async function uploadShop(host, clientOptions) {
  const {anonymousClient, register, userId} = await startUpload(
    host,
    clientOptions,
  );
  getSuccessBody(await register.client.post('/sync/upload-completion'));
  return createShop(anonymousClient, await logIn(register, {userId}));
}
