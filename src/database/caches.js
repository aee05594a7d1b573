/* Derived values, refreshed in the transaction that adds their source rows. */
import {LINE_MEASURES, selectLineFacts, selectSums} from './reports/facts';

function addStockMovesToLevels(transaction, firstSequence) {
  return transaction.query(
    `INSERT OR REPLACE INTO stockLevels (productId, locationId, quantity, soldQuantity)
    SELECT productId, locationId, COALESCE(quantity, 0) + delta, COALESCE(soldQuantity, 0) - orderDelta
    FROM (
      SELECT productId, locationId, SUM(delta) AS delta,
        SUM(CASE WHEN orderId IS NULL THEN 0 ELSE delta END) AS orderDelta
      FROM stockMoves INDEXED BY stockMovesByMutation
      WHERE mutationSequence >= ? GROUP BY productId, locationId
    ) LEFT JOIN stockLevels USING (productId, locationId)`,
    [firstSequence],
  );
}

const SOLD_QUANTITY =
  '(SELECT SUM(soldQuantity) FROM stockLevels WHERE productId = products.id)';
const UPDATE_SOLD_QUANTITIES = `UPDATE products SET soldQuantity = ${SOLD_QUANTITY}
  WHERE soldQuantity <> ${SOLD_QUANTITY}`;

function refreshSoldQuantities(transaction, firstSequence) {
  return transaction.query(
    `${UPDATE_SOLD_QUANTITIES} AND id IN (
      SELECT productId FROM stockMoves WHERE mutationSequence >= ?
      UNION ALL SELECT id FROM products WHERE mutationSequence >= ?
    )`,
    [firstSequence, firstSequence],
  );
}

export function refreshAllSoldQuantities(transaction) {
  return transaction.query(UPDATE_SOLD_QUANTITIES);
}

const ORDER_STATE_TABLES = ['orders', 'settlements', 'refunds', 'trashRecords'];

/** Its one parameter, `?1`, is the first sequence that counts as a change. */
const CHANGED_ORDER_IDS = ORDER_STATE_TABLES.map(
  table =>
    `SELECT ${
      table === 'orders' ? 'id' : 'orderId'
    } FROM ${table} WHERE mutationSequence >= ?1`,
).join(' UNION ALL ');

function selectFromFirstSettlement(expression) {
  return `(SELECT ${expression} FROM settlements WHERE orderId = orders.id ORDER BY createdAt, id LIMIT 1)`;
}

function refreshOrderStates(transaction, firstSequence) {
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
    WHERE id IN (${CHANGED_ORDER_IDS})`,
    [firstSequence],
  );
}

/** Returns the statement that adds (`+`) or subtracts (`-`) the changed orders' line facts. */
function createMonthlySalesStatement(operator, sequenceLimit) {
  const facts = selectLineFacts({
    saleFilter: {sql: `orders.id IN (${CHANGED_ORDER_IDS})`, params: []},
    refundFilter: {
      sql: `refunds.orderId IN (${CHANGED_ORDER_IDS})`,
      params: [],
    },
    sequenceLimit,
  });
  // SQLite sorts fastest when the first column decides.
  const keyColumns = 'productId, month, locationId, taxRate';
  return `INSERT OR REPLACE INTO monthlyProductSales (${keyColumns}, ${LINE_MEASURES.join(
    ', ',
  )})
    SELECT ${keyColumns}, ${LINE_MEASURES.map(
    measure => `COALESCE(cached.${measure}, 0) ${operator} changes.${measure}`,
  ).join(', ')}
    FROM (
      SELECT strftime('%s', localTime / 1000, 'unixepoch', 'start of month') * 1000 AS month,
        productId, locationId, taxRate, ${selectSums(LINE_MEASURES)}
      FROM (${facts.sql}) GROUP BY ${keyColumns}
    ) AS changes
    LEFT JOIN monthlyProductSales AS cached USING (${keyColumns})`;
}

const SUBTRACT_EARLIER_SALES = createMonthlySalesStatement('-', '?1');
const ADD_CURRENT_SALES = createMonthlySalesStatement('+');

/**
 * Takes out what the changed orders contributed in their old state, and adds their
 * new state, so rows may arrive in any order. A new order starts as an invoice,
 * which contributes nothing.
 */
async function refreshOrderCaches(transaction, firstSequence) {
  await transaction.query(SUBTRACT_EARLIER_SALES, [firstSequence]);
  await refreshOrderStates(transaction, firstSequence);
  await transaction.query(ADD_CURRENT_SALES, [firstSequence]);
}

/** Tables that hold only derived values. */
export const CACHE_TABLES = ['stockLevels', 'monthlyProductSales'];

const CACHES = [
  {sourceTables: ['stockMoves'], refresh: addStockMovesToLevels},
  {
    sourceTables: ['stockMoves', 'products'],
    refresh: refreshSoldQuantities,
    isDeferrable: true,
  },
  {sourceTables: ORDER_STATE_TABLES, refresh: refreshOrderCaches},
];

/**
 * Accounts for the rows of `tables` (a Set) written from `firstSequence` on. `isBulkLoad`
 * skips the best-selling order, so the caller ends its load with refreshAllSoldQuantities.
 */
export async function refreshCaches(
  transaction,
  {tables, firstSequence, isBulkLoad},
) {
  for (const {sourceTables, refresh, isDeferrable} of CACHES) {
    const isDeferred = isBulkLoad && isDeferrable;
    if (!isDeferred && sourceTables.some(table => tables.has(table))) {
      await refresh(transaction, firstSequence);
    }
  }
}
