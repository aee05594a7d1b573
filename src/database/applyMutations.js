import {
  LEDGER_TABLES,
  numberMutations,
  RECORD_TABLES,
  TABLE_COLUMNS,
} from '@tillwell/core';
import {refreshCaches} from './caches';
import {addReviewCandidates} from './repositories/conflicts';
import {insertValues, queryByValues} from './sql';
import {getRowValues, mergeRecords, storeHostRecords} from './writeRecords';

const HEADER_COLUMNS = [
  'sequence',
  'id',
  'type',
  'userId',
  'deviceId',
  'createdAt',
  'syncedAt',
  'byteCount',
];

export function findMutationHeaders(executor, mutationIds) {
  return queryByValues(
    executor,
    'SELECT id, sequence FROM mutations WHERE id IN (?)',
    mutationIds,
  );
}

async function filterUnknownMutations(transaction, mutations) {
  const knownHeaders = await findMutationHeaders(
    transaction,
    mutations.map(mutation => mutation.id),
  );
  const seenIds = new Set(knownHeaders.map(header => header.id));
  return mutations.filter(({id}) => !seenIds.has(id) && seenIds.add(id));
}

export function collectEntries(mutations, table) {
  const entries = [];
  for (const {rows, sequence} of mutations) {
    rows[table]?.forEach(row => entries.push({row, sequence}));
  }
  return entries;
}

function insertLedgerRows(transaction, table, entries) {
  return insertValues(transaction, {
    table,
    columns: ['mutationSequence', ...TABLE_COLUMNS[table]],
    valueLists: entries.map(entry => getRowValues(table, entry)),
  });
}

/** Returns the Set of tables that `mutations` have rows in. */
async function writeRows(transaction, mutations, writeRecords) {
  const tables = new Set(
    mutations.flatMap(({rows}) =>
      Object.keys(rows).filter(table => rows[table].length > 0),
    ),
  );
  for (const table of RECORD_TABLES.filter(name => tables.has(name))) {
    await writeRecords(transaction, table, collectEntries(mutations, table));
  }
  for (const table of LEDGER_TABLES.filter(name => tables.has(name))) {
    await insertLedgerRows(
      transaction,
      table,
      collectEntries(mutations, table),
    );
  }
  return tables;
}

function queueMutations(transaction, mutations, firstSequence) {
  return insertValues(transaction, {
    table: 'syncQueue',
    columns: ['sequence', 'mutationJson'],
    valueLists: mutations.map((mutation, index) => [
      firstSequence + index,
      JSON.stringify(mutation),
    ]),
  });
}

/**
 * The only writer of new mutations. Stores validated `mutations`, ignoring ids
 * that it knows, and returns the new ones with `sequence` and `syncedAt`.
 * `origin` is 'local' or 'remote', and `isBulkLoad` is for refreshCaches.
 * The caller owns the transaction.
 */
export async function applyMutations(
  transaction,
  mutations,
  {origin, now, isBulkLoad},
) {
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
  const isClient = logState.mode === 'client';
  const shouldQueue = isClient && origin === 'local';
  const firstSequence = logState.lastSequence + 1;
  const numberedMutations = numberMutations(unknownMutations, {
    ...logState,
    now,
  });
  if (shouldQueue) {
    numberedMutations.forEach(mutation => {
      mutation.syncedAt = null;
    });
  }
  await insertValues(transaction, {
    table: 'mutations',
    columns: HEADER_COLUMNS,
    valueLists: numberedMutations.map(mutation =>
      HEADER_COLUMNS.map(column => mutation[column]),
    ),
  });
  const tables = await writeRows(
    transaction,
    numberedMutations,
    isClient && origin === 'remote' ? storeHostRecords : mergeRecords,
  );
  await refreshCaches(transaction, {tables, firstSequence, isBulkLoad});

  if (origin === 'remote') {
    await addReviewCandidates(transaction, {tables, firstSequence});
  }
  if (shouldQueue) {
    await queueMutations(transaction, unknownMutations, firstSequence);
  }
  transaction.markChanged(origin);
  return numberedMutations;
}
