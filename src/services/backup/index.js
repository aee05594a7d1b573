import {createTaskQueue, DomainError, getLocalDate} from '@tillwell/core';
import {getDevice, getStore} from 'database/repositories/device';
import {prepareOutgoingFile, sendFile} from '../outgoingFiles';
import {createBackupFiles, formatFileTime} from './backupFiles';
import {BACKUP_MIME_TYPE} from './format';
import {readBackup} from './readBackup';
import {replaceShopData} from './replaceShopData';
import {writeBackup} from './writeBackup';

const LAST_COPY_PREFERENCE = 'lastBackupCopy';
/** The part of a restore's progress that its safety backup takes. */
const SAFETY_BACKUP_SHARE = 0.3;

export function createBackupService(context, services) {
  const {database, platform, preferences, changes, authorize} = context;
  const backupFiles = createBackupFiles(context);
  // A backup that ran during a restore would mix two states of the shop.
  const enqueue = createTaskQueue();

  function getMoment() {
    const createdAt = platform.clock.getTime();
    return {createdAt, utcOffset: platform.clock.getUtcOffset(createdAt)};
  }

  function addBackup({reason, ...options}) {
    const moment = getMoment();
    return backupFiles.addBackup({reason, moment}, path =>
      writeBackup(context, {...options, path, moment}),
    );
  }

  async function finishBackup(reason, path) {
    await backupFiles.pruneBackups(reason, path);
    changes.emit({origin: 'device'});
  }

  /** `reason` is 'daily', 'manual' or 'safety'. Returns the file's path. */
  async function createBackup(request) {
    const path = await addBackup(request);
    await finishBackup(request.reason, path);
    return path;
  }

  /** A device without a shop has no user who could be asked. Returns the store or null. */
  async function authorizeRestore(actorId) {
    const store = await getStore(database);
    if (store) {
      await authorize(actorId, 'transferData');
    }
    if ((await getDevice(database)).mode === 'client') {
      throw new DomainError('restoreOnClient', 'A client cannot restore');
    }
    return store;
  }

  async function restoreBackup({actorId, path, onProgress = () => {}}) {
    const store = await authorizeRestore(actorId);
    const safetyShare = store ? SAFETY_BACKUP_SHARE : 0;
    const safetyPath =
      store &&
      (await addBackup({
        reason: 'safety',
        onProgress: progress => onProgress(progress * safetyShare),
      }));
    try {
      await database.write(transaction =>
        replaceShopData(context, transaction, {
          path,
          onProgress: progress =>
            onProgress(safetyShare + progress * (1 - safetyShare)),
        }),
      );
    } catch (error) {
      // Nothing changed, and failed attempts must not push older safety backups out.
      if (safetyPath) {
        await platform.files.deleteFile(safetyPath);
      }
      throw error;
    }
    // The restore has committed, so it must not be reported as failed from here on.
    // Pruning waits until now, since `path` may be the oldest safety backup.
    await Promise.allSettled([
      services.sync.handleRestore(),
      finishBackup('safety', safetyPath),
    ]);
  }

  return {
    /** Runs the async `task` while no backup, restore or other such task runs. */
    runExclusively: enqueue,

    createBackup: request => enqueue(() => createBackup(request)),

    /** Does nothing before the first run, or when today has its backup. The async `waitBeforePage` pauses it. */
    ensureDailyBackup: ({waitBeforePage} = {}) =>
      enqueue(async () => {
        const today = getLocalDate(getMoment());
        const isDone = (await backupFiles.listBackups()).some(
          ({reason, date}) => reason === 'daily' && date === today,
        );
        if (!isDone && (await getDevice(database)).locationId) {
          await createBackup({reason: 'daily', waitBeforePage});
        }
      }),

    async backUpNow({actorId, onProgress}) {
      await authorize(actorId, 'transferData');
      return enqueue(() => createBackup({reason: 'manual', onProgress}));
    },

    /** `lastCopy` is the moment at which a backup last left this device, or null. */
    async getBackupStatus({actorId}) {
      await authorize(actorId, 'transferData');
      return {
        backups: await backupFiles.listBackups(),
        lastCopy: await preferences.getPreference(LAST_COPY_PREFERENCE),
      };
    },

    /** Saves or shares `backup`, or else the shop as it is now. Resolves with false when the user cancels. */
    async sendBackup({actorId, backup, destination, onProgress}) {
      await authorize(actorId, 'transferData');
      const moment = getMoment();
      const fileTime = formatFileTime(
        backup ? {createdAt: backup.localTime, utcOffset: 0} : moment,
      );
      const file = await prepareOutgoingFile(platform.files, {
        name: `tillwell-backup_${fileTime}.json`,
        mimeType: BACKUP_MIME_TYPE,
      });
      await enqueue(() =>
        backup
          ? platform.files.copyFile(backup.path, file.path)
          : writeBackup(context, {path: file.path, moment, onProgress}),
      );
      const isSent = await sendFile(platform, file, destination);
      if (isSent) {
        await preferences.setPreference(LAST_COPY_PREFERENCE, moment);
      }
      return isSent;
    },

    /** Checks the whole file and returns what the confirmation shows. Without `path` the user picks one, or cancels for null. */
    async inspectBackup({actorId, path: givenPath, onProgress}) {
      const store = await authorizeRestore(actorId);
      const path = givenPath ?? (await platform.documents.pickFile())?.path;
      if (!path) {
        return null;
      }
      const {createdAt, utcOffset, storeId, storeName, counts} =
        await readBackup(platform.files, {path, onProgress});
      const isOtherStore = store !== null && store.id !== storeId;
      return {path, createdAt, utcOffset, storeName, counts, isOtherStore};
    },

    /** Replaces all data or none, after a safety backup. */
    restoreBackup: request => enqueue(() => restoreBackup(request)),
  };
}
