import {DomainError, parseHostAddress} from '@tillwell/core';
import {getDevice, updateDevice} from 'database/repositories/device';
import {getHost, updateHost} from 'database/repositories/hostState';
import {requireHostAddress} from 'http/address';
import {createConnectionHandler} from './connections';
import {createDeviceHandlers} from './deviceHandlers';
import {createListener} from './listener';
import {createMailHandler} from './mailHandler';
import {createRouter} from './router';
import {createSecret} from './secrets';
import {createSyncHandlers} from './syncHandlers';

/** Server mode: this tablet answers the same API as the Express server. */
export function createHostService(context, services) {
  const {database, platform, preferences, createId, authorize} = context;
  const handlers = {
    getHealth: () => ({status: 'ok'}),
    sendMail: createMailHandler(context, services),
    ...createDeviceHandlers(context, services),
    ...createSyncHandlers(context, services),
  };
  const listener = createListener(
    context,
    createConnectionHandler(createRouter(context, handlers)),
  );

  /** A restore can make a device the host too, so this precedes every start of the listener. */
  async function createMissingSecrets(transaction) {
    const {epoch, tokenSecret} = await getHost(transaction);
    await updateHost(transaction, {
      epoch: epoch ?? createId(),
      tokenSecret: tokenSecret ?? createSecret(platform.random),
    });
  }

  async function refreshListener(options) {
    if ((await getDevice(database)).mode === 'server') {
      await database.write(createMissingSecrets);
    }
    await listener.refreshListener(options);
  }

  async function changeMode(actorId, mode) {
    await authorize(actorId, 'manageDevices');
    await database.write(async transaction => {
      if ((await getDevice(transaction)).mode === 'client') {
        throw new DomainError('stillJoined', 'A client must leave its host');
      }
      await updateDevice(transaction, {mode});
    });
    await refreshListener();
  }

  /** Returns the address that other devices use, or null off any network. */
  async function getAddress() {
    const typedAddress = await preferences.getPreference('hostAddress');
    const localAddress = await platform.network.getLocalAddress();
    const port = await listener.getPort();
    return typedAddress ?? (localAddress && `http://${localAddress}:${port}`);
  }

  return {
    handlers,
    getAddress,
    refreshListener,
    hasListenerFailed: listener.hasFailed,
    stopListening: listener.stopListening,
    startServing: ({actorId}) => changeMode(actorId, 'server'),
    stopServing: ({actorId}) => changeMode(actorId, 'standalone'),

    /** Overrides the detected address, and listens on its port. An empty `address` detects it again. */
    async setAddress({actorId, address}) {
      await authorize(actorId, 'manageDevices');
      let url = null;
      if (address.trim()) {
        const {hostname, port} = parseHostAddress(address);
        const hostPort = port ?? (await listener.getPort());
        url = requireHostAddress(`${hostname}:${hostPort}`);
        await preferences.setPreference('hostPort', hostPort);
      }
      await preferences.setPreference('hostAddress', url);
      await refreshListener({shouldRestart: true});
    },
  };
}
