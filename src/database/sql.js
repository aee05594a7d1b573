import {splitIntoChunks} from '@tillwell/core';

/** The limit of SQLite 3.9, which Android 7 ships. */
const MAX_BOUND_VARIABLES = 999;

export function createPlaceholders(count) {
  return Array(count).fill('?').join(', ');
}

/** Inserts `valueLists` (arrays in `columns` order) in as few statements as fit. */
export async function insertValues(
  executor,
  {table, columns, valueLists, shouldReplace = false},
) {
  const prefix = `INSERT ${
    shouldReplace ? 'OR REPLACE ' : ''
  }INTO ${table} (${columns.join(', ')}) VALUES `;
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const chunkSize = Math.floor(MAX_BOUND_VARIABLES / columns.length);
  for (const chunk of splitIntoChunks(valueLists, chunkSize)) {
    await executor.query(
      prefix + Array(chunk.length).fill(rowPlaceholders).join(', '),
      // Several times faster than `flat()`.
      [].concat(...chunk),
    );
  }
}

/** Runs `sql`, whose one `(?)` stands for the list of `values`, in chunks. */
export async function queryByValues(executor, sql, values, leadingParams = []) {
  const rowChunks = [];
  const chunkSize = MAX_BOUND_VARIABLES - leadingParams.length;
  for (const chunk of splitIntoChunks([...new Set(values)], chunkSize)) {
    const chunkSql = sql.replace(
      '(?)',
      `(${createPlaceholders(chunk.length)})`,
    );
    rowChunks.push(
      await executor.query(chunkSql, [...leadingParams, ...chunk]),
    );
  }
  return rowChunks.flat();
}

/** Joins `[sql, ...params]` conditions with AND, skipping falsy entries. */
export function joinConditions(conditions) {
  const activeConditions = conditions.filter(Boolean);
  return {
    sql: activeConditions.map(([sql]) => sql).join(' AND ') || '1',
    params: activeConditions.flatMap(([, ...params]) => params),
  };
}
