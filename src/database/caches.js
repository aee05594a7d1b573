/* Derived values, refreshed in the transaction that adds their source rows. */

function addStockMovesToLevels(transaction, firstSequence) {
  return transaction.query(
    `INSERT OR REPLACE INTO stockLevels (productId, locationId, quantity, soldQuantity)
    SELECT moves.productId, moves.locationId,
      COALESCE(levels.quantity, 0) + SUM(moves.delta),
      COALESCE(levels.soldQuantity, 0) - SUM(CASE WHEN moves.orderId IS NULL THEN 0 ELSE moves.delta END)
    FROM stockMoves AS moves INDEXED BY stockMovesByMutation
    LEFT JOIN stockLevels AS levels USING (productId, locationId)
    WHERE moves.mutationSequence >= ?
    GROUP BY moves.productId, moves.locationId`,
    [firstSequence],
  );
}

function refreshSoldQuantities(transaction, firstSequence) {
  const soldQuantity =
    '(SELECT SUM(soldQuantity) FROM stockLevels WHERE productId = products.id)';
  return transaction.query(
    `UPDATE products SET soldQuantity = ${soldQuantity}
    WHERE id IN (
      SELECT productId FROM stockMoves WHERE mutationSequence >= ?
      UNION ALL SELECT id FROM products WHERE mutationSequence >= ?
    ) AND soldQuantity <> ${soldQuantity}`,
    [firstSequence, firstSequence],
  );
}

const ORDER_STATE_TABLES = ['orders', 'settlements', 'refunds', 'trashRecords'];

function selectFromFirstSettlement(expression) {
  return `(SELECT ${expression} FROM settlements WHERE orderId = orders.id ORDER BY createdAt, id LIMIT 1)`;
}

function refreshOrderStates(transaction, firstSequence) {
  const changedOrderIds = ORDER_STATE_TABLES.map(
    table =>
      `SELECT ${
        table === 'orders' ? 'id' : 'orderId'
      } FROM ${table} WHERE mutationSequence >= ?`,
  );
  return transaction.query(
    `UPDATE orders SET
      settlementId = ${selectFromFirstSettlement('id')},
      paidLocalTime = ${selectFromFirstSettlement(
        'createdAt + utcOffset * 60000',
      )},
      paidLocationId = ${selectFromFirstSettlement('locationId')},
      paidBy = ${selectFromFirstSettlement('userId')},
      refundedTotal = (SELECT COALESCE(SUM(total), 0) FROM refunds WHERE orderId = orders.id),
      status = CASE
        WHEN EXISTS (SELECT 1 FROM trashRecords WHERE orderId = orders.id) THEN 'trashed'
        WHEN NOT EXISTS (SELECT 1 FROM settlements WHERE orderId = orders.id) THEN 'invoice'
        WHEN NOT EXISTS (SELECT 1 FROM refunds WHERE orderId = orders.id) THEN 'paid'
        WHEN EXISTS (
          SELECT 1 FROM orderLines WHERE orderId = orders.id AND qty > (
            SELECT TOTAL(refundLines.qty) FROM refundLines
            WHERE refundLines.orderId = orders.id AND orderLineId = orderLines.id
          )
        ) THEN 'partially_refunded'
        ELSE 'refunded'
      END
    WHERE id IN (${changedOrderIds.join(' UNION ALL ')})`,
    ORDER_STATE_TABLES.map(() => firstSequence),
  );
}

/** Tables that hold only derived values. */
export const CACHE_TABLES = ['stockLevels'];

const CACHES = [
  {sourceTables: ['stockMoves'], refresh: addStockMovesToLevels},
  {sourceTables: ['stockMoves', 'products'], refresh: refreshSoldQuantities},
  {sourceTables: ORDER_STATE_TABLES, refresh: refreshOrderStates},
];

/** Accounts for the rows of `tables` (a Set) written from `firstSequence` on. */
export async function refreshCaches(transaction, {tables, firstSequence}) {
  for (const {sourceTables, refresh} of CACHES) {
    if (sourceTables.some(table => tables.has(table))) {
      await refresh(transaction, firstSequence);
    }
  }
}
