import {groupBy, indexById} from '@tillwell/core';
import {getNamesById, sumDeliveries} from 'database/reports/balances';
import {sumLines} from 'database/reports/sales';
import {
  listStockCandidates,
  STOCK_MEASURES,
  sumStockBySupplier,
} from 'database/reports/stock';
import {createColumns, createFigures} from '../columns';
import {getLineTotals, sumMeasures} from '../figures';
import {sortByValue} from '../sorting';

const BY_NAME = {key: 'product', isDescending: false};
const ALL_ROWS = {sort: BY_NAME, rowLimit: -1};

async function loadStockRows({database, scope}, selection) {
  const categoryNames = await getNamesById(database, 'categories');
  const rows = await listStockCandidates(database, scope.locationId, selection);
  for (const row of rows) {
    row.category = categoryNames.get(row.categoryId) ?? '';
  }
  return rows;
}

async function loadStockReport({database, scope, t}, {columnKeys, ...section}) {
  const {productCount, lowStockCount, ...totals} = sumMeasures(
    await sumStockBySupplier(database, scope.locationId),
    STOCK_MEASURES,
  );
  return {
    figures: createFigures(t, {...totals, lowStockCount}, [
      'stock',
      'valueAtCost',
      'valueAtPrice',
      'lowStockCount',
    ]),
    sections: [
      {
        ...section,
        key: 'products',
        columns: createColumns(t, [
          'product',
          ...columnKeys,
          {key: 'stock', isStrong: true},
          'unitCost',
          'price',
          'valueAtCost',
          'valueAtPrice',
        ]),
        rowCount: productCount,
        totals,
        defaultSort: BY_NAME,
      },
    ],
  };
}

/** The stock list of the Inventory screen, which has no date range. */
export async function loadStockList(request) {
  return loadStockReport(request, {
    rows: await loadStockRows(request, ALL_ROWS),
    columnKeys: ['sku', 'category', 'reorderLevel'],
  });
}

/** A catalog can hold too many products to load, so this has only its first `rowLimit` rows. */
export async function loadInventoryReport(request) {
  const {database, scope, t, sorts, rowLimit} = request;
  const sort = sorts.products ?? BY_NAME;
  const salesByProductId = indexById(
    await sumLines(database, scope, 'productId', ['soldQty']),
  );
  // The units sold are summed outside the database, which therefore cannot sort by them.
  const isBySales = sort.key === 'soldQty';
  const candidates = await loadStockRows(
    request,
    isBySales ? ALL_ROWS : {sort, rowLimit: rowLimit ?? -1},
  );
  for (const row of candidates) {
    row.soldQty = salesByProductId.get(row.id)?.soldQty ?? 0;
  }
  const rows = sortByValue(
    candidates,
    row => (isBySales ? row.soldQty : row.sortValue),
    sort.isDescending,
  ).slice(0, rowLimit);
  const report = await loadStockReport(request, {
    rows,
    isSorted: true,
    columnKeys: ['category', 'soldQty'],
  });
  return {...report, note: t('reports.notes.inventory')};
}

export async function loadSuppliersReport({database, scope, t}) {
  const sales = await sumLines(database, scope, 'supplierId');
  const salesBySupplierId = groupBy(sales, row => row.id);
  const stockBySupplierId = indexById(
    await sumStockBySupplier(database, scope.locationId),
  );
  const deliveriesBySupplierId = indexById(
    await sumDeliveries(database, scope),
  );
  const namesById = await getNamesById(database, 'suppliers');
  const supplierIds = new Set([
    ...salesBySupplierId.keys(),
    ...stockBySupplierId.keys(),
    ...deliveriesBySupplierId.keys(),
  ]);

  const rows = [...supplierIds].map(id => {
    const {productCount = 0, valueAtCost = 0} = stockBySupplierId.get(id) ?? {};
    return {
      id: id ?? '',
      supplier: id
        ? namesById.get(id) ?? t('reports.unknown')
        : t('reports.noSupplier'),
      productCount,
      delivered: deliveriesBySupplierId.get(id)?.delivered ?? 0,
      valueAtCost,
      ...getLineTotals(salesBySupplierId.get(id) ?? []),
    };
  });
  const totals = {
    ...getLineTotals(sales),
    ...sumMeasures(rows, ['productCount', 'delivered', 'valueAtCost']),
  };
  return {
    note: t('reports.notes.suppliers'),
    figures: createFigures(t, totals, [
      'netSales',
      'cost',
      'delivered',
      'valueAtCost',
    ]),
    sections: [
      {
        key: 'suppliers',
        columns: createColumns(t, [
          'supplier',
          'productCount',
          'soldQty',
          {key: 'netSales', isStrong: true},
          'profit',
          'delivered',
          'valueAtCost',
        ]),
        rows,
        totals,
        defaultSort: {key: 'netSales', isDescending: true},
      },
    ],
  };
}
