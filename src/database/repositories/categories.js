import {decodeRow, getColumnList} from '../rows';

export async function getNextCategorySortOrder(executor) {
  const {sortOrder} = await executor.queryOne(
    'SELECT COALESCE(MAX(sortOrder) + 1, 0) AS sortOrder FROM categories WHERE deletedAt IS NULL',
  );
  return sortOrder;
}

/** Returns a Map from category id to the number of its undeleted products. */
export async function countProductsByCategory(executor) {
  const rows = await executor.query(
    'SELECT categoryId, COUNT(*) AS productCount FROM products WHERE deletedAt IS NULL GROUP BY categoryId',
  );
  return new Map(rows.map(row => [row.categoryId, row.productCount]));
}

/** Includes archived products. */
export async function findCategoryProducts(executor, categoryId) {
  const rows = await executor.query(
    `SELECT ${getColumnList(
      'products',
    )} FROM products WHERE categoryId = ? AND deletedAt IS NULL`,
    [categoryId],
  );
  return rows.map(decodeRow);
}
