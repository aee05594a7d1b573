/** Lists every active location, and any other that still holds the product. */
export function listStockByLocation(executor, productId) {
  return executor.query(
    `SELECT locations.id, name, COALESCE(quantity, 0) AS quantity
    FROM locations LEFT JOIN stockLevels ON productId = ? AND locationId = locations.id
    WHERE (archived = 0 AND deletedAt IS NULL) OR quantity <> 0
    ORDER BY sortName`,
    [productId],
  );
}

export function listStockMoves(executor, {productId, offset = 0, limit = -1}) {
  return executor.query(
    `SELECT moves.id, delta, reason, countedQuantity, moves.createdAt, moves.utcOffset, orderId,
      printedNumber, users.name AS userName, locations.name AS locationName
    FROM stockMoves AS moves
    LEFT JOIN orders ON orders.id = orderId
    LEFT JOIN users ON users.id = moves.userId
    LEFT JOIN locations ON locations.id = moves.locationId
    WHERE productId = ? ORDER BY moves.createdAt DESC, moves.rowid DESC LIMIT ? OFFSET ?`,
    [productId, limit, offset],
  );
}
