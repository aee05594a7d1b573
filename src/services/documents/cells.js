const NUMERIC_TYPES = ['money', 'number', 'percent'];

const DISPLAY_FORMATTERS = {
  text: value => String(value),
  money: (value, localizer) => localizer.formatMoney(value),
  number: (value, localizer) => localizer.formatNumber(value),
  percent: (value, localizer) => localizer.formatPercent(value),
  time: (value, localizer, column) =>
    localizer.formatLocalTime(value, column.format),
};

export function isNumericColumn(column) {
  return NUMERIC_TYPES.includes(column.type);
}

/** A string is text in any column, and a row's `cellTypes` override its columns' types. */
export function getCellType(row, column) {
  return typeof row[column.key] === 'string'
    ? 'text'
    : row.cellTypes?.[column.key] ?? column.type;
}

/** Returns a cell as the screen and the PDF show it. A `time` column holds local times and has a `format`. */
export function formatCell(row, column, localizer) {
  const value = row[column.key] ?? null;
  return value === null
    ? ''
    : DISPLAY_FORMATTERS[getCellType(row, column)](value, localizer, column);
}

/** Returns a section's totals as a row whose first cell says so, or null. */
export function getTotalsRow({columns, totals}, {t}) {
  return totals ? {[columns[0].key]: t('common.total'), ...totals} : null;
}
