import {
  indexById,
  isNewerVersion,
  LEDGER_TABLES,
  RECORD_TABLES,
  TABLE_COLUMNS,
} from '@tillwell/core';
import {refreshCaches} from './caches';
import {getSearchValues, SEARCH_COLUMNS} from './searchColumns';
import {insertValues, queryByValues} from './sql';

const HEADER_COLUMNS = [
  'sequence',
  'id',
  'type',
  'userId',
  'deviceId',
  'createdAt',
  'syncedAt',
];

async function filterUnknownMutations(transaction, mutations) {
  const knownRows = await queryByValues(
    transaction,
    'SELECT id FROM mutations WHERE id IN (?)',
    mutations.map(mutation => mutation.id),
  );
  const seenIds = new Set(knownRows.map(row => row.id));
  return mutations.filter(({id}) => !seenIds.has(id) && seenIds.add(id));
}

/** A client keeps its host's `syncedAt`; any other device assigns an increasing one. */
function numberMutations(mutations, {lastSequence, lastSyncedAt, mode}, now) {
  const firstSyncedAt = Math.max(now, lastSyncedAt + 1);
  return mutations.map((mutation, index) => ({
    ...mutation,
    sequence: lastSequence + index + 1,
    syncedAt:
      mode === 'client' ? mutation.syncedAt ?? null : firstSyncedAt + index,
  }));
}

function collectEntries(mutations, table) {
  return mutations.flatMap(
    ({rows, sequence}) => rows[table]?.map(row => ({row, sequence})) ?? [],
  );
}

function getRowValues(table, {row, sequence}) {
  return [sequence, ...TABLE_COLUMNS[table].map(column => row[column])];
}

async function mergeRecords(transaction, table, entries) {
  const versionsById = indexById(
    await queryByValues(
      transaction,
      `SELECT id, updatedAt, deviceId FROM ${table} WHERE id IN (?)`,
      entries.map(({row}) => row.id),
    ),
  );
  const valueLists = [];
  for (const entry of entries) {
    if (isNewerVersion(entry.row, versionsById.get(entry.row.id))) {
      versionsById.set(entry.row.id, entry.row);
      valueLists.push([
        ...getRowValues(table, entry),
        ...getSearchValues(entry.row),
      ]);
    }
  }
  await insertValues(transaction, {
    table,
    columns: ['mutationSequence', ...TABLE_COLUMNS[table], ...SEARCH_COLUMNS],
    valueLists,
    shouldReplace: true,
  });
}

function insertLedgerRows(transaction, table, entries) {
  return insertValues(transaction, {
    table,
    columns: ['mutationSequence', ...TABLE_COLUMNS[table]],
    valueLists: entries.map(entry => getRowValues(table, entry)),
  });
}

async function writeRows(transaction, mutations) {
  const tables = new Set(
    mutations.flatMap(({rows}) =>
      Object.keys(rows).filter(table => rows[table].length > 0),
    ),
  );
  for (const table of RECORD_TABLES.filter(name => tables.has(name))) {
    await mergeRecords(transaction, table, collectEntries(mutations, table));
  }
  for (const table of LEDGER_TABLES.filter(name => tables.has(name))) {
    await insertLedgerRows(
      transaction,
      table,
      collectEntries(mutations, table),
    );
  }
  await refreshCaches(transaction, {
    tables,
    firstSequence: mutations[0].sequence,
  });
}

/**
 * The only writer of synced tables. Stores validated `mutations`, ignoring ids
 * that it knows, and returns the new ones with `sequence` and `syncedAt`.
 * `origin` is 'local' or 'remote'. The caller owns the transaction.
 */
export async function applyMutations(transaction, mutations, {origin, now}) {
  const unknownMutations = await filterUnknownMutations(transaction, mutations);
  if (unknownMutations.length === 0) {
    return [];
  }
  const logState = await transaction.queryOne(
    `SELECT mode,
      (SELECT COALESCE(MAX(sequence), 0) FROM mutations) AS lastSequence,
      (SELECT COALESCE(MAX(syncedAt), 0) FROM mutations) AS lastSyncedAt
    FROM device`,
  );
  const numberedMutations = numberMutations(unknownMutations, logState, now);
  await insertValues(transaction, {
    table: 'mutations',
    columns: HEADER_COLUMNS,
    valueLists: numberedMutations.map(mutation =>
      HEADER_COLUMNS.map(column => mutation[column]),
    ),
  });
  await writeRows(transaction, numberedMutations);

  if (origin === 'local' && logState.mode === 'client') {
    await insertValues(transaction, {
      table: 'syncQueue',
      columns: ['sequence', 'mutationJson'],
      valueLists: unknownMutations.map((mutation, index) => [
        numberedMutations[index].sequence,
        JSON.stringify(mutation),
      ]),
    });
  }
  transaction.markChanged(origin);
  return numberedMutations;
}
