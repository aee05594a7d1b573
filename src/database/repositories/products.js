import {getBarcodeVariants} from '@tillwell/core';
import {decodeRow, getColumnList} from '../rows';
import {getSearchConditions} from '../searchColumns';
import {joinConditions, queryByValues} from '../sql';

const SORT_ORDERS = {
  name: 'products.sortName',
  price: 'products.price, products.sortName',
  bestSelling: 'products.soldQuantity DESC, products.sortName',
};

/** Its one parameter is the location. Unlike a join, it is not evaluated for rows that OFFSET skips. */
const STOCK =
  'COALESCE((SELECT quantity FROM stockLevels WHERE productId = products.id AND locationId = ?), 0)';
const SELECT_PRODUCTS = `SELECT ${getColumnList(
  'products',
)}, ${STOCK} AS stock FROM products`;

/** The longest term rejects the most rows, so it is tested first. */
function getOrderedSearchConditions(search) {
  return getSearchConditions('products', search).sort(
    ([, term], [, otherTerm]) => otherTerm.length - term.length,
  );
}

export async function searchProducts(
  executor,
  locationId,
  {
    search,
    categoryId,
    supplierId,
    isLowStock,
    isArchived = false,
    sort = 'name',
    offset = 0,
    limit = -1,
  },
) {
  const where = joinConditions([
    // A partial index applies only to a literal, not to a bound parameter.
    [`archived = ${isArchived ? 1 : 0} AND deletedAt IS NULL`],
    // `+` keeps the index of the sort order in the plan, which ends at `limit`.
    categoryId && ['+categoryId = ?', categoryId],
    supplierId && ['supplierId = ?', supplierId],
    ...getOrderedSearchConditions(search),
    isLowStock && [`${STOCK} <= reorderLevel`, locationId],
  ]);
  const rows = await executor.query(
    `${SELECT_PRODUCTS} WHERE ${where.sql} ORDER BY ${SORT_ORDERS[sort]} LIMIT ? OFFSET ?`,
    [locationId, ...where.params, limit, offset],
  );
  return rows.map(decodeRow);
}

async function findProducts(executor, locationId, column, values) {
  const rows = await queryByValues(
    executor,
    `${SELECT_PRODUCTS} WHERE ${column} IN (?)`,
    values,
    [locationId],
  );
  return rows.map(decodeRow);
}

/* These three include archived and deleted products. */

export function findProductsByIds(executor, locationId, ids) {
  return findProducts(executor, locationId, 'products.id', ids);
}

export function findProductsByBarcode(executor, locationId, barcode) {
  return findProducts(
    executor,
    locationId,
    'barcode',
    getBarcodeVariants(barcode),
  );
}

export function findProductsBySku(executor, locationId, sku) {
  return findProducts(executor, locationId, 'sku COLLATE NOCASE', [sku]);
}

export async function hasPricedRecords(executor) {
  const {hasRows} = await executor.queryOne(
    `SELECT EXISTS (SELECT 1 FROM products WHERE deletedAt IS NULL)
      OR EXISTS (SELECT 1 FROM discounts WHERE kind = 'amount' AND deletedAt IS NULL) AS hasRows`,
  );
  return Boolean(hasRows);
}
