import {getBarcodeVariants} from '@tillwell/core';
import {decodeRow, getColumnList} from '../rows';
import {getSearchConditions} from '../searchColumns';
import {joinConditions, queryByValues} from '../sql';

const SORT_ORDERS = {
  name: 'products.sortName',
  price: 'products.price, products.sortName',
  bestSelling: 'products.soldQuantity DESC, products.sortName',
};

/** Its one parameter is the location whose `stock` is selected. */
const SELECT_PRODUCTS = `SELECT ${getColumnList(
  'products',
)}, COALESCE(stockLevels.quantity, 0) AS stock
  FROM products
  LEFT JOIN stockLevels ON productId = products.id AND locationId = ?`;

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
    ['archived = ? AND deletedAt IS NULL', isArchived],
    categoryId && ['categoryId = ?', categoryId],
    supplierId && ['supplierId = ?', supplierId],
    ...getSearchConditions('products', search),
    isLowStock && ['COALESCE(stockLevels.quantity, 0) <= reorderLevel'],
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
