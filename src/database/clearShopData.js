import {LEDGER_TABLES, RECORD_TABLES} from '@tillwell/core';
import {CACHE_TABLES} from './caches';

/** Deletes the books, before a restore or before joining another store. */
export async function clearShopData(transaction) {
  // Ledger tables are declared parent first, so children are deleted first.
  const ledgerTables = [...LEDGER_TABLES].reverse();
  for (const table of [
    ...CACHE_TABLES,
    ...ledgerTables,
    ...RECORD_TABLES,
    'mutations',
    'pinLockouts',
  ]) {
    await transaction.query(`DELETE FROM ${table}`);
  }
  transaction.markChanged('device');
}
