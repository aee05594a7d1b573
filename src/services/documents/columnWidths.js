import {sumBy} from '@tillwell/core';

export function getMinimumWidth(columns) {
  return sumBy(columns, column => column.minWidth);
}

/** Shares `tableWidth` among `columns` (`minWidth`, `preferredWidth`). None gets less than its minimum. */
export function distributeWidth(columns, tableWidth) {
  const minWidth = getMinimumWidth(columns);
  const preferredWidth = sumBy(columns, column => column.preferredWidth);
  if (preferredWidth <= tableWidth) {
    return columns.map(
      column =>
        column.preferredWidth + (tableWidth - preferredWidth) / columns.length,
    );
  }
  const share =
    minWidth < tableWidth
      ? (tableWidth - minWidth) / (preferredWidth - minWidth)
      : 0;
  return columns.map(
    column =>
      column.minWidth + (column.preferredWidth - column.minWidth) * share,
  );
}
