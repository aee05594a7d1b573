/*
 * Only a mutation from another device can put an order, a gift card or a promo code
 * in conflict. Such a subject is noted on arrival, so a listing never scans history.
 */

function selectExcessRefund(orderId, expression) {
  return `(SELECT ${expression} FROM orderLines WHERE orderLines.orderId = ${orderId} AND qty < (
    SELECT SUM(qty) FROM refundLines
    WHERE refundLines.orderId = orderLines.orderId AND orderLineId = orderLines.id
  ))`;
}

const EXCESS_REFUND_AMOUNT = `SUM((
  SELECT SUM(total) FROM refundLines
  WHERE refundLines.orderId = orderLines.orderId AND orderLineId = orderLines.id
) - total)`;

/** The two differ when the trashing register lacked a payment, a refund or another trashing. */
const QUANTITY_RETURNED_BY_TRASH = `(
  SELECT COALESCE(SUM(delta), 0) FROM stockMoves WHERE orderId = subjectId AND reason = 'trash'
)`;
const QUANTITY_PAID_AND_UNREFUNDED = `(
  SELECT COALESCE(SUM(MAX(0, qty - (
    SELECT COALESCE(SUM(qty), 0) FROM refundLines
    WHERE refundLines.orderId = orderLines.orderId AND orderLineId = orderLines.id
  ))), 0) FROM orderLines
  WHERE orderLines.orderId = subjectId AND EXISTS (SELECT 1 FROM settlements WHERE orderId = subjectId)
)`;

const ORDER_LABEL = '(SELECT printedNumber FROM orders WHERE id = subjectId)';
const GIFT_CARD_LABEL = '(SELECT code FROM giftCards WHERE id = subjectId)';
const GIFT_CARD_BALANCE =
  '(SELECT SUM(delta) FROM giftCardEntries WHERE giftCardId = subjectId)';

/**
 * SQL fragments over `subjectId`. `subjects` maps a table to the column that names the
 * subject, and `events` are the rows involved; `latest` is the last of them.
 * With `rowFilter`, each subject of a matching row is noted, whether or not `condition` holds yet.
 */
const CONFLICTS = {
  orderOverpaid: {
    subjects: {settlements: 'orderId'},
    events: 'settlements WHERE orderId = subjectId',
    condition:
      '(SELECT COUNT(*) FROM settlements WHERE orderId = subjectId) > 1',
    label: ORDER_LABEL,
    amount: `(SELECT SUM(amount - rounding) FROM payments WHERE orderId = subjectId AND kind = 'sale')
      - (SELECT total FROM orders WHERE id = subjectId)`,
  },
  orderOverRefunded: {
    subjects: {refunds: 'orderId', orders: 'id'},
    events: 'refunds WHERE orderId = subjectId',
    condition: `EXISTS (SELECT 1 FROM refunds WHERE orderId = subjectId)
      AND EXISTS ${selectExcessRefund('subjectId', '1')}`,
    label: ORDER_LABEL,
    amount: selectExcessRefund('subjectId', EXCESS_REFUND_AMOUNT),
  },
  orderTrashedConcurrently: {
    subjects: {stockMoves: 'orderId'},
    rowFilter: "reason = 'order_correction'",
    events: 'trashRecords WHERE orderId = subjectId',
    condition: `${QUANTITY_RETURNED_BY_TRASH} <> ${QUANTITY_PAID_AND_UNREFUNDED}`,
    label: ORDER_LABEL,
    amount: '(SELECT SUM(amount) FROM payments WHERE orderId = subjectId)',
  },
  giftCardOverdrawn: {
    subjects: {giftCardEntries: 'giftCardId'},
    events: 'giftCardEntries WHERE giftCardId = subjectId AND delta < 0',
    condition: `${GIFT_CARD_BALANCE} < 0`,
    label: GIFT_CARD_LABEL,
    amount: `-${GIFT_CARD_BALANCE}`,
  },
  giftCardIssuedTwice: {
    subjects: {giftCardEntries: 'giftCardId'},
    events: "giftCardEntries WHERE giftCardId = subjectId AND reason = 'issue'",
    condition:
      "(SELECT COUNT(*) FROM giftCardEntries WHERE giftCardId = subjectId AND reason = 'issue') > 1",
    label: GIFT_CARD_LABEL,
    amount: 'latest.delta',
  },
  promoCodeOverused: {
    subjects: {orders: 'promoCodeId', promoCodes: 'id'},
    events: "orders WHERE promoCodeId = subjectId AND status <> 'trashed'",
    condition: `EXISTS (
      SELECT 1 FROM promoCodes WHERE id = subjectId AND maxUses IS NOT NULL AND maxUses < (
        SELECT COUNT(*) FROM orders WHERE promoCodeId = subjectId AND status <> 'trashed'
      ))`,
    label: '(SELECT code FROM promoCodes WHERE id = subjectId)',
    amount: 'latest.discountTotal',
  },
};

/** Checks the subjects of the rows in `tables` (a Set) written from `firstSequence` on. */
export async function addReviewCandidates(
  transaction,
  {tables, firstSequence},
) {
  for (const [kind, conflict] of Object.entries(CONFLICTS)) {
    const {subjects, rowFilter, condition} = conflict;
    const selects = Object.entries(subjects)
      .filter(([table]) => tables.has(table))
      .map(
        ([table, column]) =>
          `SELECT DISTINCT ${column} AS subjectId FROM ${table} INDEXED BY ${table}ByMutation
          WHERE mutationSequence >= ? AND ${rowFilter ?? 1}`,
      );
    if (selects.length > 0) {
      // LIMIT keeps SQLite from evaluating the condition before DISTINCT.
      await transaction.query(
        `INSERT OR IGNORE INTO reviewCandidates (kind, subjectId)
        SELECT '${kind}', subjectId FROM (${selects.join(' UNION ')} LIMIT -1)
        WHERE ${rowFilter ? 1 : condition}`,
        selects.map(() => firstSequence),
      );
    }
  }
}

function selectConflicts([kind, {events, condition, label, amount}]) {
  const [eventTable] = events.split(' ');
  return `SELECT '${kind}' AS kind, subjectId, ${label} AS label, ${amount} AS amount,
      '${kind}:' || subjectId || ':' || (SELECT COUNT(*) FROM ${events}) AS reviewKey,
      latest.userId, latest.createdAt
    FROM reviewCandidates CROSS JOIN ${eventTable} AS latest
    WHERE reviewCandidates.kind = '${kind}' AND ${condition}
      AND latest.id = (SELECT id FROM ${events} ORDER BY +createdAt DESC, +id DESC LIMIT 1)`;
}

/** Lists the conflicts that still hold. One more event changes `reviewKey`, so it shows again. */
export function listConflicts(executor) {
  return executor.query(
    Object.entries(CONFLICTS).map(selectConflicts).join(' UNION ALL '),
  );
}

export function listOrdersAfter(executor, {time, limit}) {
  return executor.query(
    `SELECT 'futureOrder' AS kind, id AS subjectId, printedNumber AS label, total AS amount,
      'futureOrder:' || id AS reviewKey, userId, createdAt
    FROM orders INDEXED BY ordersByTime WHERE createdAt > ? AND status <> 'trashed'
      AND NOT EXISTS (SELECT 1 FROM reviewResolutions WHERE reviewKey = 'futureOrder:' || orders.id)
    ORDER BY createdAt DESC LIMIT ?`,
    [time, limit],
  );
}
