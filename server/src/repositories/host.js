import {toColumnValues, toSelection} from '../database/columns.js';

const HOST_SELECTION = toSelection([
  'storeId',
  'epoch',
  'uploaderId',
  'lastRegisterNumber',
  'joinSecretHash',
  'joinExpiresAt',
  'joinFailureCount',
]);

export function selectHost(executor) {
  return executor('host').select(HOST_SELECTION);
}

/**
 * Runs `task(transaction, host)` while it holds the lock on the host row, which
 * orders the writes of all server processes. Under READ COMMITTED the task sees
 * everything that the previous holder wrote.
 */
export function withHostLock(database, task) {
  return database.transaction(
    async transaction =>
      task(transaction, await selectHost(transaction).forUpdate().first()),
    {isolationLevel: 'read committed'},
  );
}

export async function updateHost(transaction, changes) {
  if (Object.keys(changes).length > 0) {
    await transaction('host').update(toColumnValues(changes));
  }
}
