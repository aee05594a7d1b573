import {multiplyByRatio, sumBy} from '@tillwell/core';
import {LINE_MEASURES, ORDER_MEASURES} from 'database/reports/facts';

export function sumMeasures(rows, measures) {
  return Object.fromEntries(
    measures.map(measure => [measure, sumBy(rows, row => row[measure] ?? 0)]),
  );
}

/** Returns `part / whole` in percent with one decimal, or null when `whole` is not positive. */
export function calculatePercent(part, whole) {
  return whole > 0 ? Math.round((part / whole) * 1000) / 10 + 0 : null;
}

/* The functions below add to their argument, since a copy of each row is slow without a JIT. */

function addSalesFigures(sums) {
  sums.total = sums.sales - sums.refunds;
  sums.netSales = sums.total - sums.tax;
  return sums;
}

/** Completes the sums of order facts. */
export function addOrderFigures(sums) {
  const {netSales, orderCount} = addSalesFigures(sums);
  sums.averageOrder =
    orderCount > 0
      ? Math.sign(netSales) * multiplyByRatio(Math.abs(netSales), 1, orderCount)
      : 0;
  return sums;
}

/** Completes the sums of line facts. Net sales have lost the order discounts, which `profit` leaves out. */
export function addLineFigures(sums) {
  addSalesFigures(sums);
  sums.netQty = sums.soldQty - sums.refundedQty;
  sums.profitAfterDiscounts = sums.netSales - sums.cost;
  sums.profit = sums.profitAfterDiscounts + sums.orderDiscounts;
  sums.margin = calculatePercent(sums.profitAfterDiscounts, sums.netSales);
  return sums;
}

export function getOrderTotals(rows) {
  return addOrderFigures(sumMeasures(rows, ORDER_MEASURES));
}

export function getLineTotals(rows) {
  return addLineFigures(sumMeasures(rows, LINE_MEASURES));
}
