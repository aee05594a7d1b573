import {MAX_AMOUNT, settleTenders} from '@tillwell/core';

/*
 * A payment draft holds the finished `tenders` of a split payment and the entry
 * being edited: its `method` and `amount`. A null `amount` means "exactly what
 * is still due". `isRefund` marks an exchange in which the shop pays out.
 */

export function createPaymentDraft({isRefund = false, method = 'cash'} = {}) {
  return {
    isRefund,
    tenders: [],
    method,
    amount: null,
    isTyping: false,
  };
}

/** `terms` are `{amountDue, cashIncrement}`. */
export function settlePaymentDraft(draft, {amountDue, cashIncrement}) {
  const {method, isRefund} = draft;
  const settle = tenders =>
    settleTenders({total: amountDue, tenders, cashIncrement});
  const {remaining: openAmount, cashDue} = settle(draft.tenders);
  const exactAmount = method === 'cash' ? cashDue : openAmount;
  const entryAmount = draft.amount ?? exactAmount;
  // A gift card needs its code, so it becomes a tender only when it is added.
  const hasEntry =
    method !== 'gift_card' &&
    (entryAmount > 0 || (exactAmount === 0 && openAmount > 0));
  const entry = hasEntry ? {method, amount: entryAmount} : null;
  const tenders = entry ? [...draft.tenders, entry] : draft.tenders;

  const {remaining, change, rounding, excess, isComplete} = settle(tenders);
  const canOverpay = method === 'cash' && !isRefund;
  const isEntryTooLarge = hasEntry && !canOverpay && entryAmount > exactAmount;
  const isOverpaid = excess > 0 || (isRefund && change > 0);
  return {
    tenders,
    entry,
    entryAmount,
    exactAmount,
    openAmount,
    remaining,
    rounding,
    change: isRefund ? 0 : change,
    isEntryTooLarge,
    isOverpaid,
    isComplete: isComplete && !isEntryTooLarge && !isOverpaid,
    canSplit: hasEntry && remaining > 0,
  };
}

export function setEntryAmount(draft, amount) {
  return {...draft, amount, isTyping: false};
}

/** Digits shift in from the right, and the first one replaces a preselected amount. */
export function appendDigits(draft, digits) {
  const amount = Number(`${draft.isTyping ? draft.amount : ''}${digits}`);
  return amount > MAX_AMOUNT ? draft : {...draft, amount, isTyping: true};
}

export function deleteLastDigit(draft) {
  const amount = draft.isTyping ? Math.floor(draft.amount / 10) : 0;
  return {...draft, amount, isTyping: true};
}

/** An entry that pays only a part stays as a tender; any other is replaced. */
export function selectMethod(draft, method, {entry, canSplit}) {
  const tenders = canSplit ? [...draft.tenders, entry] : draft.tenders;
  return setEntryAmount({...draft, tenders, method}, null);
}

/** Cash takes the rest, unless another method was selected during the card's lookup. */
export function addGiftCardTender(draft, {id, code, balance}, amount) {
  const previous = draft.tenders.find(tender => tender.giftCardId === id);
  const tender = {
    method: 'gift_card',
    giftCardId: id,
    code,
    balance,
    amount: amount + (previous?.amount ?? 0),
  };
  const tenders = [
    ...draft.tenders.filter(other => other !== previous),
    tender,
  ];
  return draft.method === 'gift_card'
    ? setEntryAmount({...draft, tenders, method: 'cash'}, null)
    : {...draft, tenders};
}

/** `index` counts the settled tenders, of which the entry is the last. */
export function removeTender(draft, index) {
  return index < draft.tenders.length
    ? {...draft, tenders: draft.tenders.filter((_, other) => other !== index)}
    : setEntryAmount(draft, 0);
}
