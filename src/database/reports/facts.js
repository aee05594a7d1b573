/*
 * Facts are the rows that every sales figure sums: one per paid order or line, at
 * the time of payment, and one per refund or refunded line, at the refund's own.
 * CROSS JOIN fixes the join order, and `+status` keeps the status index out of the plan.
 */

export const IS_ORDER_COUNTED =
  "+orders.status IN ('paid', 'partially_refunded', 'refunded')";

export const ORDER_MEASURES = [
  'orderCount',
  'refundCount',
  'discounts',
  'sales',
  'refunds',
  'tax',
];

/** `tax`, `cost` and `orderDiscounts` are net of refunds. */
export const LINE_MEASURES = [
  'soldQty',
  'refundedQty',
  'discounts',
  'sales',
  'refunds',
  'tax',
  'cost',
  'orderDiscounts',
];

export function selectLocalTime(table) {
  return `(${table}.createdAt + ${table}.utcOffset * 60000)`;
}

/** A row may arrive before the record that it names. */
export function selectName(table, idSql, column = 'name') {
  return `COALESCE((SELECT ${column} FROM ${table} WHERE id = ${idSql}), '')`;
}

export function selectSums(measures) {
  return measures.map(measure => `SUM(${measure}) AS ${measure}`).join(', ');
}

/** `saleFilter` and `refundFilter` are `{sql, params}`, and so is the result. */
export function selectOrderFacts({saleFilter, refundFilter}) {
  return {
    sql: `SELECT paidLocalTime AS localTime, userId,
        1 AS orderCount, 0 AS refundCount, discountTotal AS discounts, total AS sales, 0 AS refunds, tax
      FROM orders
      WHERE ${IS_ORDER_COUNTED} AND ${saleFilter.sql}
      UNION ALL
      SELECT ${selectLocalTime(
        'refunds',
      )}, orders.userId, 0, 1, 0, 0, refunds.total, -refunds.tax
      FROM refunds CROSS JOIN orders ON orders.id = refunds.orderId
      WHERE ${IS_ORDER_COUNTED} AND ${refundFilter.sql}`,
    params: [...saleFilter.params, ...refundFilter.params],
  };
}

/** Returns the order line's `orderDiscountShare` for `qtySql` units, half-up. */
function selectDiscountShare(qtySql) {
  return `((2 * orderDiscountShare * ${qtySql} + lineQty) / (2 * lineQty))`;
}

/** Quantities are cumulative and capped, so refunds never take back more than the line held. */
function selectRefundedLineFacts(refundFilter, sequenceLimit) {
  const isVisible = table =>
    sequenceLimit === undefined
      ? '1'
      : `${table}.mutationSequence < ${sequenceLimit}`;
  const qtyBefore = 'MIN(lineQty, earlierQty)';
  const qtyAfter = 'MIN(lineQty, earlierQty + qty)';
  return `SELECT localTime, locationId, productId, taxRate,
      0, ${qtyAfter} - ${qtyBefore}, 0, 0, total, -tax,
      unitCost * (${qtyBefore} - ${qtyAfter}),
      ${selectDiscountShare(qtyBefore)} - ${selectDiscountShare(qtyAfter)}
    FROM (
      SELECT ${selectLocalTime(
        'refunds',
      )} AS localTime, refunds.locationId AS locationId,
        orderLines.productId AS productId, taxRate, unitCost, orderDiscountShare, orderLines.qty AS lineQty,
        refundLines.qty AS qty, refundLines.total AS total, refundLines.tax AS tax,
        (
          SELECT COALESCE(SUM(earlier.qty), 0) FROM refundLines AS earlier INDEXED BY refundLinesByOrder
          WHERE earlier.orderId = orders.id AND earlier.orderLineId = orderLines.id
            AND earlier.id < refundLines.id AND ${isVisible('earlier')}
        ) AS earlierQty
      FROM refunds
      CROSS JOIN orders ON orders.id = refunds.orderId
      CROSS JOIN refundLines ON refundLines.refundId = refunds.id
      CROSS JOIN orderLines ON orderLines.id = refundLines.orderLineId
      WHERE ${IS_ORDER_COUNTED} AND ${isVisible('+refunds')} AND ${
    refundFilter.sql
  }
    )`;
}

/** Like selectOrderFacts, by line. `sequenceLimit` is SQL, and hides the refunds written from that sequence on. */
export function selectLineFacts({saleFilter, refundFilter, sequenceLimit}) {
  return {
    sql: `SELECT paidLocalTime AS localTime, paidLocationId AS locationId, productId, taxRate,
        qty AS soldQty, 0 AS refundedQty, lineDiscount + orderDiscountShare AS discounts,
        orderLines.total AS sales, 0 AS refunds, orderLines.tax AS tax,
        unitCost * qty AS cost, orderDiscountShare AS orderDiscounts
      FROM orders CROSS JOIN orderLines ON orderLines.orderId = orders.id
      WHERE ${IS_ORDER_COUNTED} AND ${saleFilter.sql}
      UNION ALL ${selectRefundedLineFacts(refundFilter, sequenceLimit)}`,
    params: [...saleFilter.params, ...refundFilter.params],
  };
}
