import {groupBy, indexById} from '@tillwell/core';
import {
  getNamesById,
  listProductStock,
  sumDeliveries,
  sumStockBySupplier,
} from 'database/reports/balances';
import {sumLines} from 'database/reports/sales';
import {createColumns, createFigures} from '../columns';
import {getLineTotals, sumMeasures} from '../figures';
import {loadProductSales} from './products';

const STOCK_MEASURES = ['stock', 'valueAtCost', 'valueAtPrice'];

/** Negative stock is a counting error, and has no value. */
async function loadStockRows({database, scope}) {
  const categoryNames = await getNamesById(database, 'categories');
  const rows = await listProductStock(database, scope.locationId);
  for (const row of rows) {
    const valuedStock = Math.max(0, row.stock);
    row.category = categoryNames.get(row.categoryId) ?? '';
    row.valueAtCost = valuedStock * row.unitCost;
    row.valueAtPrice = valuedStock * (row.price ?? 0);
  }
  return rows;
}

function createStockReport(t, rows, columnKeys) {
  const totals = sumMeasures(rows, STOCK_MEASURES);
  const lowStockCount = rows.filter(
    row => row.stock <= row.reorderLevel,
  ).length;
  return {
    figures: createFigures(t, {...totals, lowStockCount}, [
      'stock',
      'valueAtCost',
      'valueAtPrice',
      'lowStockCount',
    ]),
    sections: [
      {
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
        rows,
        totals,
        defaultSort: {key: 'product', isDescending: false},
      },
    ],
  };
}

/** The stock list of the Inventory screen, which has no date range. */
export async function loadStockList(request) {
  return createStockReport(request.t, await loadStockRows(request), [
    'sku',
    'category',
    'reorderLevel',
  ]);
}

export async function loadInventoryReport(request) {
  const {database, scope, t} = request;
  const salesByProductId = indexById(
    await sumLines(database, scope, 'productId'),
  );
  const rows = await loadStockRows(request);
  for (const row of rows) {
    row.soldQty = salesByProductId.get(row.id)?.soldQty ?? 0;
  }
  return {
    ...createStockReport(t, rows, ['category', 'soldQty']),
    note: t('reports.notes.inventory'),
  };
}

export async function loadSuppliersReport(request) {
  const {database, scope, t} = request;
  const productSales = await loadProductSales(request);
  const salesBySupplierId = groupBy(productSales.rows, row => row.supplierId);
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
    ...productSales.totals,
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
