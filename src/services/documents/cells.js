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

/** A `time` column holds local times and has a `format`. A missing value is empty. */
export function formatValue(value, column, localizer) {
  return (value ?? null) === null
    ? ''
    : DISPLAY_FORMATTERS[column.type](value, localizer, column);
}

/** Returns a cell as the screen and the PDF show it. */
export function formatCell(row, column, localizer) {
  const type = getCellType(row, column);
  return formatValue(
    row[column.key],
    type === column.type ? column : {type},
    localizer,
  );
}

/** Formats a mark on a chart's value axis, which may lie between two units. */
export function formatAxisValue(value, {type}, {formatMoney, formatNumber}) {
  return type === 'money'
    ? formatMoney(Math.round(value), {isShort: true})
    : formatNumber(value);
}

/** Returns a section's totals as a row whose first cell says so, or null. */
export function getTotalsRow({columns, totals}, {t}) {
  return totals ? {[columns[0].key]: t('common.total'), ...totals} : null;
}
