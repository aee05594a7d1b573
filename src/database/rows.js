import {TABLE_COLUMNS} from '@tillwell/core';
import {queryByValues} from './sql';

const BOOLEAN_COLUMNS = [
  'archived',
  'active',
  'taxable',
  'isTaxInclusive',
  'isDamaged',
];

/** Turns the 0 and 1 of a fetched row's boolean columns into booleans, in place. */
export function decodeRow(row) {
  for (const column of BOOLEAN_COLUMNS) {
    if (row?.[column] !== undefined) {
      row[column] = Boolean(row[column]);
    }
  }
  return row;
}

/** Returns the synced columns of `table` as a SELECT list. */
export function getColumnList(table) {
  return TABLE_COLUMNS[table].map(column => `${table}.${column}`).join(', ');
}

/** Returns the rows of `table` whose `column` is one of `values`. */
export async function findRows(executor, table, column, values) {
  const sql = `SELECT ${getColumnList(
    table,
  )} FROM ${table} WHERE ${column} IN (?)`;
  return (await queryByValues(executor, sql, values)).map(decodeRow);
}

/** Returns the row, archived and deleted ones included, or null. */
export async function findRowById(executor, table, id) {
  const [row = null] = id ? await findRows(executor, table, 'id', [id]) : [];
  return row;
}
