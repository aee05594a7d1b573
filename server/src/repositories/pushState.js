import {isStockAdjustment, ORDER_LEDGER_TABLES} from '@tillwell/core';
import {SYNCED_TABLES} from '../database/columns.js';
import {selectRowSets} from '../database/rowSets.js';
import {selectLastMutation} from './readMutations.js';
import {mapTables, selectRows, whereAny} from './rows.js';

const ORDER_TABLES = ['orders', ...ORDER_LEDGER_TABLES];
const MONEY_TABLES = ['orders', 'giftCardEntries'];

const getIds = rows => rows.map(row => row.id);

function selectStoredIds(transaction, tableName, ids) {
  return whereAny(transaction(tableName).select('id'), 'id', ids);
}

function selectRecords(transaction, table, ids) {
  const query = selectRows(transaction, table);
  // Whether an owner remains depends on all users.
  return table === 'users' ? query : whereAny(query, 'id', ids);
}

/** Returns the rows of `orderIds` by table. `orderMutations` lists the mutations that wrote them. */
async function loadLedger(transaction, orderIds, orderMutations) {
  if (orderMutations.length === 0) {
    return {};
  }
  const syncedAts = orderMutations.map(row => row.syncedAt);
  const rowSets = await selectRowSets(
    transaction,
    mapTables(ORDER_TABLES, table =>
      whereAny(
        selectRows(transaction, table),
        'synced_at',
        syncedAts,
        'bigint',
      ).orderBy(['synced_at', 'row_index']),
    ),
  );
  // An exchange or a correction has rows of other orders too.
  const orderIdSet = new Set(orderIds);
  return mapTables(ORDER_TABLES, table =>
    rowSets[table].filter(row =>
      orderIdSet.has(table === 'orders' ? row.id : row.orderId),
    ),
  );
}

/** Loads the `state` that getPushLookups names, and the log's `lastMutation`. New orders need one statement. */
export async function loadPushState(transaction, lookups) {
  const {mutationIds, rowIds, recordIds, orderIds} = lookups;
  const rowSets = await selectRowSets(transaction, {
    lastMutations: selectLastMutation(transaction),
    knownMutations: selectStoredIds(transaction, 'mutations', mutationIds),
    takenRows: mapTables(Object.keys(rowIds), table =>
      selectStoredIds(transaction, SYNCED_TABLES[table].name, rowIds[table]),
    ),
    records: mapTables(Object.keys(recordIds), table =>
      selectRecords(transaction, table, recordIds[table]),
    ),
    orderMutations: whereAny(
      transaction('order_mutations').select({syncedAt: 'synced_at'}),
      'order_id',
      orderIds,
    ),
    moneyRows: mapTables(recordIds.stores ? MONEY_TABLES : [], table =>
      transaction(SYNCED_TABLES[table].name).select('id').limit(1),
    ),
    movesWithoutOrder: whereAny(
      selectRows(transaction, 'stockMoves').whereNull('order_id'),
      'product_id',
      lookups.adjustedProductIds,
    ),
  });

  return {
    lastMutation: rowSets.lastMutations[0] ?? {syncedAt: 0, sequence: 0},
    knownMutationIds: getIds(rowSets.knownMutations),
    takenRowIds: mapTables(Object.keys(rowIds), table =>
      getIds(rowSets.takenRows[table]),
    ),
    records: rowSets.records,
    hasMoneyRows: Object.values(rowSets.moneyRows).flat().length > 0,
    ledger: await loadLedger(transaction, orderIds, rowSets.orderMutations),
    adjustments: rowSets.movesWithoutOrder.filter(isStockAdjustment),
  };
}
