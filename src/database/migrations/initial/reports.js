export const REPORT_STATEMENTS = [
  // Caches the sums of the line facts by local month; caches.js maintains it.
  `CREATE TABLE monthlyProductSales (
    month INTEGER NOT NULL,
    productId TEXT NOT NULL,
    locationId TEXT NOT NULL,
    taxRate REAL NOT NULL,
    soldQty INTEGER NOT NULL,
    refundedQty INTEGER NOT NULL,
    discounts INTEGER NOT NULL,
    sales INTEGER NOT NULL,
    refunds INTEGER NOT NULL,
    tax INTEGER NOT NULL,
    cost INTEGER NOT NULL,
    orderDiscounts INTEGER NOT NULL,
    PRIMARY KEY (month, productId, locationId, taxRate)
  ) WITHOUT ROWID`,
];
