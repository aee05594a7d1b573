import {DomainError} from '@tillwell/core';
import {
  getClientState,
  updateClientState,
} from 'database/repositories/clientState';
import {getDevice, updateDevice} from 'database/repositories/device';
import {requireHostAddress} from 'http/address';
import {requireRow} from '../records';
import {assertQueueEmpty, createJoin, deleteStore} from './joining';
import {detachFromHost} from './leaving';

/** The actions that change which host a device belongs to. None may overlap a round of sync. */
export function createMembership(context, services, connection) {
  const {database, platform, createId, authorize} = context;

  async function assertClient(executor, {hasLocation}) {
    const {mode, locationId} = await getDevice(executor);
    if (mode !== 'client' || Boolean(locationId) !== hasLocation) {
      throw new DomainError(
        'notFound',
        `The action does not apply in mode ${mode} at locationId ${locationId}`,
      );
    }
  }

  async function detach(actorId, mode) {
    await authorize(actorId, 'manageDevices');
    await database.write(async transaction => {
      await assertClient(transaction, {hasLocation: true});
      if (mode === 'standalone') {
        await assertQueueEmpty(transaction);
      }
      const now = platform.clock.getTime();
      await detachFromHost(transaction, {mode, now, createId});
    });
    await connection.tokens.clearTokens();
    await services.host.refreshListener();
  }

  return {
    joinShop: createJoin(context, services, connection),
    becomeHost: ({actorId}) => detach(actorId, 'server'),
    leaveShop: ({actorId}) => detach(actorId, 'standalone'),

    /** Returns a device whose first sync is incomplete to the first run. */
    async cancelFirstSync() {
      await database.write(async transaction => {
        await assertClient(transaction, {hasLocation: false});
        await deleteStore(transaction);
      });
      await connection.tokens.clearTokens();
    },

    chooseFirstLocation: ({locationId}) =>
      database.write(async transaction => {
        await assertClient(transaction, {hasLocation: false});
        await requireRow(transaction, 'locations', locationId);
        await updateDevice(transaction, {locationId});
      }),

    async changeAddress({actorId, address}) {
      await authorize(actorId, 'manageDevices');
      const url = requireHostAddress(address);
      await database.write(async transaction => {
        if (await getClientState(transaction)) {
          await updateClientState(transaction, {address: url});
          transaction.markChanged('device');
        }
      });
    },
  };
}
