import {getDefaultRefundTenders, priceRefundItems, sumBy} from '@tillwell/core';
import {useState} from 'react';

export function getRefundableQty(line) {
  return line.qty - line.refundedQty;
}

/** Clamps, since another register may refund the same line while this form is open. */
function clampSelection(line, {qty = 0, damagedQty = 0} = {}) {
  const clampedQty = Math.min(qty, getRefundableQty(line));
  return {qty: clampedQty, damagedQty: Math.min(damagedQty, clampedQty)};
}

function createItems({id: orderLineId, selection: {qty, damagedQty}}) {
  return [
    {orderLineId, qty: qty - damagedQty, isDamaged: false},
    {orderLineId, qty: damagedQty, isDamaged: true},
  ].filter(item => item.qty > 0);
}

/** A single chosen method follows the total; a split holds only for the total that it was made for. */
function resolveTenders({payments, chosenTenders, total}) {
  if (total > 0 && chosenTenders?.length === 1) {
    return [{...chosenTenders[0], amount: total}];
  }
  if (
    chosenTenders &&
    sumBy(chosenTenders, tender => tender.amount) === total
  ) {
    return chosenTenders;
  }
  return getDefaultRefundTenders(payments, total).map(tender => ({
    ...tender,
    giftCardCode: payments.find(
      ({giftCardId}) => giftCardId === tender.giftCardId,
    )?.giftCardCode,
  }));
}

/** Holds what is being returned from `order`, and prices it as the service will. */
export function useRefundDraft(order) {
  const [selections, setSelections] = useState({});
  const [chosenTenders, chooseTenders] = useState(null);
  const lines = order.lines.map(line => ({
    ...line,
    selection: clampSelection(line, selections[line.id]),
  }));
  const items = lines.flatMap(createItems);
  const {tax, total} = priceRefundItems(order.lines, items);
  // A deactivated gift card cannot be credited, so its share defaults to cash.
  const payments = [...order.settlements, ...order.refunds]
    .flatMap(event => event.payments)
    .filter(payment => !payment.isGiftCardInactive);

  return {
    lines,
    items,
    tax,
    total,
    payments,
    itemCount: sumBy(items, item => item.qty),
    tenders: resolveTenders({payments, chosenTenders, total}),
    chooseTenders,
    selectLine: (lineId, selection) =>
      setSelections(previous => ({...previous, [lineId]: selection})),
    selectAll: () =>
      setSelections(
        Object.fromEntries(
          lines.map(({id, qty, selection}) => [id, {...selection, qty}]),
        ),
      ),
  };
}
