import {indexById} from '@tillwell/core';
import {findProductLabels, getNamesById} from 'database/reports/balances';
import {sumLines, sumProductLines} from 'database/reports/sales';
import {createColumns, createFigures} from '../columns';
import {addLineFigures, getLineTotals} from '../figures';
import {
  createChart,
  createPeriodColumn,
  getDimension,
  getPeriodSort,
  groupIntoPeriods,
} from '../periods';
import {sortByValue, sortSectionRows} from '../sorting';

const LABEL_KEYS = ['product', 'sku', 'category'];

/** Adds the current `product` name, `sku` and `category` to `rows`, whose `id` is a product's. */
export async function addProductLabels({database, t}, rows) {
  const productsById = indexById(
    await findProductLabels(
      database,
      rows.map(row => row.id),
    ),
  );
  const categoryNames = await getNamesById(database, 'categories');
  for (const row of rows) {
    const product = productsById.get(row.id);
    row.product = product?.name ?? t('reports.unknown');
    row.sku = product?.sku ?? '';
    row.category = categoryNames.get(product?.categoryId) ?? '';
  }
  return rows;
}

/** Returns the section of the first `rowLimit` products sold. Only those get their labels, unless the labels decide the order. */
async function loadProductSection(request, {columnKeys, defaultSort}) {
  const {database, scope, t, sorts, rowLimit} = request;
  const sums = (await sumLines(database, scope, 'productId')).map(
    addLineFigures,
  );
  const sort = sorts.products ?? defaultSort;
  const takeFirstRows = rows =>
    sortSectionRows({rows}, sort).slice(0, rowLimit);
  return {
    key: 'products',
    columns: createColumns(t, columnKeys),
    rows: LABEL_KEYS.includes(sort.key)
      ? takeFirstRows(await addProductLabels(request, sums))
      : await addProductLabels(request, takeFirstRows(sums)),
    rowCount: sums.length,
    isSorted: true,
    totals: getLineTotals(sums),
    defaultSort,
  };
}

export async function loadItemsReport(request) {
  const section = await loadProductSection(request, {
    columnKeys: [
      'product',
      'sku',
      'category',
      {key: 'soldQty', isStrong: true},
      'refundedQty',
      'discounts',
      'netSales',
    ],
    defaultSort: {key: 'soldQty', isDescending: true},
  });
  const values = {...section.totals, productCount: section.rowCount};
  return {
    figures: createFigures(request.t, values, [
      'soldQty',
      'refundedQty',
      'productCount',
      'netSales',
    ]),
    sections: [section],
  };
}

export async function loadProfitReport(request) {
  const section = await loadProductSection(request, {
    columnKeys: [
      'product',
      'netSales',
      'cost',
      {key: 'profit', isStrong: true},
      'orderDiscounts',
      'profitAfterDiscounts',
      'margin',
    ],
    defaultSort: {key: 'profit', isDescending: true},
  });
  return {
    figures: createFigures(request.t, section.totals, [
      'profit',
      'orderDiscounts',
      'profitAfterDiscounts',
      'margin',
    ]),
    sections: [section],
  };
}

async function findBestSellerId({database, scope}) {
  const sums = await sumLines(database, scope, 'productId', ['soldQty']);
  return sortByValue(sums, row => row.soldQty, true)[0]?.id;
}

/** Without a `productId` it shows the product that sold the most units in the scope. */
export async function loadProductTrend(request) {
  const {database, scope, grouping, t} = request;
  const productId = request.productId ?? (await findBestSellerId(request));
  if (!productId) {
    return {figures: [], sections: []};
  }
  const [{product}] = await addProductLabels(request, [{id: productId}]);
  const sums = await sumProductLines(
    database,
    scope,
    getDimension(grouping),
    productId,
  );
  const rows = groupIntoPeriods(sums, request, getLineTotals);
  const totals = getLineTotals(sums);
  const figures = createFigures(t, totals, [
    'soldQty',
    'refundedQty',
    'netSales',
    'profit',
  ]);
  return {
    productName: product,
    figures,
    chart: createChart(request, rows, figures[0]),
    sections: [
      {
        key: 'periods',
        columns: createColumns(t, [
          createPeriodColumn(request),
          {key: 'soldQty', isStrong: true},
          'refundedQty',
          'discounts',
          'netSales',
        ]),
        rows,
        totals,
        defaultSort: getPeriodSort(grouping),
      },
    ],
  };
}
