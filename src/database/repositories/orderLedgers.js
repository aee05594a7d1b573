import {ORDER_LEDGER_TABLES} from '@tillwell/core';
import {findRows} from '../rows';

/** Returns one order's immutable rows in `tables`, by table. `orders` is empty for an unknown id. */
export async function getOrderLedger(
  executor,
  orderId,
  tables = ORDER_LEDGER_TABLES,
) {
  const ledger = {orders: await findRows(executor, 'orders', 'id', [orderId])};
  for (const table of tables) {
    ledger[table] = await findRows(executor, table, 'orderId', [orderId]);
  }
  ledger.orderLines.sort((left, right) => left.lineIndex - right.lineIndex);
  return ledger;
}

export async function getOrderStatus(executor, orderId) {
  const order = await executor.queryOne(
    'SELECT status FROM orders WHERE id = ?',
    [orderId],
  );
  return order?.status ?? null;
}

export async function getNextOrderNumber(
  executor,
  {locationId, registerNumber},
) {
  const {lastNumber} = await executor.queryOne(
    'SELECT MAX(number) AS lastNumber FROM orders WHERE locationId = ? AND registerNumber = ?',
    [locationId, registerNumber],
  );
  return (lastNumber ?? 0) + 1;
}
