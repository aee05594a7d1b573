const KEYS_BY_TYPE = {
  number: [
    'orderCount',
    'soldQty',
    'refundedQty',
    'netQty',
    'stock',
    'reorderLevel',
    'productCount',
    'lowStockCount',
    'noSaleCount',
    'registerNumber',
    'cardCount',
  ],
  money: [
    'amount',
    'sales',
    'discounts',
    'refunds',
    'netSales',
    'tax',
    'total',
    'averageOrder',
    'cost',
    'profit',
    'orderDiscounts',
    'profitAfterDiscounts',
    'unitCost',
    'price',
    'valueAtCost',
    'valueAtPrice',
    'delivered',
    'received',
    'paidBack',
    'loaded',
    'redeemed',
    'balance',
    'currentValue',
    'previousValue',
  ],
  percent: ['margin', 'change', 'taxRate'],
  time: ['time', 'orderTime', 'dueDate'],
};

const TYPES_BY_KEY = Object.fromEntries(
  Object.entries(KEYS_BY_TYPE).flatMap(([type, keys]) =>
    keys.map(key => [key, type]),
  ),
);

/** A key has one type and one label in every report. An entry is a key, or `{key, ...overrides}`. */
export function createColumns(t, entries) {
  return entries.map(entry => {
    const {
      key,
      labelKey = key,
      ...overrides
    } = typeof entry === 'string' ? {key: entry} : entry;
    const type = TYPES_BY_KEY[key] ?? 'text';
    return {
      key,
      label: t(`reports.columns.${labelKey}`),
      type,
      format: type === 'time' ? 'dateTime' : undefined,
      ...overrides,
    };
  });
}

/** Returns the cards above a report: columns that hold their `value` from `values`. */
export function createFigures(t, values, entries) {
  return createColumns(t, entries).map(column => ({
    ...column,
    value: values[column.key],
  }));
}
