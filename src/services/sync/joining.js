import {
  DomainError,
  nameField,
  parseJoinCode,
  parseOrThrow,
} from '@tillwell/core';
import {clearShopData} from 'database/clearShopData';
import {
  adoptEpoch,
  deleteClientState,
  deleteStoreNotes,
  getClientState,
  insertClientState,
  updateClientState,
} from 'database/repositories/clientState';
import {getDevice, getStore, updateDevice} from 'database/repositories/device';
import {getLastRegisterNumber} from 'database/repositories/hostState';
import {countQueuedMutations} from 'database/repositories/syncQueue';
import {requireHostAddress} from 'http/address';
import {z} from 'zod';

export const joinFormSchema = z.object({
  code: z.string('required').trim().min(1, 'required'),
  name: nameField,
});

export async function assertQueueEmpty(executor) {
  const count = await countQueuedMutations(executor);
  if (count > 0) {
    throw new DomainError('queueNotEmpty', `${count} mutations are queued`, {
      count,
    });
  }
}

export async function deleteStore(transaction) {
  await assertQueueEmpty(transaction);
  await clearShopData(transaction);
  await deleteClientState(transaction);
  await deleteStoreNotes(transaction);
  await updateDevice(transaction, {
    mode: 'standalone',
    registerNumber: 1,
    locationId: null,
  });
}

/** A first sync that is still running may not have delivered the store's row yet. */
async function getOwnStoreId(executor) {
  const state = await getClientState(executor);
  return state?.storeId ?? (await getStore(executor))?.id ?? null;
}

async function storeJoinReply(transaction, {address, reply}) {
  const {storeId, epoch, registerNumber, isUploadRequired} = reply;
  const ownStoreId = await getOwnStoreId(transaction);
  if (ownStoreId !== null && ownStoreId !== storeId) {
    await deleteStore(transaction);
  }
  const state = await getClientState(transaction);
  if (!state) {
    await insertClientState(transaction, {address, storeId});
  }
  if (state?.epoch !== epoch) {
    await adoptEpoch(transaction, epoch);
  }
  await updateClientState(transaction, {address, isUploadRequired});
  await updateDevice(transaction, {mode: 'client', registerNumber});
}

/**
 * Returns `joinShop({actorId, code, name, shouldReplaceStore})`. A device that holds another
 * store is refused with `differentStore`; with `shouldReplaceStore` it is backed up and cleared.
 */
export function createJoin(context, services, connection) {
  const {database} = context;
  const {callApi, tokens, sessionExpiries} = connection;

  async function describeOwnStore() {
    const storeId = await getOwnStoreId(database);
    const {registerNumber} = await getDevice(database);
    const lastRegisterNumber = await getLastRegisterNumber(database);
    return storeId ? {storeId, registerNumber, lastRegisterNumber} : {};
  }

  return async function joinShop({actorId, shouldReplaceStore, ...values}) {
    const {deviceId, mode, locationId} = await getDevice(database);
    // A device without a location has no user to ask: it is new, or in its first sync.
    if (locationId) {
      await context.authorize(actorId, 'manageDevices');
    }
    if (mode === 'server') {
      throw new DomainError('stillServing', 'A host cannot join another');
    }
    const {code, name} = parseOrThrow(joinFormSchema, values);
    const {secret, address: codeAddress} = parseJoinCode(code);
    const address = requireHostAddress(codeAddress);
    if (shouldReplaceStore && locationId) {
      await assertQueueEmpty(database);
      await services.backup.createBackup({reason: 'safety'});
    }

    const credential = await tokens.prepareCredential(secret);
    const ownStore = shouldReplaceStore ? {} : await describeOwnStore();
    const reply = await callApi('joinDevice', {
      address,
      body: {secret, deviceId, credential, name, ...ownStore},
    });
    await tokens.activateCredential(credential);
    await database.write(transaction =>
      storeJoinReply(transaction, {address, reply}),
    );
    if (!reply.isUploadRequired) {
      sessionExpiries.emit({userId: null});
    }
  };
}
