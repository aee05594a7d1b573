import {decodeRow, getColumnList} from '../rows';
import {getSearchConditions} from '../searchColumns';
import {joinConditions} from '../sql';

/** Lists the records of a mutable table that are not deleted. A `limit` of -1 lists all. */
export async function listRecords(
  executor,
  table,
  {search, isArchived = false, offset = 0, limit = -1} = {},
) {
  const where = joinConditions([
    ['archived = ? AND deletedAt IS NULL', isArchived],
    ...getSearchConditions(table, search),
  ]);
  const rows = await executor.query(
    `SELECT ${getColumnList(table)} FROM ${table} WHERE ${where.sql}
    ORDER BY ${
      table === 'categories' ? 'sortOrder, sortName' : 'sortName'
    } LIMIT ? OFFSET ?`,
    [...where.params, limit, offset],
  );
  return rows.map(decodeRow);
}

/** For each table, the rows that keep one of its records in use. */
const USAGE_SOURCES = {
  products: [
    "stockMoves WHERE productId = ? AND (orderId IS NOT NULL OR reason IN ('delivery', 'count'))",
    // Without a bound on its column, SQLite 3.9 does not use the index of invoices.
    "orders CROSS JOIN orderLines ON orderId = orders.id WHERE status = 'invoice' AND createdAt >= 0 AND productId = ?",
  ],
  categories: ['products WHERE categoryId = ? AND deletedAt IS NULL'],
  customers: ['orders WHERE customerId = ?'],
  suppliers: [
    'products WHERE supplierId = ? AND deletedAt IS NULL',
    'deliveries WHERE supplierId = ?',
  ],
  users: ['mutations WHERE userId = ?'],
  locations: [
    'orders',
    'stockLevels',
    'payments',
    'shifts',
    'noSaleEvents',
  ].map(table => `${table} WHERE locationId = ?`),
  discounts: ['promoCodes WHERE discountId = ? AND deletedAt IS NULL'],
  promoCodes: ['orders WHERE promoCodeId = ?'],
};

export async function isRecordInUse(executor, table, id) {
  for (const source of USAGE_SOURCES[table]) {
    if (
      await executor.queryOne(`SELECT 1 AS isUsed FROM ${source} LIMIT 1`, [id])
    ) {
      return true;
    }
  }
  return false;
}
