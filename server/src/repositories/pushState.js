import {isStockAdjustment, ORDER_LEDGER_TABLES} from '@tillwell/core';
import {SYNCED_TABLES} from '../database/columns.js';
import {selectRowSets} from '../database/rowSets.js';
import {selectLastMutation} from './readMutations.js';
import {mapTables, selectRows, whereAny} from './rows.js';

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

function selectLedgerRows(transaction, table, orderIds) {
  return whereAny(
    selectRows(transaction, table),
    table === 'orders' ? 'id' : 'order_id',
    orderIds,
  ).orderBy(['synced_at', 'row_index']);
}

/** Loads in one statement the `state` that getPushLookups names, and the log's `lastMutation`. */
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
    ledger: mapTables(['orders', ...ORDER_LEDGER_TABLES], table =>
      selectLedgerRows(transaction, table, orderIds),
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
    ledger: rowSets.ledger,
    adjustments: rowSets.movesWithoutOrder.filter(isStockAdjustment),
  };
}
