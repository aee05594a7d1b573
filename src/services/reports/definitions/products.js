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
import {sortByValue} from '../sorting';

/** Adds the current `product` name, `category` and `supplierId` to `rows`, whose `id` is a product's. */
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
    row.supplierId = product?.supplierId ?? null;
  }
  return rows;
}

export async function loadProductSales(request) {
  const sums = await sumLines(request.database, request.scope, 'productId');
  return {
    rows: await addProductLabels(request, sums.map(addLineFigures)),
    totals: getLineTotals(sums),
  };
}

export async function loadItemsReport(request) {
  const {t} = request;
  const {rows, totals} = await loadProductSales(request);
  return {
    figures: createFigures(t, {...totals, productCount: rows.length}, [
      'soldQty',
      'refundedQty',
      'productCount',
      'netSales',
    ]),
    sections: [
      {
        key: 'products',
        columns: createColumns(t, [
          'product',
          'sku',
          'category',
          {key: 'soldQty', isStrong: true},
          'refundedQty',
          'discounts',
          'netSales',
        ]),
        rows,
        totals,
        defaultSort: {key: 'soldQty', isDescending: true},
      },
    ],
  };
}

export async function loadProfitReport(request) {
  const {t} = request;
  const {rows, totals} = await loadProductSales(request);
  return {
    figures: createFigures(t, totals, [
      'profit',
      'orderDiscounts',
      'profitAfterDiscounts',
      'margin',
    ]),
    sections: [
      {
        key: 'products',
        columns: createColumns(t, [
          'product',
          'netSales',
          'cost',
          {key: 'profit', isStrong: true},
          'orderDiscounts',
          'profitAfterDiscounts',
          'margin',
        ]),
        rows,
        totals,
        defaultSort: {key: 'profit', isDescending: true},
      },
    ],
  };
}

async function findBestSellerId({database, scope}) {
  const sums = await sumLines(database, scope, 'productId');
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
