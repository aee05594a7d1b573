import {randomUUID} from 'node:crypto';
import {planNewEpoch} from '@tillwell/core';
import {selectHost, updateHost, withHostLock} from '../repositories/host.js';

export function createHostService({database}) {
  return {
    getEpoch: async () => (await selectHost(database).first()).epoch,

    /** Makes every device pull from the start and push the history that the server lacks. */
    startNewEpoch: () =>
      withHostLock(database, async (transaction, host) => {
        const epoch = randomUUID();
        await updateHost(transaction, planNewEpoch({host, epoch}));
        return epoch;
      }),

    completeUpload: deviceId =>
      withHostLock(database, async (transaction, host) => {
        if (host.uploaderId === deviceId) {
          await updateHost(transaction, {uploaderId: null});
        }
      }),
  };
}
