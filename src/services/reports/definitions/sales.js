import {sumLines, sumOrders} from 'database/reports/sales';
import {getNamesById} from 'database/reports/balances';
import {createColumns, createFigures} from '../columns';
import {
  addLineFigures,
  addOrderFigures,
  calculatePercent,
  getLineTotals,
  getOrderTotals,
} from '../figures';
import {
  createChart,
  createPeriodColumn,
  getDayCount,
  getDimension,
  getPeriodSort,
  getPreviousScope,
  groupIntoPeriods,
} from '../periods';

export function calculateChange(value, previousValue) {
  return calculatePercent(value - previousValue, previousValue);
}

/** Returns what the sales report and the overview share: figures by period, in total and for the previous period. */
export async function loadSalesSummary(request) {
  const {database, scope, grouping, t} = request;
  const sums = await sumOrders(database, scope, getDimension(grouping));
  const rows = groupIntoPeriods(sums, request, getOrderTotals);
  const totals = getOrderTotals(sums);
  const previousTotals = getOrderTotals(
    await sumOrders(database, getPreviousScope(scope), 'day'),
  );

  function compareFigure(key) {
    const change = calculateChange(totals[key], previousTotals[key]);
    const noteKey =
      change === null ? 'reports.noComparison' : 'reports.comparison';
    return {key, change, note: t(noteKey, {count: getDayCount(scope)})};
  }
  const figures = createFigures(t, totals, [
    ...['netSales', 'orderCount', 'averageOrder'].map(compareFigure),
    {
      key: 'refunds',
      note: t('reports.refundCount', {count: totals.refundCount}),
    },
  ]);
  return {
    rows,
    totals,
    previousTotals,
    figures,
    chart: createChart(request, rows, figures[0]),
  };
}

export async function loadSalesReport(request) {
  const {rows, totals, figures, chart} = await loadSalesSummary(request);
  const columns = createColumns(request.t, [
    createPeriodColumn(request),
    'orderCount',
    'discounts',
    'refunds',
    {key: 'netSales', isStrong: true},
    'tax',
    'total',
  ]);
  return {
    figures,
    chart,
    sections: [
      {
        key: 'periods',
        columns,
        rows,
        totals,
        defaultSort: getPeriodSort(request.grouping),
      },
    ],
  };
}

export async function loadStaffReport({database, scope, t}) {
  const sums = await sumOrders(database, scope, 'userId');
  const namesById = await getNamesById(database, 'users');
  const totals = getOrderTotals(sums);
  return {
    figures: createFigures(t, totals, [
      'netSales',
      'orderCount',
      'discounts',
      'refunds',
    ]),
    sections: [
      {
        key: 'staff',
        columns: createColumns(t, [
          'staff',
          'orderCount',
          'discounts',
          'refunds',
          {key: 'netSales', isStrong: true},
          'averageOrder',
        ]),
        rows: sums.map(row => ({
          ...addOrderFigures(row),
          staff: namesById.get(row.id) ?? t('reports.unknown'),
        })),
        totals,
        defaultSort: {key: 'netSales', isDescending: true},
      },
    ],
  };
}

export async function loadTaxReport({database, scope, t}) {
  const sums = await sumLines(database, scope, 'taxRate');
  const totals = getLineTotals(sums);
  return {
    figures: createFigures(t, totals, ['netSales', 'tax', 'total']),
    sections: [
      {
        key: 'rates',
        columns: createColumns(t, [
          'taxRate',
          'sales',
          'refunds',
          'netSales',
          {key: 'tax', isStrong: true},
          'total',
        ]),
        rows: sums.map(row => ({...addLineFigures(row), taxRate: row.id})),
        totals,
        defaultSort: {key: 'taxRate', isDescending: true},
      },
    ],
  };
}
