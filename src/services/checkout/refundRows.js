import {
  addRefundedAmounts,
  DomainError,
  parseOrThrow,
  priceRefundItems,
  roundCashTenders,
  tendersSchema,
} from '@tillwell/core';
import {getOrderLedger} from 'database/repositories/orderLedgers';
import {requireActiveGiftCard} from '../giftCards';
import {addEffectRows} from './effectRows';
import {requireSettledTenders} from './paymentRows';

/** Prices returned `items` of a paid order; returns its `ledger` with `lines`, `tax` and `total`. */
export async function priceRefund({transaction}, {orderId, items}) {
  const ledger = await getOrderLedger(transaction, orderId);
  if (ledger.settlements.length === 0 || ledger.trashRecords.length > 0) {
    throw new DomainError(
      'orderNotRefundable',
      `Order ${orderId} is unpaid or trashed`,
    );
  }
  const refund = priceRefundItems(
    addRefundedAmounts(ledger.orderLines, ledger.refundLines),
    items,
  );
  if (refund.lines.length === 0) {
    throw new DomainError('nothingToRefund', 'items holds no positive qty');
  }
  return {...refund, ledger};
}

/** Returns the rows of a priced refund. `tenders` hold positive amounts; their cash may be exact or rounded. */
export async function createRefundRows(
  action,
  {ledger, lines, tax, total},
  {refundId, reason, tenders, exchangeOrderId, exchangeCredit = 0},
) {
  const orderId = ledger.orders[0].id;
  const {payments, change} = requireSettledTenders(action, {
    total,
    tenders: roundCashTenders(
      parseOrThrow(tendersSchema, tenders),
      action.store.cashIncrement,
    ),
    exchangeCredit,
  });
  if (change > 0) {
    throw new DomainError(
      'tendersExceedTotal',
      `Cash exceeds the refund total ${total} by ${change}`,
    );
  }
  for (const {giftCardId} of payments.filter(payment => payment.giftCardId)) {
    await requireActiveGiftCard(action.transaction, giftCardId);
  }

  const rows = {
    refunds: [
      action.createDrawerEvent({
        id: refundId,
        orderId,
        exchangeOrderId,
        reason,
        tax,
        total,
      }),
    ],
    refundLines: lines.map(line => ({
      ...line,
      id: action.createId(),
      refundId,
      orderId,
    })),
    payments: payments.map(payment =>
      action.createDrawerEvent({
        kind: 'refund',
        sourceId: refundId,
        orderId,
        method: payment.method,
        giftCardId: payment.giftCardId,
        // Subtracting from 0 avoids a negative zero.
        amount: 0 - payment.amount,
        rounding: 0 - payment.rounding,
      }),
    ),
  };
  return addEffectRows(action, ledger, rows, 'refund');
}
