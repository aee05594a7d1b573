import {calculateTotals, settleTenders} from '@tillwell/core';
import {createReceipt, createReceiptLocalizer} from './createReceipt';

/** In minor units, which are plausible prices whatever the currency's exponent. */
const SAMPLE_ITEMS = [
  {nameKey: 'receipt.sampleFirstItem', unitPrice: 380, qty: 2},
  {nameKey: 'receipt.sampleSecondItem', unitPrice: 1149, qty: 1},
];
const SAMPLE_CASH = 5000;

/** Returns the receipt of an example sale under `store`, which need not be saved. `event` says who, where and when. */
export function createSampleReceipt(store, event) {
  const {t} = createReceiptLocalizer(store);
  const {isTaxInclusive, cashIncrement} = store;
  const lines = SAMPLE_ITEMS.map(({nameKey, ...item}) => ({
    ...item,
    nameSnapshot: t(nameKey),
    taxRate: store.taxRate,
  }));
  const totals = calculateTotals({lines, isTaxInclusive});
  const {payments} = settleTenders({
    total: totals.total,
    tenders: [{method: 'cash', amount: SAMPLE_CASH}],
    cashIncrement,
  });
  const order = {
    ...event,
    ...totals,
    isTaxInclusive,
    registerNumber: 0,
    number: 0,
    printedNumber: '0000',
    lines: lines.map((line, index) => ({...line, ...totals.lines[index]})),
    settlements: [{...event, payments}],
  };
  return createReceipt({store, order});
}
