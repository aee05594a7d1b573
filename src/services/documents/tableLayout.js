import {yieldToEventLoop} from '../yieldToEventLoop';
import {formatCell, getTotalsRow, isNumericColumn} from './cells';
import {distributeWidth, getMinimumWidth} from './columnWidths';
import {measureText} from './pdf';

const CELL_PADDING = 5;
const FONT_SIZE = 9;
const ROWS_PER_TICK = 100;

/** Longer text wraps. */
const MIN_TEXT_WIDTH = 90;

/** Returns the width of a column that holds each of `texts` on one line. */
function measureCells(texts, font) {
  const textWidths = texts.map(text =>
    measureText(text, {font, size: FONT_SIZE}),
  );
  return Math.max(...textWidths) + 2 * CELL_PADDING + 1;
}

function formatRow(row, columns, localizer) {
  return columns.map(column => formatCell(row, column, localizer));
}

/** Returns a section's `rows` as `{texts, font}`, and the width of each column's widest cell. */
async function formatRows({columns, rows}, localizer, {regularFont, boldFont}) {
  const formattedRows = [];
  let cellWidths = columns.map(() => 0);
  for (const [index, row] of rows.entries()) {
    const texts = formatRow(row, columns, localizer);
    const font = row.isTotal ? boldFont : regularFont;
    formattedRows.push({texts, font});
    cellWidths = cellWidths.map((width, columnIndex) =>
      Math.max(width, measureCells([texts[columnIndex]], font)),
    );
    if ((index + 1) % ROWS_PER_TICK === 0) {
      await yieldToEventLoop();
    }
  }
  return {rows: formattedRows, cellWidths};
}

/** Returns a section's formatted cells, and each column's minimum and preferred width. */
async function measureSection(section, localizer, fonts) {
  const {boldFont} = fonts;
  const {title, columns} = section;
  const {rows, cellWidths} = await formatRows(section, localizer, fonts);
  const totalsRow = getTotalsRow(section, localizer);
  const totals = totalsRow && formatRow(totalsRow, columns, localizer);

  return {
    title,
    rows,
    totals,
    columns: columns.map((column, index) => {
      const fixedWidth = measureCells(
        [...column.label.split(' '), totals?.[index] ?? ''],
        boldFont,
      );
      const cellWidth = cellWidths[index];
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

const getLabels = section => section.columns.map(column => column.label).join();

/** Measures each section. Those with the same headers get the same widths, so their columns line up. */
export async function measureSections(sections, localizer, fonts) {
  const measuredSections = await Promise.all(
    sections.map(section => measureSection(section, localizer, fonts)),
  );
  return measuredSections.map(section => {
    const similarSections = measuredSections.filter(
      other => getLabels(other) === getLabels(section),
    );
    const getMaximum = (index, field) =>
      Math.max(...similarSections.map(({columns}) => columns[index][field]));
    return {
      ...section,
      columns: section.columns.map((column, index) => ({
        ...column,
        minWidth: getMaximum(index, 'minWidth'),
        preferredWidth: getMaximum(index, 'preferredWidth'),
      })),
    };
  });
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
