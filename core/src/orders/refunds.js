import {groupBy, sumBy} from '../collections.js';
import {DomainError} from '../errors.js';
import {multiplyByRatio, roundToIncrement} from '../money/arithmetic.js';

export function assertRefundableQty(refundQty, refundableQty) {
  if (
    !Number.isInteger(refundQty) ||
    refundQty < 0 ||
    refundQty > refundableQty
  ) {
    throw new DomainError(
      'refundExceedsQuantity',
      `refundQty ${refundQty} is not an integer from 0 to ${refundableQty}`,
      {count: refundableQty, field: 'qty'},
    );
  }
}

/** Returns the rounded share of all units refunded so far, less what was paid back. */
export function calculateRefund(
  {qty, tax, total, refundedQty, refundedTax, refundedTotal},
  refundQty,
) {
  assertRefundableQty(refundQty, qty - refundedQty);
  const cumulativeQty = refundedQty + refundQty;
  // Refunds made concurrently on two registers can already exceed the share.
  return {
    tax: Math.max(0, multiplyByRatio(tax, cumulativeQty, qty) - refundedTax),
    total: Math.max(
      0,
      multiplyByRatio(total, cumulativeQty, qty) - refundedTotal,
    ),
  };
}

/** Adds `refundedQty` (capped at `qty`), `refundedTax` and `refundedTotal` to each line. */
export function addRefundedAmounts(orderLines, refundLines) {
  const refundsByLineId = groupBy(refundLines, line => line.orderLineId);
  return orderLines.map(line => {
    const refunds = refundsByLineId.get(line.id) ?? [];
    return {
      ...line,
      refundedQty: Math.min(
        line.qty,
        sumBy(refunds, refund => refund.qty),
      ),
      refundedTax: sumBy(refunds, refund => refund.tax),
      refundedTotal: sumBy(refunds, refund => refund.total),
    };
  });
}

/**
 * Prices `items` (`orderLineId`, `qty`, `isDamaged`) against `lines` from
 * addRefundedAmounts. A line may appear twice, once intact and once damaged.
 */
export function priceRefundItems(lines, items) {
  const linesById = new Map(lines.map(line => [line.id, {...line}]));
  const refundLines = items
    .filter(item => item.qty !== 0)
    .map(({orderLineId, qty, isDamaged = false}) => {
      const line = linesById.get(orderLineId);
      if (!line) {
        throw new DomainError('notFound', `Unknown orderLineId ${orderLineId}`);
      }
      const {tax, total} = calculateRefund(line, qty);
      line.refundedQty += qty;
      line.refundedTax += tax;
      line.refundedTotal += total;
      return {
        orderLineId,
        productId: line.productId,
        qty,
        isDamaged,
        tax,
        total,
      };
    });
  return {
    lines: refundLines,
    tax: sumBy(refundLines, line => line.tax),
    total: sumBy(refundLines, line => line.total),
  };
}

/** Spreads `amount` over the order's own payment methods; the rest is cash. */
export function getDefaultRefundTenders(payments, amount) {
  const paymentGroups = groupBy(
    payments.filter(({method}) => method !== 'cash' && method !== 'exchange'),
    payment => `${payment.method}/${payment.giftCardId}`,
  );
  const tenders = [];
  let remainingAmount = amount;
  for (const group of paymentGroups.values()) {
    const share = Math.min(
      remainingAmount,
      sumBy(group, payment => payment.amount),
    );
    if (share > 0) {
      tenders.push({
        method: group[0].method,
        giftCardId: group[0].giftCardId,
        amount: share,
      });
      remainingAmount -= share;
    }
  }
  return remainingAmount > 0
    ? [...tenders, {method: 'cash', giftCardId: null, amount: remainingAmount}]
    : tenders;
}

/** Merges the cash of `tenders` into one tender, rounded to `cashIncrement` as a sale's is. */
export function roundCashTenders(tenders, cashIncrement) {
  const cashTenders = tenders.filter(({method}) => method === 'cash');
  if (cashTenders.length === 0) {
    return tenders;
  }
  const amount = sumBy(cashTenders, tender => tender.amount);
  return [
    ...tenders.filter(({method}) => method !== 'cash'),
    {...cashTenders[0], amount: roundToIncrement(amount, cashIncrement)},
  ];
}
