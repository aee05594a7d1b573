import {getColumnList} from '../rows';
import {queryByValues} from '../sql';

/* Deliveries, stock counts and the reorder list. */

export function listDeliveries(executor, {id, offset = 0, limit = -1}) {
  return executor.query(
    `SELECT ${getColumnList(
      'deliveries',
    )}, suppliers.name AS supplierName, users.name AS userName,
      (SELECT SUM(qty * unitCost) FROM deliveryLines WHERE deliveryId = deliveries.id) AS totalCost
    FROM deliveries
    LEFT JOIN suppliers ON suppliers.id = supplierId
    LEFT JOIN users ON users.id = userId
    ${id ? 'WHERE deliveries.id = ?' : ''}
    ORDER BY deliveries.mutationSequence DESC LIMIT ? OFFSET ?`,
    [...(id ? [id] : []), limit, offset],
  );
}

export function listStockCounts(executor, {id, offset = 0, limit = -1}) {
  const sumLines = expression =>
    `(SELECT SUM(${expression}) FROM stockCountLines WHERE stockCountId = stockCounts.id)`;
  return executor.query(
    `SELECT ${getColumnList(
      'stockCounts',
    )}, users.name AS userName, locations.name AS locationName,
      ${sumLines('1')} AS productCount,
      ${sumLines(
        '(countedQuantity - expectedQuantity) * unitCost',
      )} AS differenceValue
    FROM stockCounts
    LEFT JOIN users ON users.id = userId
    LEFT JOIN locations ON locations.id = locationId
    ${id ? 'WHERE stockCounts.id = ?' : ''}
    ORDER BY stockCounts.mutationSequence DESC LIMIT ? OFFSET ?`,
    [...(id ? [id] : []), limit, offset],
  );
}

/** Returns the active products that have a reorder level and are at or below it. */
export function listProductsToReorder(executor, locationId) {
  return executor.query(
    `SELECT products.id, products.name, sku, barcode, cost, reorderLevel, COALESCE(quantity, 0) AS stock,
      suppliers.id AS supplierId, suppliers.name AS supplierName, suppliers.email AS supplierEmail
    FROM products
    LEFT JOIN stockLevels ON productId = products.id AND locationId = ?
    LEFT JOIN suppliers ON suppliers.id = supplierId
    WHERE products.archived = 0 AND products.deletedAt IS NULL
      AND reorderLevel > 0 AND COALESCE(quantity, 0) <= reorderLevel
    ORDER BY suppliers.id IS NULL, suppliers.sortName, products.sortName`,
    [locationId],
  );
}

/** Returns the moves of goods (sales, returns, deliveries) after `startTime` and up to `endTime`, leaving out those that set the stock. */
export function findGoodsMoves(
  executor,
  {locationId, productIds, startTime, endTime},
) {
  return queryByValues(
    executor,
    `SELECT productId, delta, createdAt FROM stockMoves
    WHERE locationId = ? AND createdAt > ? AND createdAt <= ?
      AND (orderId IS NOT NULL OR reason = 'delivery') AND productId IN (?)`,
    productIds,
    [locationId, startTime, endTime],
  );
}
