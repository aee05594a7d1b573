import fs from 'node:fs';
import {createFakeDatabase} from '../fakes/database';

/**
 * Opens a file that a killed process may have left. The WebAssembly driver locks
 * with a directory, which outlives the process, and never replays a rollback
 * journal, so this uses the write-ahead log, which it does recover.
 */
export function openRecoverableDatabase(filePath) {
  fs.rmSync(`${filePath}.lock`, {recursive: true, force: true});
  const database = createFakeDatabase(filePath);
  database.selectAll('PRAGMA locking_mode = EXCLUSIVE');
  database.selectAll('PRAGMA journal_mode = WAL');
  return database;
}
