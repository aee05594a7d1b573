import {indexById, sumBy} from '../collections.js';
import {DomainError} from '../errors.js';
import {getMissingOrderEffects} from '../orders/effects.js';
import {calculateTotals} from '../orders/totals.js';
import {isValidDiscount} from '../schemas/fields.js';

/* Each check takes the rows that one mutation adds to one order, as a ledger. */

const MAX_CASH_ROUNDING = 500;
const ORDER_AMOUNTS = ['subtotal', 'discountTotal', 'tax', 'total'];
const LINE_AMOUNTS = ['lineDiscount', 'orderDiscountShare', 'tax', 'total'];

export function assertRule(isSatisfied, message) {
  if (!isSatisfied) {
    throw new DomainError('invalidMutation', message);
  }
}

function readDiscount(kind, value) {
  const discount = kind === null ? null : {kind, value};
  assertRule(
    !discount || (value !== null && isValidDiscount(discount)),
    `Discount value ${value} does not fit kind ${kind}`,
  );
  return discount;
}

function assertOrderTotals({orders: [order], orderLines}) {
  const lines = [...orderLines].sort(
    (left, right) => left.lineIndex - right.lineIndex,
  );
  assertRule(
    lines.length > 0 && lines.every((line, index) => line.lineIndex === index),
    'lineIndex does not count the lines from 0',
  );
  const expected = calculateTotals({
    lines: lines.map(line => ({
      unitPrice: line.unitPrice,
      qty: line.qty,
      taxRate: line.taxRate,
      discount: readDiscount(line.discountKind, line.discountValue),
    })),
    orderDiscount: readDiscount(
      order.orderDiscountKind,
      order.orderDiscountValue,
    ),
    promoDiscount: readDiscount(
      order.promoDiscountKind,
      order.promoDiscountValue,
    ),
    isTaxInclusive: order.isTaxInclusive,
  });
  assertRule(
    ORDER_AMOUNTS.every(field => order[field] === expected[field]) &&
      lines.every((line, index) =>
        LINE_AMOUNTS.every(
          field => line[field] === expected.lines[index][field],
        ),
      ),
    'The amounts of the order differ from those that its lines give',
  );
}

/** `total` is signed like the payments, or undefined when the host lacks the order. */
function assertPayments(payments, {kind, sourceId, total}) {
  const sign = kind === 'refund' ? -1 : 1;
  for (const payment of payments) {
    const maxRounding = payment.method === 'cash' ? MAX_CASH_ROUNDING : 0;
    assertRule(
      payment.kind === kind &&
        payment.sourceId === sourceId &&
        payment.amount * sign >= 0 &&
        Math.abs(payment.rounding) <= maxRounding &&
        (payment.method === 'gift_card') === (payment.giftCardId !== null),
      `Payment ${payment.id} is no valid ${kind} payment of ${sourceId}`,
    );
  }
  const paidAmount = sumBy(payments, ({amount, rounding}) => amount - rounding);
  assertRule(
    total === undefined || paidAmount === total,
    `Payments of ${paidAmount} differ from total ${total}`,
  );
}

/** Exact quantities depend on concurrent actions, so a correction settles those. */
function assertOwnProducts({stockMoves}, stored) {
  const productIds = new Set(stored.orderLines.map(line => line.productId));
  assertRule(
    stored.orders.length === 0 ||
      stockMoves.every(move => productIds.has(move.productId)),
    'A stock move names a product that is not in the order',
  );
}

export function assertInvoiceRows(added) {
  assertOrderTotals(added);
}

export function assertSaleRows(added) {
  assertOrderTotals(added);
  assertPayments(added.payments, {
    kind: 'sale',
    sourceId: added.settlements[0].id,
    total: added.orders[0].total,
  });
  const missing = getMissingOrderEffects(added);
  assertRule(
    missing.stockMoves.length === 0 &&
      missing.giftCardEntries.length === 0 &&
      added.stockMoves.every(move => move.delta < 0) &&
      added.giftCardEntries.every(entry => entry.delta < 0),
    'The stock moves or gift card entries differ from those of the sale',
  );
}

export function assertInvoicePaymentRows(added, stored) {
  assertPayments(added.payments, {
    kind: 'sale',
    sourceId: added.settlements[0].id,
    total: stored.orders[0]?.total,
  });
  assertOwnProducts(added, stored);
  const payments = [...added.payments, ...stored.payments];
  assertRule(
    added.giftCardEntries.every(entry =>
      payments.some(payment => payment.giftCardId === entry.giftCardId),
    ),
    'A gift card entry names a card that did not pay the order',
  );
}

export function assertRefundRows(added, stored) {
  const {refundLines, payments} = added;
  const [refund] = added.refunds;
  assertRule(
    refundLines.length > 0 &&
      refundLines.every(line => line.refundId === refund.id) &&
      refund.tax === sumBy(refundLines, line => line.tax) &&
      refund.total === sumBy(refundLines, line => line.total),
    'The amounts of the refund differ from those of its lines',
  );
  assertPayments(payments, {
    kind: 'refund',
    sourceId: refund.id,
    total: -refund.total,
  });
  const orderLinesById = indexById(stored.orderLines);
  for (const line of stored.orders.length > 0 ? refundLines : []) {
    const orderLine = orderLinesById.get(line.orderLineId);
    assertRule(
      orderLine?.productId === line.productId && line.total <= orderLine.total,
      `Refund line ${line.id} fits no line of the order`,
    );
  }
  assertOwnProducts(added, stored);
}

export function assertTrashRows(added, stored) {
  assertOwnProducts(added, stored);
}
