import {MUTATION_TYPES, TABLE_COLUMNS} from '@tillwell/core';
import {SYNCED_TABLES, toSelection} from '../database/columns.js';
import {selectRowSets} from '../database/rowSets.js';
import {mapTables} from './rows.js';

const HEADER_SELECTION = toSelection([
  'syncedAt',
  'sequence',
  'byteCount',
  'id',
  'type',
  'userId',
  'deviceId',
  'createdAt',
]);

export function selectLastMutation(executor) {
  return executor('mutations')
    .select(toSelection(['syncedAt', 'sequence']))
    .orderBy('synced_at', 'desc')
    .limit(1);
}

export function selectMutationHeaders(executor, {since, limit}) {
  return executor('mutations')
    .select(HEADER_SELECTION)
    .where('synced_at', '>', since)
    .orderBy('synced_at')
    .limit(limit);
}

/** Selects one array per column, which PostgreSQL builds in half the time of one object per row. */
function selectColumnArrays(executor, table, syncedAtRange) {
  const {name, columns} = SYNCED_TABLES[table];
  const aggregates = columns.map(
    column => `json_agg(${column.name}) AS "${column.field}"`,
  );
  return executor
    .select(executor.raw(`json_agg(synced_at) AS "syncedAts", ${aggregates}`))
    .from(
      executor(name)
        .whereBetween('synced_at', syncedAtRange)
        .orderBy(['synced_at', 'row_index'])
        .as('page'),
    );
}

function createRow(table, arraysByField, index) {
  const row = {};
  for (const field of TABLE_COLUMNS[table]) {
    row[field] = arraysByField[field][index];
  }
  return row;
}

/**
 * Rebuilds the mutations of consecutive `headers` from the rows that they wrote.
 * A record appears only in the mutation of its current version.
 */
export async function readMutations(transaction, headers) {
  if (headers.length === 0) {
    return [];
  }
  const tables = new Set(
    headers.flatMap(header => MUTATION_TYPES[header.type].tables),
  );
  const range = [headers[0].syncedAt, headers.at(-1).syncedAt];
  const rowSets = await selectRowSets(
    transaction,
    mapTables([...tables], table =>
      selectColumnArrays(transaction, table, range),
    ),
  );

  const mutationsBySyncedAt = new Map(
    headers.map(({syncedAt, id, type, userId, deviceId, createdAt}) => [
      syncedAt,
      {id, type, userId, deviceId, createdAt, rows: {}},
    ]),
  );
  for (const table of tables) {
    const [{syncedAts, ...arraysByField}] = rowSets[table];
    syncedAts?.forEach((syncedAt, index) => {
      const {rows} = mutationsBySyncedAt.get(syncedAt);
      (rows[table] ??= []).push(createRow(table, arraysByField, index));
    });
  }
  return [...mutationsBySyncedAt.values()];
}
