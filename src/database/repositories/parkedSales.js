/** Lists a location's parked sales, newest first, without their carts. */
export function listParkedSales(executor, locationId) {
  return executor.query(
    `SELECT parkedSales.id, parkedSales.name, total, itemCount, createdAt, users.name AS userName
    FROM parkedSales LEFT JOIN users ON users.id = userId
    WHERE parkedSales.deletedAt IS NULL AND locationId = ?
    ORDER BY createdAt DESC, parkedSales.id DESC`,
    [locationId],
  );
}
