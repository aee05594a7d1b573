/* The stock of the active products, and of archived ones that still have some, at one location or all. */
import {joinConditions} from '../sql';
import {selectName} from './facts';
import {mergeSums, queryByRowChunks} from './scopes';

export const STOCK_MEASURES = [
  'productCount',
  'lowStockCount',
  'stock',
  'valueAtCost',
  'valueAtPrice',
];

// Negative stock is a counting error, and has no value.
const VALUE_AT_COST = 'MAX(stock, 0) * cost';
const VALUE_AT_PRICE = 'MAX(stock, 0) * COALESCE(price, 0)';

/** By column key of the inventory report. */
const SORT_VALUES = {
  product: 'sortName',
  category: selectName('categories', 'categoryId', 'sortName'),
  stock: 'stock',
  unitCost: 'cost',
  price: 'COALESCE(price, -1)',
  valueAtCost: VALUE_AT_COST,
  valueAtPrice: VALUE_AT_PRICE,
};

/** Runs `createSql(source)` on each part of the catalog. `source` has the columns of `products`, and `stock`. */
function queryStock(executor, locationId, createSql) {
  const levels = joinConditions([
    ['productId = products.id'],
    locationId && ['locationId = ?', locationId],
  ]);
  return queryByRowChunks(
    executor,
    'products',
    ([chunkSql, ...chunkParams]) => {
      // OFFSET keeps SQLite from repeating the subquery for each use of `stock`.
      const source = `(
      SELECT id, name, sortName, sku, categoryId, supplierId, price, cost, reorderLevel,
        (SELECT COALESCE(SUM(quantity), 0) FROM stockLevels WHERE ${levels.sql}) AS stock
      FROM products WHERE ${chunkSql} AND +deletedAt IS NULL AND (+archived = 0 OR stock <> 0)
      LIMIT -1 OFFSET 0
    )`;
      return executor.query(createSql(source), [
        ...levels.params,
        ...chunkParams,
      ]);
    },
  );
}

/**
 * Returns, from each part of the catalog, the first `rowLimit` products by `sort`
 * (all for -1). The first of the whole catalog are among them, by `sortValue`, then `id`.
 */
export async function listStockCandidates(
  executor,
  locationId,
  {sort, rowLimit},
) {
  const direction = sort.isDescending ? 'DESC' : 'ASC';
  const rows = await queryStock(
    executor,
    locationId,
    source => `SELECT id, name AS product, sku, categoryId, price, cost AS unitCost, reorderLevel, stock,
        ${VALUE_AT_COST} AS valueAtCost, ${VALUE_AT_PRICE} AS valueAtPrice, ${
      SORT_VALUES[sort.key]
    } AS sortValue
      FROM ${source} ORDER BY sortValue ${direction}, id ${direction} LIMIT ${Number(
      rowLimit,
    )}`,
  );
  // An edit between two chunks moves a product to a later rowid.
  return mergeSums(rows, 'id', []);
}

/** Returns the STOCK_MEASURES by supplier `id`. */
export async function sumStockBySupplier(executor, locationId) {
  const rows = await queryStock(
    executor,
    locationId,
    source => `SELECT supplierId AS id, COUNT(*) AS productCount, SUM(stock <= reorderLevel) AS lowStockCount,
        SUM(stock) AS stock, SUM(${VALUE_AT_COST}) AS valueAtCost, SUM(${VALUE_AT_PRICE}) AS valueAtPrice
      FROM ${source} GROUP BY supplierId`,
  );
  return mergeSums(rows, 'id', STOCK_MEASURES);
}
