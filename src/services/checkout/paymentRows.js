import {
  DomainError,
  groupBy,
  parseOrThrow,
  settleTenders,
  sumBy,
  tendersSchema,
} from '@tillwell/core';
import {requireActiveGiftCard} from '../giftCards';
import {addEffectRows} from './effectRows';

/** Settles `tenders` and an exchange's credit against `total`, or throws unless they cover it exactly. */
export function requireSettledTenders(
  {store},
  {total, tenders, exchangeCredit},
) {
  const settlement = settleTenders({
    total,
    tenders: [
      {method: 'exchange', amount: exchangeCredit},
      ...parseOrThrow(tendersSchema, tenders),
    ],
    cashIncrement: store.cashIncrement,
  });
  if (!settlement.isComplete) {
    throw new DomainError(
      settlement.excess > 0 ? 'tendersExceedTotal' : 'tendersIncomplete',
      `tenders leave remaining ${settlement.remaining} and excess ${settlement.excess} of total ${total}`,
    );
  }
  return settlement;
}

async function assertGiftCardBalances({transaction}, payments) {
  const giftCardPayments = payments.filter(payment => payment.giftCardId);
  for (const [giftCardId, cardPayments] of groupBy(
    giftCardPayments,
    payment => payment.giftCardId,
  )) {
    const {balance, code} = await requireActiveGiftCard(
      transaction,
      giftCardId,
    );
    const amount = sumBy(cardPayments, payment => payment.amount);
    if (amount > balance) {
      throw new DomainError(
        'giftCardBalanceTooLow',
        `amount ${amount} exceeds balance ${balance}`,
        {code},
      );
    }
  }
}

/** Returns the rows that pay the order of `ledger`, with their effects on stock and gift cards. */
export async function createSettlementRows(
  action,
  ledger,
  {tenders, exchangeCredit = 0},
) {
  const [{id: orderId, total}] = ledger.orders;
  const {payments} = requireSettledTenders(action, {
    total,
    tenders,
    exchangeCredit,
  });
  await assertGiftCardBalances(action, payments);

  const settlement = action.createDrawerEvent({orderId});
  const rows = {
    settlements: [settlement],
    payments: payments.map(payment =>
      action.createDrawerEvent({
        ...payment,
        kind: 'sale',
        sourceId: settlement.id,
        orderId,
      }),
    ),
  };
  return addEffectRows(action, ledger, rows, 'sale');
}
