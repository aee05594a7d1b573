import {TABLE_COLUMNS} from '@tillwell/core';

/** Returns every synced row and derived value of a device, in an order that all devices share. */
export function readBooks({platform: {database}}) {
  const tables = Object.entries(TABLE_COLUMNS).map(([table, columns]) => [
    table,
    database.selectAll(`SELECT ${columns.join()} FROM ${table} ORDER BY id`),
  ]);
  return {
    ...Object.fromEntries(tables),
    mutations: database.selectAll('SELECT id, type FROM mutations ORDER BY id'),
    stockLevels: database.selectAll(
      'SELECT * FROM stockLevels ORDER BY productId, locationId',
    ),
    orderStates: database.selectAll(
      'SELECT id, status, refundedTotal, settlementId FROM orders ORDER BY id',
    ),
    soldQuantities: database.selectAll(
      'SELECT id, soldQuantity FROM products ORDER BY id',
    ),
  };
}
