import {MUTATION_TYPES, takePage} from '@tillwell/core';
import {decodeRow, getColumnList} from './rows';
import {queryByValues} from './sql';

/*
 * Mutations are rebuilt from the rows that they wrote. A record appears only in
 * the mutation of its current version, so an older edit has empty `rows`.
 * Call these functions inside `database.read`.
 */

async function addRows(executor, headers) {
  const mutationsBySequence = new Map(
    headers.map(header => [header.sequence, {...header, rows: {}}]),
  );
  const tables = new Set(
    headers.flatMap(header => MUTATION_TYPES[header.type].tables),
  );
  for (const table of tables) {
    const rows = await queryByValues(
      executor,
      `SELECT mutationSequence, ${getColumnList(table)} FROM ${table}
      WHERE mutationSequence IN (?) ORDER BY mutationSequence, rowid`,
      mutationsBySequence.keys(),
    );
    for (const {mutationSequence, ...row} of rows) {
      const mutationRows = mutationsBySequence.get(mutationSequence).rows;
      mutationRows[table] ??= [];
      mutationRows[table].push(decodeRow(row));
    }
  }
  return [...mutationsBySequence.values()];
}

export async function readMutations(executor, {afterSequence, limit}) {
  const headers = await executor.query(
    `SELECT sequence, id, type, userId, deviceId, createdAt, syncedAt
    FROM mutations WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, limit],
  );
  return addRows(executor, headers);
}

async function readPage(executor, headers) {
  const mutations = await addRows(executor, headers);
  return mutations.map(
    ({sequence, syncedAt, byteCount, ...mutation}) => mutation,
  );
}

/** Returns a host's page after `since`: `{mutations, cursor, remainingCount}`. */
export async function readPullPage(executor, {since, limit}) {
  const headers = takePage(
    await executor.query(
      'SELECT * FROM mutations WHERE syncedAt > ? ORDER BY syncedAt LIMIT ?',
      [since, limit],
    ),
  );
  if (headers.length === 0) {
    return {mutations: [], cursor: since, remainingCount: 0};
  }
  const {sequence, syncedAt} = headers[headers.length - 1];
  const {lastSequence} = await executor.queryOne(
    'SELECT MAX(sequence) AS lastSequence FROM mutations',
  );
  return {
    mutations: await readPage(executor, headers),
    cursor: syncedAt,
    remainingCount: lastSequence - sequence,
  };
}

export async function getLastSyncedAt(executor) {
  const {syncedAt} = await executor.queryOne(
    'SELECT COALESCE(MAX(syncedAt), 0) AS syncedAt FROM mutations',
  );
  return syncedAt;
}

const MISSING_ON_HOST = `FROM mutations WHERE syncedAt IS NULL
  AND sequence NOT IN (SELECT sequence FROM syncQueue)`;

/** Returns the next batch of a client's history that its host has not confirmed. */
export async function readUnconfirmedMutations(executor, limit) {
  const headers = await executor.query(
    `SELECT * ${MISSING_ON_HOST} ORDER BY sequence LIMIT ?`,
    [limit],
  );
  return readPage(executor, takePage(headers));
}

export async function countUnconfirmedMutations(executor) {
  const {count} = await executor.queryOne(
    `SELECT COUNT(*) AS count ${MISSING_ON_HOST}`,
  );
  return count;
}
