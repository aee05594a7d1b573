import {sumBy} from '@tillwell/core';
import {formatCell, getTotalsRow, isNumericColumn} from './cells';
import {measureText} from './pdf';

export const CELL_PADDING = 5;
export const FONT_SIZE = 9;

/** Longer text wraps. */
const MIN_TEXT_WIDTH = 90;

function getMaximum(values) {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

/** Returns a section's formatted cells, and the width that each column needs and would like. */
export function measureSection(section, localizer, {regularFont, boldFont}) {
  const {title, columns} = section;
  const formatRow = row =>
    columns.map(column => formatCell(row, column, localizer));
  const totalsRow = getTotalsRow(section, localizer);
  const rows = section.rows.map(formatRow);
  const totals = totalsRow && formatRow(totalsRow);
  const measureCells = (texts, font) =>
    getMaximum(
      [...new Set(texts)].map(text =>
        measureText(text, {font, size: FONT_SIZE}),
      ),
    ) +
    2 * CELL_PADDING +
    1;

  return {
    title,
    rows,
    totals,
    columns: columns.map((column, index) => {
      const fixedWidth = measureCells(
        [...column.label.split(' '), totals?.[index] ?? ''],
        boldFont,
      );
      const cellWidth = measureCells(
        rows.map(row => row[index]),
        regularFont,
      );
      return {
        label: column.label,
        align: isNumericColumn(column) ? 'right' : 'left',
        minWidth: Math.max(
          fixedWidth,
          column.type === 'text'
            ? Math.min(cellWidth, MIN_TEXT_WIDTH)
            : cellWidth,
        ),
        preferredWidth: Math.max(
          fixedWidth,
          cellWidth,
          measureCells([column.label], boldFont),
        ),
      };
    }),
  };
}

export function getMinimumWidth({columns}) {
  return sumBy(columns, column => column.minWidth);
}

/** Fills `tableWidth`. Text wraps first; when that is not enough, the font shrinks. */
export function fitColumns(section, tableWidth) {
  const minWidth = getMinimumWidth(section);
  const preferredWidth = sumBy(
    section.columns,
    column => column.preferredWidth,
  );
  const scale = Math.min(1, tableWidth / minWidth);

  function getWidth(column) {
    if (scale < 1) {
      return column.minWidth * scale;
    }
    if (preferredWidth <= tableWidth) {
      return (
        column.preferredWidth +
        (tableWidth - preferredWidth) / section.columns.length
      );
    }
    const share = (tableWidth - minWidth) / (preferredWidth - minWidth);
    return column.minWidth + (column.preferredWidth - column.minWidth) * share;
  }

  return {
    size: FONT_SIZE * scale,
    padding: CELL_PADDING * scale,
    columns: section.columns.map(column => ({
      ...column,
      width: getWidth(column),
    })),
  };
}
