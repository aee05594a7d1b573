import {getMissingOrderEffects, mergeLedgers} from '@tillwell/core';

/** Returns `newRows` with the stock moves and gift card entries that they cause in `ledger`. */
export function addEffectRows(action, ledger, newRows, reason) {
  const mergedLedger = mergeLedgers(ledger, newRows);
  const orderId = mergedLedger.orders[0].id;
  const {stockMoves, giftCardEntries} = getMissingOrderEffects(mergedLedger);
  const createRow = effect => action.createEvent({...effect, orderId, reason});
  return {
    ...newRows,
    stockMoves: stockMoves.map(createRow),
    giftCardEntries: giftCardEntries.map(createRow),
  };
}
