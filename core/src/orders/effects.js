import {
  groupBy,
  indexById,
  sortChronologically,
  sumBy,
} from '../collections.js';

/** The tables whose rows carry an `orderId`. With `orders` they form an order's ledger. */
export const ORDER_LEDGER_TABLES = [
  'orderLines',
  'settlements',
  'payments',
  'refunds',
  'refundLines',
  'trashRecords',
  'stockMoves',
  'giftCardEntries',
];

/** Returns a ledger with the rows of all `parts`; a part may omit tables. */
export function mergeLedgers(...parts) {
  return Object.fromEntries(
    ['orders', ...ORDER_LEDGER_TABLES].map(table => [
      table,
      parts.flatMap(part => part[table] ?? []),
    ]),
  );
}

function getExpectedStockMoves(ledger, settlement) {
  const {locationId} = settlement;
  const refundsById = indexById(ledger.refunds);
  const refundLines = sortChronologically(
    ledger.refundLines.map(line => ({
      ...refundsById.get(line.refundId),
      ...line,
    })),
  );
  const refundLinesByLineId = groupBy(refundLines, line => line.orderLineId);
  const moves = [];
  for (const {id, productId, qty} of ledger.orderLines) {
    moves.push({productId, locationId, delta: -qty});
    let unrefundedQty = qty;
    for (const refundLine of refundLinesByLineId.get(id) ?? []) {
      const returnedQty = Math.min(refundLine.qty, unrefundedQty);
      unrefundedQty -= returnedQty;
      if (!refundLine.isDamaged) {
        moves.push({
          productId,
          locationId: refundLine.locationId,
          delta: returnedQty,
        });
      }
    }
    if (ledger.trashRecords.length > 0) {
      moves.push({productId, locationId, delta: unrefundedQty});
    }
  }
  return moves;
}

function getExpectedGiftCardEntries(ledger, settlement) {
  const payments = sortChronologically(ledger.payments);
  const refundPayments = payments.filter(payment => payment.kind === 'refund');
  const entries = payments
    .filter(payment => payment.sourceId === settlement.id && payment.giftCardId)
    .map(({giftCardId, amount}) => ({giftCardId, delta: -amount}));

  // Money handed back cannot be recalled, so only card credits are capped.
  const handedBackAmount = sumBy(
    refundPayments.filter(payment => !payment.giftCardId),
    payment => payment.rounding - payment.amount,
  );
  let unrefundedAmount = Math.max(0, ledger.orders[0].total - handedBackAmount);
  function creditCard(giftCardId, amount) {
    const delta = Math.max(0, Math.min(amount, unrefundedAmount));
    unrefundedAmount -= delta;
    entries.push({giftCardId, delta});
  }

  refundPayments
    .filter(payment => payment.giftCardId)
    .forEach(payment => creditCard(payment.giftCardId, -payment.amount));
  if (ledger.trashRecords.length > 0) {
    subtractDeltas(entries, [], ['giftCardId']).forEach(entry =>
      creditCard(entry.giftCardId, -entry.delta),
    );
  }
  return entries;
}

/** Returns the differences in `delta` that are not 0, per distinct value of `keyFields`. */
function subtractDeltas(expectedRows, actualRows, keyFields) {
  const sumsByKey = new Map();
  function addDelta(row, delta) {
    const key = keyFields.map(field => row[field]).join('/');
    const sum = sumsByKey.get(key);
    if (sum) {
      sum.delta += delta;
    } else {
      sumsByKey.set(key, {row, delta});
    }
  }
  expectedRows.forEach(row => addDelta(row, row.delta));
  actualRows.forEach(row => addDelta(row, -row.delta));
  return [...sumsByKey.values()]
    .filter(({delta}) => delta !== 0)
    .map(({row, delta}) => ({
      ...Object.fromEntries(keyFields.map(field => [field, row[field]])),
      delta,
    }));
}

/**
 * Returns the stock moves and gift card entries that one order's `ledger` lacks
 * under the rules. A sale, a refund and a trashing get their effects from this
 * function, and so does a host that reconciles two registers' conflicting actions.
 * Only the earliest settlement counts: an order is paid once.
 */
export function getMissingOrderEffects(ledger) {
  const [settlement] = sortChronologically(ledger.settlements);
  return {
    stockMoves: subtractDeltas(
      settlement ? getExpectedStockMoves(ledger, settlement) : [],
      ledger.stockMoves,
      ['productId', 'locationId'],
    ),
    giftCardEntries: subtractDeltas(
      settlement ? getExpectedGiftCardEntries(ledger, settlement) : [],
      ledger.giftCardEntries,
      ['giftCardId'],
    ),
  };
}
