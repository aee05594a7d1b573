import {MINUTE_MS} from '@tillwell/core';
import {
  getClientState,
  updateClientState,
} from 'database/repositories/clientState';
import {
  countBlockedMutations,
  countQueuedMutations,
  unblockMutations,
} from 'database/repositories/syncQueue';
import {createEmitter} from '../createEmitter';
import {createPull} from './pull';
import {createPush} from './push';

/** `connection` is 'connecting', 'online', 'offline', 'revoked' or 'failed'. */
export const INITIAL_SYNC_STATUS = {
  connection: 'connecting',
  queuedCount: 0,
  // The part of `queuedCount` that waits for a sign-in or an approval.
  blockedCount: 0,
  // `{direction: 'up' | 'down', doneCount, totalCount}` during a long transfer.
  progress: null,
  // The history that a host with a new epoch lacks, and only a manager may send.
  unsentHistoryCount: 0,
};

const CONNECTIONS_BY_ERROR_CODE = {
  hostUnreachable: 'offline',
  hostTimeout: 'offline',
  unavailable: 'offline',
  deviceRevoked: 'revoked',
};

/** One round of a client's sync, with the status that it leaves. */
export function createSynchronizer(context, connection) {
  const {database, platform, preferences} = context;
  const pullMutations = createPull(context, connection);
  const {pushQueue, pushHistory} = createPush(context, connection);
  const statusChanges = createEmitter();
  let status = INITIAL_SYNC_STATUS;

  function updateStatus(changes) {
    if (Object.keys(changes).some(key => changes[key] !== status[key])) {
      status = {...status, ...changes};
      statusChanges.emit(status);
    }
  }
  const reportUpload = progress =>
    updateStatus({progress: {direction: 'up', ...progress}});
  const reportDownload = progress =>
    updateStatus({progress: {direction: 'down', ...progress}});

  async function refreshQueuedCount() {
    updateStatus({
      queuedCount: await countQueuedMutations(database),
      blockedCount: await countBlockedMutations(database),
    });
  }

  /** The queue goes up with the history, since it may hold the only version of the owner. */
  async function uploadShop() {
    await pushHistory({isUpload: true}, reportUpload);
    await pushQueue(reportUpload);
    await connection.callAsDevice('completeUpload');
    await database.write(transaction =>
      updateClientState(transaction, {isUploadRequired: false}),
    );
    // The host knows the users only now, so only now can it issue a token.
    connection.sessionExpiries.emit({userId: null});
  }

  async function exchangeMutations({isUploadRequired}) {
    if (isUploadRequired) {
      await uploadShop();
    }
    await pushQueue(reportUpload);
    await pullMutations(reportDownload);
    // Only a complete pull tells what the host lacks.
    const {sentCount, unsentCount} = await pushHistory({}, reportUpload);
    updateStatus({unsentHistoryCount: unsentCount});
    if (sentCount > 0) {
      await database.write(unblockMutations);
      await pushQueue(reportUpload);
      await pullMutations(reportDownload);
    }
  }

  async function saveSyncTime() {
    const now = platform.clock.getTime();
    const lastSyncedAt = await preferences.getPreference('lastSyncedAt', 0);
    if (Math.abs(now - lastSyncedAt) >= MINUTE_MS) {
      await preferences.setPreference('lastSyncedAt', now, {isSilent: true});
    }
  }

  return {
    statusChanges,
    refreshQueuedCount,
    getStatus: () => status,
    resetStatus: () => updateStatus(INITIAL_SYNC_STATUS),

    /** Returns the status, or null unless the device is a client. A failure becomes the status. */
    async runRound() {
      try {
        const state = await getClientState(database);
        if (!state) {
          return null;
        }
        await exchangeMutations(state).finally(refreshQueuedCount);
        await saveSyncTime();
        updateStatus({connection: 'online', progress: null});
        return status;
      } catch (error) {
        updateStatus({
          connection: CONNECTIONS_BY_ERROR_CODE[error.code] ?? 'failed',
          progress: null,
        });
        return {...status, error};
      }
    },
  };
}
