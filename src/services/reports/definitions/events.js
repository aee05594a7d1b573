import {
  listNoSaleEvents,
  listOpenInvoices,
  listPaidOrderCandidates,
  listRefunds,
  listTrashedOrders,
} from 'database/reports/events';
import {sumOrders} from 'database/reports/sales';
import {createColumns, createFigures} from '../columns';
import {getOrderTotals, sumMeasures} from '../figures';
import {sortByValue} from '../sorting';

const LATEST_FIRST = {key: 'time', isDescending: true};
const TOTAL_COLUMN = {key: 'total', isStrong: true};

/** A year can hold too many orders to load, so this section has only its first `rowLimit` rows. */
async function loadPaidOrdersSection(
  {database, scope, t, sorts, rowLimit},
  {orderCount, discounts, sales, tax},
) {
  const sort = sorts.orders ?? LATEST_FIRST;
  const candidates = await listPaidOrderCandidates(database, scope, {
    sort,
    rowLimit: rowLimit ?? -1,
  });
  const rows = sortByValue(
    candidates,
    row => row.sortValue,
    sort.isDescending,
  ).slice(0, rowLimit);
  for (const row of rows) {
    row.status = t(`common.statuses.${row.status}`);
  }
  return {
    key: 'orders',
    title: t('reports.sections.paidOrders'),
    columns: createColumns(t, [
      'orderNumber',
      'time',
      'staff',
      'customer',
      'status',
      'discounts',
      'tax',
      TOTAL_COLUMN,
    ]),
    rows,
    rowCount: orderCount,
    isSorted: true,
    totals: {discounts, tax, total: sales},
    defaultSort: LATEST_FIRST,
  };
}

function createEventSection(t, rows, {columns, measures, ...fields}) {
  return {
    ...fields,
    columns: createColumns(t, columns),
    rows,
    totals: measures && sumMeasures(rows, measures),
    defaultSort: LATEST_FIRST,
  };
}

export async function loadOrdersReport(request) {
  const {database, scope, t} = request;
  const totals = getOrderTotals(await sumOrders(database, scope, 'day'));
  const refunds = createEventSection(t, await listRefunds(database, scope), {
    key: 'refunds',
    title: t('reports.columns.refunds'),
    columns: ['orderNumber', 'time', 'staff', 'reason', 'tax', TOTAL_COLUMN],
    measures: ['tax', 'total'],
  });
  const invoiceRows = (await listOpenInvoices(database, scope)).map(row => ({
    ...row,
    dueDate: row.dueDate && Date.parse(row.dueDate),
  }));
  const invoices = createEventSection(t, invoiceRows, {
    key: 'invoices',
    title: t('reports.columns.openInvoices'),
    columns: [
      'orderNumber',
      'time',
      'customer',
      {key: 'dueDate', format: 'date'},
      TOTAL_COLUMN,
    ],
    measures: ['total'],
  });
  const orders = await loadPaidOrdersSection(request, {
    ...totals,
    tax: totals.tax + refunds.totals.tax,
  });
  return {
    figures: createFigures(t, {...totals, amount: invoices.totals.total}, [
      'orderCount',
      'sales',
      {
        key: 'refunds',
        note: t('reports.refundCount', {count: totals.refundCount}),
      },
      {
        key: 'amount',
        labelKey: 'openInvoices',
        note: t('reports.notes.openInvoices'),
      },
    ]),
    sections: [orders, refunds, invoices],
  };
}

export async function loadNoSaleReport({database, scope, t}) {
  const rows = await listNoSaleEvents(database, scope);
  return {
    figures: createFigures(t, {noSaleCount: rows.length}, ['noSaleCount']),
    sections: [
      createEventSection(t, rows, {
        key: 'events',
        columns: ['time', 'staff', 'reason', 'location', 'registerNumber'],
      }),
    ],
  };
}

export async function loadTrashReport({database, scope, t}) {
  const section = createEventSection(
    t,
    await listTrashedOrders(database, scope),
    {
      key: 'trash',
      columns: [
        'orderNumber',
        {key: 'time', labelKey: 'trashedAt'},
        {key: 'staff', labelKey: 'trashedBy'},
        'reason',
        'orderTime',
        'seller',
        TOTAL_COLUMN,
      ],
      measures: ['total'],
    },
  );
  return {
    note: t('reports.notes.trash'),
    figures: createFigures(
      t,
      {...section.totals, orderCount: section.rows.length},
      ['orderCount', 'total'],
    ),
    sections: [section],
  };
}
