import {formatCell, getTotalsRow, isNumericColumn} from './cells';
import {distributeWidth, getMinimumWidth} from './columnWidths';
import {measureText} from './pdf';

const CELL_PADDING = 5;
const FONT_SIZE = 9;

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

/** Fills `tableWidth`. Text wraps first; when that is not enough, the font shrinks. */
export function fitColumns({columns}, tableWidth) {
  const scale = Math.min(1, tableWidth / getMinimumWidth(columns));
  const widths = distributeWidth(columns, tableWidth);
  return {
    size: FONT_SIZE * scale,
    padding: CELL_PADDING * scale,
    columns: columns.map((column, index) => ({
      ...column,
      width: widths[index] * scale,
    })),
  };
}
