import {ORDER_LEDGER_TABLES} from '@tillwell/core';
import {findMutationHeaders} from '../applyMutations';
import {decodeRow, findRows, getColumnList} from '../rows';
import {queryByValues} from '../sql';
import {hasMoneyRows} from './device';

async function mapTables(idsByTable, load) {
  const result = {};
  for (const [table, ids] of Object.entries(idsByTable)) {
    result[table] = await load(table, ids);
  }
  return result;
}

async function findRecords(executor, table, ids) {
  if (table !== 'users') {
    return findRows(executor, table, 'id', ids);
  }
  const sql = `SELECT ${getColumnList('users')} FROM users`;
  return (await executor.query(sql)).map(decodeRow);
}

async function findTakenIds(executor, table, ids) {
  const sql = `SELECT id FROM ${table} WHERE id IN (?)`;
  return (await queryByValues(executor, sql, ids)).map(row => row.id);
}

/** Returns the `ledger` and `adjustments` that planCorrections takes. */
export async function loadCorrectionState(
  executor,
  {orderIds, adjustedProductIds},
) {
  const ledger = {orders: await findRows(executor, 'orders', 'id', orderIds)};
  for (const table of ORDER_LEDGER_TABLES) {
    ledger[table] = await findRows(executor, table, 'orderId', orderIds);
  }
  const adjustments = await queryByValues(
    executor,
    `SELECT ${getColumnList('stockMoves')}
    FROM stockMoves INDEXED BY stockMovesByOrder
    WHERE orderId IS NULL AND reason <> 'delivery' AND productId IN (?)`,
    adjustedProductIds,
  );
  return {ledger, adjustments};
}

/** Returns the state that planPush takes, but for `storeId`. */
export async function loadPushState(executor, lookups) {
  const knownHeaders = await findMutationHeaders(executor, lookups.mutationIds);
  return {
    knownMutationIds: knownHeaders.map(header => header.id),
    takenRowIds: await mapTables(lookups.rowIds, (table, ids) =>
      findTakenIds(executor, table, ids),
    ),
    records: await mapTables(lookups.recordIds, (table, ids) =>
      findRecords(executor, table, ids),
    ),
    hasMoneyRows:
      'stores' in lookups.recordIds && (await hasMoneyRows(executor)),
    ...(await loadCorrectionState(executor, lookups)),
  };
}
