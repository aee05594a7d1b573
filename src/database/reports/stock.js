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

/** Runs `createSql(source)`. `source` has the columns of `products` and `stock`, for the products that meet `condition`. */
function queryStock(executor, {locationId, condition}, createSql) {
  const levels = joinConditions([
    ['productId = products.id'],
    locationId && ['locationId = ?', locationId],
  ]);
  const [conditionSql, ...conditionParams] = condition;
  // OFFSET keeps SQLite from repeating the subquery for each use of `stock`.
  const source = `(
    SELECT id, name, sortName, sku, categoryId, supplierId, price, cost, reorderLevel,
      (SELECT COALESCE(SUM(quantity), 0) FROM stockLevels WHERE ${levels.sql}) AS stock
    FROM products WHERE ${conditionSql} AND +deletedAt IS NULL AND (+archived = 0 OR stock <> 0)
    LIMIT -1 OFFSET 0
  )`;
  return executor.query(createSql(source), [
    ...levels.params,
    ...conditionParams,
  ]);
}

function queryStockByChunks(executor, locationId, createSql) {
  return queryByRowChunks(executor, 'products', condition =>
    queryStock(executor, {locationId, condition}, createSql),
  );
}

/**
 * Returns candidates for the first `rowLimit` products by `sort` (all for -1).
 * The first of the whole catalog are among them, by `sortValue`, then `id`.
 */
export async function listStockCandidates(
  executor,
  locationId,
  {sort, rowLimit},
) {
  const direction = sort.isDescending ? 'DESC' : 'ASC';
  const ordering = `${direction}, id ${direction} LIMIT ${Number(rowLimit)}`;
  const createSql =
    source => `SELECT id, name AS product, sku, categoryId, price, cost AS unitCost, reorderLevel, stock,
      ${VALUE_AT_COST} AS valueAtCost, ${VALUE_AT_PRICE} AS valueAtPrice, ${
      SORT_VALUES[sort.key]
    } AS sortValue
    FROM ${source} ORDER BY sortValue ${ordering}`;

  if (sort.key === 'product' && rowLimit !== -1) {
    // The indexes of names spare a pass over the catalog. SQLite 3.9 needs the bound to use that of archived products.
    const condition = [
      `rowid IN (
        SELECT rowid FROM products WHERE archived = 1 AND sortName >= '' UNION ALL SELECT * FROM (
          SELECT rowid FROM products WHERE archived = 0 AND deletedAt IS NULL ORDER BY sortName ${ordering}
        )
      )`,
    ];
    return queryStock(executor, {locationId, condition}, createSql);
  }
  const rows = await queryStockByChunks(executor, locationId, createSql);
  // An edit between two chunks moves a product to a later rowid.
  return mergeSums(rows, 'id', []);
}

/** Returns the STOCK_MEASURES by supplier `id`. */
export async function sumStockBySupplier(executor, locationId) {
  const rows = await queryStockByChunks(
    executor,
    locationId,
    source => `SELECT supplierId AS id, COUNT(*) AS productCount, SUM(stock <= reorderLevel) AS lowStockCount,
        SUM(stock) AS stock, SUM(${VALUE_AT_COST}) AS valueAtCost, SUM(${VALUE_AT_PRICE}) AS valueAtPrice
      FROM ${source} GROUP BY supplierId`,
  );
  return mergeSums(rows, 'id', STOCK_MEASURES);
}
