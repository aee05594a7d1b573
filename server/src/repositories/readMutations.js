import {MUTATION_TYPES} from '@tillwell/core';
import {toSelection} from '../database/columns.js';
import {selectRowSets} from '../database/rowSets.js';
import {mapTables, selectRows} from './rows.js';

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
  const rowsByTable = await selectRowSets(
    transaction,
    mapTables([...tables], table =>
      selectRows(transaction, table)
        .select({syncedAt: 'synced_at'})
        .whereBetween('synced_at', range)
        .orderBy(['synced_at', 'row_index']),
    ),
  );

  const mutationsBySyncedAt = new Map(
    headers.map(({syncedAt, id, type, userId, deviceId, createdAt}) => [
      syncedAt,
      {id, type, userId, deviceId, createdAt, rows: {}},
    ]),
  );
  for (const table of tables) {
    for (const {syncedAt, ...row} of rowsByTable[table]) {
      (mutationsBySyncedAt.get(syncedAt).rows[table] ??= []).push(row);
    }
  }
  return [...mutationsBySyncedAt.values()];
}
