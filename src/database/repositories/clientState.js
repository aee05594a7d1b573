import {indexById, RECORD_TABLES} from '@tillwell/core';
import {findMutationHeaders, groupEntriesByTable} from '../applyMutations';
import {refreshCaches} from '../caches';
import {updateSingleRow} from '../singleRow';
import {queryByValues} from '../sql';
import {storeHostRecords} from '../writeRecords';

/** Returns null unless the device is a client. */
export function getClientState(executor) {
  return executor.queryOne('SELECT * FROM clientState');
}

export function insertClientState(transaction, {address, storeId}) {
  return transaction.query(
    'INSERT OR REPLACE INTO clientState (id, address, storeId) VALUES (1, ?, ?)',
    [address, storeId],
  );
}

export function updateClientState(transaction, changes) {
  return updateSingleRow(transaction, 'clientState', changes);
}

/** Forgets what the host was known to hold, so that the next pull starts over. */
export async function adoptEpoch(transaction, epoch) {
  await transaction.query(
    'UPDATE mutations SET syncedAt = NULL WHERE syncedAt IS NOT NULL',
  );
  await transaction.query('UPDATE syncQueue SET blockCode = NULL');
  await updateClientState(transaction, {epoch, cursor: 0});
}

/** Moves the cursor over a range of this device's own mutations, if it stands at its start. */
export function skipOwnMutations(transaction, {epoch, since, cursor}) {
  return transaction.query(
    'UPDATE clientState SET cursor = ? WHERE epoch = ? AND cursor = ?',
    [cursor, epoch, since],
  );
}

export function confirmMutations(transaction, mutationIds, now) {
  return queryByValues(
    transaction,
    'UPDATE mutations SET syncedAt = ? WHERE id IN (?)',
    mutationIds,
    [now],
  );
}

/** Stores the host's version of the records in `mutations`, whose ids this device knows. */
export async function storeRecordsOfKnownMutations(transaction, mutations) {
  const tables = RECORD_TABLES.filter(table =>
    mutations.some(({rows}) => rows[table]?.length > 0),
  );
  if (tables.length === 0) {
    return;
  }
  const headers = await findMutationHeaders(
    transaction,
    mutations.map(mutation => mutation.id),
  );
  const headersById = indexById(headers);
  const numberedMutations = mutations.map(({id, rows}) => ({
    rows,
    sequence: headersById.get(id).sequence,
  }));
  let writtenCount = 0;
  const entriesByTable = groupEntriesByTable(numberedMutations);
  for (const table of tables) {
    const entries = entriesByTable.get(table);
    writtenCount += await storeHostRecords(transaction, table, entries);
  }
  if (writtenCount > 0) {
    await refreshCaches(transaction, {
      tables: new Set(tables),
      firstSequence: Math.min(...headers.map(header => header.sequence)),
    });
    transaction.markChanged('remote');
  }
}

/** Ends client mode. The local order of the log becomes the order in which others pull it. */
export async function deleteClientState(transaction) {
  await transaction.query('UPDATE mutations SET syncedAt = sequence');
  await transaction.query('DELETE FROM syncQueue');
  await transaction.query('DELETE FROM clientState');
  await transaction.query(
    'DELETE FROM rejectedMutations WHERE mutationJson IS NULL',
  );
}

/** Deletes what this device has noted about a store whose books it gives up. */
export async function deleteStoreNotes(transaction) {
  await transaction.query('DELETE FROM rejectedMutations');
  await transaction.query('DELETE FROM reviewCandidates');
  await transaction.query('UPDATE hostState SET lastRegisterNumber = 1');
}
