import {sumBy} from '../collections.js';
import {roundToIncrement} from '../money/arithmetic.js';

export const TENDER_METHODS = [
  'cash',
  'card_external',
  'gift_card',
  'check',
  'other',
];

/** `exchange` is the value of returned goods; it nets to 0 across both orders. */
export const PAYMENT_METHODS = [...TENDER_METHODS, 'exchange'];

/**
 * Settles draft `tenders` (`method`, `amount`, `giftCardId`) against `total`.
 * All cash becomes one payment, and only that part is rounded to `cashIncrement`.
 * `cashDue` is the cash that would complete the sale; `excess` is a non-cash overpayment.
 */
export function settleTenders({total, tenders, cashIncrement = 0}) {
  const cashTenders = tenders.filter(tender => tender.method === 'cash');
  const payments = tenders
    .filter(tender => tender.method !== 'cash' && tender.amount > 0)
    .map(({method, amount, giftCardId = null}) => ({
      method,
      amount,
      giftCardId,
      tendered: null,
      rounding: 0,
    }));

  const otherAmount = sumBy(payments, payment => payment.amount);
  const cashPart = Math.max(0, total - otherAmount);
  const roundedCashPart = roundToIncrement(cashPart, cashIncrement);
  const tendered = sumBy(cashTenders, tender => tender.amount);
  const isCashSufficient =
    cashTenders.length > 0 && tendered >= roundedCashPart;
  const rounding = isCashSufficient ? roundedCashPart - cashPart : 0;
  if (isCashSufficient && cashPart > 0) {
    payments.push({
      method: 'cash',
      amount: roundedCashPart,
      giftCardId: null,
      tendered,
      rounding,
    });
  }

  const isCovered = isCashSufficient || cashPart === 0;
  const cashDue = Math.max(0, roundedCashPart - tendered);
  const exactRemaining = cashPart > tendered ? cashPart - tendered : cashDue;
  const excess = Math.max(0, otherAmount - total);
  return {
    payments,
    rounding,
    cashDue,
    excess,
    remaining: isCovered ? 0 : exactRemaining,
    change: isCashSufficient ? tendered - roundedCashPart : 0,
    isComplete: isCovered && excess === 0,
  };
}

/** Returns min(balance not yet drafted, remaining due) for one more gift card tender. */
export function getGiftCardTenderLimit({
  giftCardId,
  balance,
  tenders,
  remaining,
}) {
  const draftedAmount = sumBy(
    tenders.filter(tender => tender.giftCardId === giftCardId),
    tender => tender.amount,
  );
  return Math.max(0, Math.min(balance - draftedAmount, remaining));
}

const NOTE_STEPS = [1, 5, 10, 20, 50, 100, 500, 1000, 5000, 10000];
const MAX_NOTE_COUNT = 200;

/** Returns the next round amounts above `amountDue` that a customer may hand over. */
export function getQuickCashAmounts(
  amountDue,
  {exponent, largestNote = Infinity, count = 4},
) {
  const amounts = NOTE_STEPS.map(step => step * 10 ** exponent)
    .filter(step => step <= largestNote && step * MAX_NOTE_COUNT >= amountDue)
    .map(step => Math.ceil(amountDue / step) * step)
    .filter(amount => amount > amountDue);
  return [...new Set(amounts)]
    .sort((left, right) => left - right)
    .slice(0, count);
}
