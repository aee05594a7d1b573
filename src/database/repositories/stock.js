import {queryByValues} from '../sql';

export function findStockLevels(executor, productIds) {
  return queryByValues(
    executor,
    'SELECT productId, locationId, quantity FROM stockLevels WHERE productId IN (?)',
    productIds,
  );
}

/** Returns the moves that set the products' stock at a location, with their corrections. */
export function findStockAdjustments(executor, locationId, productIds) {
  return queryByValues(
    executor,
    `SELECT id, productId, delta, countedQuantity, adjustmentTotal, createdAt
    FROM stockMoves INDEXED BY stockMovesByOrder
    WHERE orderId IS NULL AND reason <> 'delivery' AND locationId = ? AND productId IN (?)`,
    productIds,
    [locationId],
  );
}
