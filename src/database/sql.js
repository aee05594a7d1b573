import {splitIntoChunks} from '@tillwell/core';

// The limits of SQLite 3.9, which Android 7 ships.
const MAX_BOUND_VARIABLES = 999;
const MAX_VALUES_ROWS = 500;

export function createPlaceholders(count) {
  return Array(count).fill('?').join(', ');
}

/** The first column counts as varying, since a row of VALUES cannot be empty. */
function classifyColumns(valueLists) {
  const [firstValues] = valueLists;
  const indexes = [...firstValues.keys()];
  const constantIndexes = indexes.filter(
    index =>
      index > 0 &&
      valueLists.every(values => values[index] === firstValues[index]),
  );
  return {
    constantIndexes,
    varyingIndexes: indexes.filter(index => !constantIndexes.includes(index)),
  };
}

/**
 * Inserts `valueLists` (arrays in `columns` order) in as few statements as fit. A constant
 * column is bound once per statement. OR FAIL spares SQLite a statement journal, and
 * leaves the rollback to the caller's transaction.
 */
export async function insertValues(
  transaction,
  {table, columns, valueLists, shouldReplace = false},
) {
  if (valueLists.length === 0) {
    return;
  }
  const {constantIndexes, varyingIndexes} = classifyColumns(valueLists);
  const names = [...constantIndexes, ...varyingIndexes].map(
    index => columns[index],
  );
  const constants = constantIndexes.map(index => valueLists[0][index]);
  const prefix = `INSERT OR ${
    shouldReplace ? 'REPLACE' : 'FAIL'
  } INTO ${table} (${names.join(', ')})
    SELECT ${'?, '.repeat(constants.length)}* FROM`;
  const rowPlaceholders = `(${createPlaceholders(varyingIndexes.length)})`;
  const chunkSize = Math.min(
    MAX_VALUES_ROWS,
    Math.floor(
      (MAX_BOUND_VARIABLES - constants.length) / varyingIndexes.length,
    ),
  );
  for (const chunk of splitIntoChunks(valueLists, chunkSize)) {
    const params = [...constants];
    for (const values of chunk) {
      for (const index of varyingIndexes) {
        params.push(values[index]);
      }
    }
    const rows = Array(chunk.length).fill(rowPlaceholders).join(', ');
    await transaction.query(`${prefix} (VALUES ${rows})`, params);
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
