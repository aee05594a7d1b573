/*
 * A scope is `{start, end, locationId}`: local times, `end` exclusive, and a null
 * `locationId` for all locations. Reports read it in short queries, one after
 * the other, so that a sale never waits long for the database.
 */
import {DAY_MS} from '@tillwell/core';
import {joinConditions} from '../sql';
import {selectLocalTime} from './facts';

const TIME_CHUNK_MS = 7 * DAY_MS;
const ROW_CHUNK_SIZE = 2000;

/** Returns the rows of `queryChunk(chunk)` for each consecutive part of `scope`. */
export async function queryByTimeChunks(
  scope,
  queryChunk,
  chunkMs = TIME_CHUNK_MS,
) {
  const rowChunks = [];
  for (let start = scope.start; start < scope.end; start += chunkMs) {
    rowChunks.push(
      await queryChunk({
        ...scope,
        start,
        end: Math.min(start + chunkMs, scope.end),
      }),
    );
  }
  return rowChunks.flat();
}

/** Returns the rows of `queryChunk(condition)`, where each condition selects a part of `table`. */
export async function queryByRowChunks(executor, table, queryChunk) {
  const {lastRowId} = await executor.queryOne(
    `SELECT COALESCE(MAX(rowid), 0) AS lastRowId FROM ${table}`,
  );
  const rowChunks = [];
  for (let rowId = 0; rowId < lastRowId; rowId += ROW_CHUNK_SIZE) {
    rowChunks.push(
      await queryChunk([
        `${table}.rowid > ? AND ${table}.rowid <= ?`,
        rowId,
        rowId + ROW_CHUNK_SIZE,
      ]),
    );
  }
  return rowChunks.flat();
}

/** Selects the orders that were paid in `scope`. */
export function createSaleFilter({start, end, locationId}, ...conditions) {
  return joinConditions([
    ['orders.paidLocalTime >= ? AND orders.paidLocalTime < ?', start, end],
    locationId && ['orders.paidLocationId = ?', locationId],
    ...conditions,
  ]);
}

/** Selects the rows of `table` in `scope`. The bounds on `createdAt` allow for any UTC offset and use its index. */
export function createEventFilter(
  table,
  {start, end, locationId},
  ...conditions
) {
  return joinConditions([
    [
      `${table}.createdAt >= ? AND ${table}.createdAt < ?`,
      start - DAY_MS,
      end + DAY_MS,
    ],
    [
      `${selectLocalTime(
        table,
      )} BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
      start,
      end - 1,
    ],
    locationId && [`+${table}.locationId = ?`, locationId],
    ...conditions,
  ]);
}

/** Merges the rows that share `key` by adding their `measures`, into the first such row. */
export function mergeSums(rows, key, measures) {
  const sumsByKey = new Map();
  for (const row of rows) {
    const sums = sumsByKey.get(row[key]);
    if (sums) {
      for (const measure of measures) {
        sums[measure] += row[measure];
      }
    } else {
      sumsByKey.set(row[key], row);
    }
  }
  return [...sumsByKey.values()];
}
