import {MUTATION_TYPES} from '@tillwell/core';
import {decodeRow, getColumnList} from './rows';

/**
 * Rebuilds the mutations after `afterSequence` from the rows that they wrote.
 * A record appears only in the mutation of its current version, so an older
 * edit has empty `rows`. Call it inside `database.read`.
 */
export async function readMutations(executor, {afterSequence, limit}) {
  const headers = await executor.query(
    'SELECT * FROM mutations WHERE sequence > ? ORDER BY sequence LIMIT ?',
    [afterSequence, limit],
  );
  const mutationsBySequence = new Map(
    headers.map(header => [header.sequence, {...header, rows: {}}]),
  );
  const tables = new Set(
    headers.flatMap(header => MUTATION_TYPES[header.type].tables),
  );
  for (const table of tables) {
    const rows = await executor.query(
      `SELECT mutationSequence, ${getColumnList(table)} FROM ${table}
      WHERE mutationSequence > ? AND mutationSequence <= ?
      ORDER BY mutationSequence, rowid`,
      [afterSequence, headers[headers.length - 1].sequence],
    );
    for (const {mutationSequence, ...row} of rows) {
      const mutationRows = mutationsBySequence.get(mutationSequence).rows;
      mutationRows[table] ??= [];
      mutationRows[table].push(decodeRow(row));
    }
  }
  return [...mutationsBySequence.values()];
}
