import {getLocalTime} from '@tillwell/core';

/** Each reason is pruned by itself, so no other backup pushes a daily one out. */
const KEPT_COUNTS = {daily: 7, manual: 3, safety: 3};

/** `<reason>_<local date>_<local time>_<id>.json`; ids sort by UTC time. */
const FILE_NAME_PATTERN =
  /^(daily|manual|safety)_([\d-]{10})_(\d\d)(\d\d)(\d\d)_(\w+)\.json$/;

function parseFileEntry({name, path, size}) {
  const [, reason, date, hours, minutes, seconds, id] =
    FILE_NAME_PATTERN.exec(name) ?? [];
  const localTime = Date.parse(`${date}T${hours}:${minutes}:${seconds}Z`);
  return id ? [{id, reason, date, localTime, path, size}] : [];
}

/** Formats `moment` as `2026-03-10_120000`, in its local time. */
export function formatFileTime(moment) {
  const text = new Date(getLocalTime(moment)).toISOString();
  return `${text.slice(0, 10)}_${text.slice(11, 19).replace(/:/g, '')}`;
}

/** The backups on this device. The directory is their only record, so a restore does not change the list. */
export function createBackupFiles({platform, createId}) {
  const getDirectory = () => `${platform.files.documentDirectory}/backups`;

  /** Newest first. */
  async function listBackups() {
    await platform.files.makeDirectory(getDirectory());
    return (await platform.files.listDirectory(getDirectory()))
      .flatMap(parseFileEntry)
      .sort((left, right) => (left.id < right.id ? 1 : -1));
  }

  return {
    listBackups,

    /** `write(path)` fills a temporary file, which gets its name only when complete. Returns the final path. */
    async addBackup({reason, moment}, write) {
      if (!KEPT_COUNTS[reason]) {
        throw new Error(`Unknown backup reason "${reason}"`);
      }
      const {files} = platform;
      const partialPath = `${getDirectory()}/partial`;
      const name = [reason, formatFileTime(moment), createId()].join('_');
      const path = `${getDirectory()}/${name}.json`;
      await files.makeDirectory(getDirectory());
      try {
        await write(partialPath);
        await files.moveFile(partialPath, path);
      } finally {
        await files.deleteFile(partialPath);
      }
      return path;
    },

    /** Deletes the oldest backups of `reason`. `newPath` stays even if a wrong clock dated it early. */
    async pruneBackups(reason, newPath) {
      const olderBackups = (await listBackups()).filter(
        backup => backup.reason === reason && backup.path !== newPath,
      );
      for (const {path} of olderBackups.slice(KEPT_COUNTS[reason] - 1)) {
        await platform.files.deleteFile(path);
      }
    },
  };
}
