import {createTaskQueue} from '@tillwell/core';
import {getClientState} from 'database/repositories/clientState';
import {unblockMutations} from 'database/repositories/syncQueue';
import {createDeviceManagement} from './devices';
import {createHostConnection} from './hostConnection';
import {createLogin} from './login';
import {createMembership} from './membership';
import {createSynchronizer} from './synchronize';

export function createSyncService(context, services) {
  const {database, preferences} = context;
  const connection = createHostConnection(context);
  const synchronizer = createSynchronizer(context, connection);
  const runExclusive = createTaskQueue();

  const {chooseFirstLocation, ...hostChanges} = createMembership(
    context,
    services,
    connection,
  );
  const serializeHostChange = ([name, changeHost]) => [
    name,
    request =>
      runExclusive(async () => {
        await changeHost(request);
        synchronizer.resetStatus();
      }),
  ];
  const synchronize = () => runExclusive(synchronizer.runRound);

  return {
    ...Object.fromEntries(Object.entries(hostChanges).map(serializeHostChange)),
    ...createLogin(context, services, {connection, synchronizer}),
    ...createDeviceManagement(context, services, connection),
    chooseFirstLocation,
    synchronize,
    refreshQueuedCount: synchronizer.refreshQueuedCount,
    subscribeToStatus: synchronizer.statusChanges.subscribe,
    /** The listener receives the `userId` that has no valid token any more, or null for every user. */
    subscribeToSessionExpiry: connection.sessionExpiries.subscribe,

    /** Also tries the blocked mutations again. */
    async synchronizeNow() {
      await database.write(unblockMutations);
      await synchronize();
    },

    async getConnectionDetails() {
      const state = await getClientState(database);
      return {
        address: state?.address ?? (await services.host.getAddress()),
        isFirstPullComplete: Boolean(state?.isFirstPullComplete),
        lastSyncedAt: await preferences.getPreference('lastSyncedAt'),
        hasListenerFailed: services.host.hasListenerFailed(),
      };
    },

    canSendMail: async () =>
      Boolean((await getClientState(database))?.canSendMail),

    async sendMail({actorId, ...body}) {
      await connection.callAsUser(actorId, 'sendMail', {body});
    },

    /** A restore may have changed the mode. */
    handleRestore: () => services.host.refreshListener(),
  };
}
