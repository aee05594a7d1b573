import {ORDER_LEDGER_TABLES} from '../orders/effects.js';

const TABLES = ['orders', ...ORDER_LEDGER_TABLES];

export function createEmptyLedger() {
  const ledger = {};
  for (const table of TABLES) {
    ledger[table] = [];
  }
  return ledger;
}

/** Adds `rows` (by table) to the ledger of each row's order in the Map `ledgers`, and returns it. */
export function addRowsToLedgers(ledgers, rows) {
  for (const table of TABLES) {
    for (const row of rows[table] ?? []) {
      const orderId = table === 'orders' ? row.id : row.orderId;
      if (orderId) {
        if (!ledgers.has(orderId)) {
          ledgers.set(orderId, createEmptyLedger());
        }
        ledgers.get(orderId)[table].push(row);
      }
    }
  }
  return ledgers;
}
