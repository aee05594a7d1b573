import {indexById, isNewerVersion, TABLE_COLUMNS} from '@tillwell/core';
import {getSearchValues, SEARCH_COLUMNS} from './searchColumns';
import {insertValues, queryByValues} from './sql';

/* An entry is `{row, sequence}`: a row with the local sequence of its mutation. */

export function getRowValues(table, {row, sequence}) {
  const values = [sequence];
  for (const column of TABLE_COLUMNS[table]) {
    values.push(row[column]);
  }
  return values;
}

/** Writes the entries that `shouldReplace(entry, stored)` accepts and returns their count. */
async function writeRecords(transaction, table, entries, shouldReplace) {
  const storedById = indexById(
    await queryByValues(
      transaction,
      `SELECT id, updatedAt, deviceId, mutationSequence,
        EXISTS (SELECT 1 FROM syncQueue WHERE sequence = mutationSequence) AS isQueued
      FROM ${table} WHERE id IN (?)`,
      entries.map(({row}) => row.id),
    ),
  );
  const valueLists = [];
  let hasReplacements = false;
  for (const entry of entries) {
    const stored = storedById.get(entry.row.id);
    if (shouldReplace(entry, stored)) {
      hasReplacements ||= stored !== undefined;
      storedById.set(entry.row.id, entry.row);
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
    shouldReplace: hasReplacements,
  });
  return valueLists.length;
}

export function mergeRecords(transaction, table, entries) {
  return writeRecords(transaction, table, entries, ({row}, stored) =>
    isNewerVersion(row, stored),
  );
}

/** A host's version replaces even a later one, unless an edit of the record is queued. */
export function storeHostRecords(transaction, table, entries) {
  return writeRecords(
    transaction,
    table,
    entries,
    ({row, sequence}, stored) =>
      !stored?.isQueued &&
      (row.updatedAt !== stored?.updatedAt ||
        row.deviceId !== stored.deviceId ||
        sequence !== stored.mutationSequence),
  );
}
