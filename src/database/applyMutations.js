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

/** Returns a Map from each table that has rows to their entries, `{row, sequence}`. */
export function groupEntriesByTable(mutations) {
  const entriesByTable = new Map();
  for (const {rows, sequence} of mutations) {
    for (const table of Object.keys(rows)) {
      const entries = entriesByTable.get(table) ?? [];
      for (const row of rows[table]) {
        entries.push({row, sequence});
      }
      if (entries.length > 0) {
        entriesByTable.set(table, entries);
      }
    }
  }
  return entriesByTable;
}

function insertLedgerRows(transaction, table, entries) {
  return insertValues(transaction, {
    table,
    columns: ['mutationSequence', ...TABLE_COLUMNS[table]],
    valueLists: entries.map(entry => getRowValues(table, entry)),
  });
}

/** Returns the tables that `mutations` have rows in. */
async function writeRows(transaction, mutations, writeRecords) {
  const entriesByTable = groupEntriesByTable(mutations);
  const hasRows = table => entriesByTable.has(table);
  for (const table of RECORD_TABLES.filter(hasRows)) {
    await writeRecords(transaction, table, entriesByTable.get(table));
  }
  for (const table of LEDGER_TABLES.filter(hasRows)) {
    await insertLedgerRows(transaction, table, entriesByTable.get(table));
  }
  return [...entriesByTable.keys()];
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

/** Returns the new `mutations` with `sequence` and `syncedAt`, and the `tables` that they wrote. */
async function storeMutations(transaction, mutations, {origin, now}) {
  const unknownMutations = await filterUnknownMutations(transaction, mutations);
  if (unknownMutations.length === 0) {
    return {mutations: [], tables: []};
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
  if (shouldQueue) {
    await queueMutations(transaction, unknownMutations, firstSequence);
  }
  return {mutations: numberedMutations, tables};
}

/**
 * The only writer of new mutations. Runs `task(write)`, then updates the derived values
 * once for all that it wrote. `write(mutations)` stores validated mutations, ignoring ids
 * that it knows, and returns the new ones with `sequence` and `syncedAt`. `origin` is
 * 'local' or 'remote', and `isBulkLoad` is for refreshCaches. The caller owns the transaction.
 */
export async function withMutationWriter(
  transaction,
  {origin, now, isBulkLoad},
  task,
) {
  const tables = new Set();
  let firstSequence;
  const result = await task(async mutations => {
    const stored = await storeMutations(transaction, mutations, {origin, now});
    stored.tables.forEach(table => tables.add(table));
    firstSequence ??= stored.mutations[0]?.sequence;
    return stored.mutations;
  });
  if (firstSequence) {
    await refreshCaches(transaction, {tables, firstSequence, isBulkLoad});
    if (origin === 'remote') {
      await addReviewCandidates(transaction, {tables, firstSequence});
    }
    transaction.markChanged(origin);
  }
  return result;
}

/** withMutationWriter for one list of mutations. */
export function applyMutations(transaction, mutations, options) {
  return withMutationWriter(transaction, options, write => write(mutations));
}
