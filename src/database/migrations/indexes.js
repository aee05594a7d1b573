export const INDEX_STATEMENTS = [
  // Only invoices are looked up by status, and only paid orders by the time of payment.
  'DROP INDEX ordersByStatus',
  "CREATE INDEX invoicesByTime ON orders (createdAt) WHERE status = 'invoice'",
  'DROP INDEX ordersByPaidTime',
  'CREATE INDEX ordersByPaidTime ON orders (paidLocalTime) WHERE paidLocalTime IS NOT NULL',
  // Gives an order's first settlement without sorting.
  'DROP INDEX settlementsByOrder',
  'CREATE INDEX settlementsByOrder ON settlements (orderId, createdAt, id)',
  'CREATE INDEX productsByCategory ON products (categoryId, deletedAt)',
];
