import {sumBy} from '@tillwell/core';
import {PAYMENT_MEASURES, sumLines, sumPayments} from 'database/reports/sales';
import {createColumns, createFigures} from '../columns';
import {addLineFigures, sumMeasures} from '../figures';
import {chooseGrouping} from '../periods';
import {sortByValue} from '../sorting';
import {addProductLabels} from './products';
import {calculateChange, loadSalesSummary} from './sales';

const BEST_SELLER_COUNT = 10;
const COMPARED_KEYS = [
  'sales',
  'refunds',
  'tax',
  'netSales',
  'discounts',
  'orderCount',
  'averageOrder',
];

function createComparisonSection(t, {totals, previousTotals}) {
  return {
    key: 'comparison',
    title: t('reports.sections.comparison'),
    columns: createColumns(t, [
      'figure',
      {key: 'currentValue', isStrong: true},
      'previousValue',
      'change',
    ]),
    rows: createFigures(t, totals, COMPARED_KEYS).map(
      ({key, label, type, value}) => ({
        id: key,
        figure: label,
        currentValue: value,
        previousValue: previousTotals[key],
        change: calculateChange(value, previousTotals[key]),
        cellTypes: {currentValue: type, previousValue: type},
      }),
    ),
  };
}

function createPaymentsSection(t, payments) {
  // An exchange's credit is paid back and received at once, and moves no money.
  const rows = payments
    .map(row => ({
      ...row,
      method: t(`common.methods.${row.id}`),
      total: row.received - row.paidBack,
    }))
    .filter(row => row.id !== 'exchange' || row.total !== 0);
  return {
    key: 'payments',
    title: t('reports.sections.payments'),
    columns: createColumns(t, [
      'method',
      'received',
      'paidBack',
      {key: 'total', isStrong: true},
    ]),
    rows,
    totals: sumMeasures(rows, ['received', 'paidBack', 'total']),
    defaultSort: {key: 'total', isDescending: true},
  };
}

/** Its total comes from the orders and refunds, and equals the payments' total. */
function createReconciliationSection(t, {sales, refunds}, payments) {
  const {giftCardFunding, rounding, overpayments} = sumMeasures(
    payments,
    PAYMENT_MEASURES,
  );
  const amounts = {
    sales,
    giftCardFunding,
    rounding,
    refunds: 0 - refunds,
    ...(overpayments !== 0 && {overpayments}),
  };
  const rows = Object.entries(amounts).map(([id, amount]) => ({
    id,
    figure: t(`reports.columns.${id}`),
    amount,
  }));
  return {
    key: 'reconciliation',
    title: t('reports.sections.reconciliation'),
    columns: createColumns(t, ['figure', 'amount']),
    rows,
    totals: {amount: sumBy(rows, row => row.amount)},
  };
}

async function loadBestSellersSection(request) {
  const {database, scope, t} = request;
  const sums = (await sumLines(database, scope, 'productId'))
    .map(addLineFigures)
    .filter(row => row.netQty > 0);
  return {
    key: 'bestSellers',
    title: t('reports.sections.bestSellers'),
    columns: createColumns(t, [
      'product',
      'netQty',
      {key: 'netSales', isStrong: true},
    ]),
    rows: await addProductLabels(
      request,
      sortByValue(sums, row => row.netSales, true).slice(0, BEST_SELLER_COUNT),
    ),
    defaultSort: {key: 'netSales', isDescending: true},
  };
}

export async function loadOverview(request) {
  const {database, scope, t, onFirstPart} = request;
  const summary = await loadSalesSummary({
    ...request,
    grouping: chooseGrouping(scope),
  });
  const payments = await sumPayments(database, scope);
  const firstPart = {
    figures: summary.figures,
    chart: summary.chart,
    sections: [
      createPaymentsSection(t, payments),
      createReconciliationSection(t, summary.totals, payments),
    ],
  };
  // The best sellers sum every line, which takes longer than all of the above.
  onFirstPart?.(firstPart);
  return {
    ...firstPart,
    sections: [
      ...firstPart.sections,
      await loadBestSellersSection(request),
      createComparisonSection(t, summary),
    ],
  };
}
