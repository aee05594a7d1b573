import {splitIntoChunks} from '@tillwell/core';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {getCellType, getTotalsRow} from './cells';
import {BYTE_ORDER_MARK, createPlainCell, formatCsvRows, LINE_END} from './csv';

const ISO_LENGTHS_BY_FORMAT = {month: 7, dateTime: 16};
const ISO_DATE_LENGTH = 10;
const ROWS_PER_TICK = 500;

function formatIsoTime(localTime, format) {
  const text = new Date(localTime).toISOString().replace('T', ' ');
  return format === 'time'
    ? text.slice(11, 16)
    : text.slice(0, ISO_LENGTHS_BY_FORMAT[format] ?? ISO_DATE_LENGTH);
}

function createCell(row, column, localizer) {
  const value = row[column.key] ?? '';
  switch (value === '' ? 'text' : getCellType(row, column)) {
    case 'text':
      return value;
    case 'money':
      return createPlainCell(localizer.formatAmountInput(value));
    case 'time':
      return createPlainCell(formatIsoTime(value, column.format));
    default:
      return createPlainCell(
        String(value).replace('.', localizer.decimalSeparator),
      );
  }
}

async function formatSection(section, hasTitle, localizer) {
  const {title, columns} = section;
  // Spreadsheets that use a decimal comma expect semicolons.
  const options = {delimiter: localizer.decimalSeparator === ',' ? ';' : ','};
  const header = columns.map(({label, type}) =>
    type === 'percent' ? `${label} (%)` : label,
  );
  const rows = [...section.rows, getTotalsRow(section, localizer)].filter(
    Boolean,
  );
  const createCells = row =>
    columns.map(column => createCell(row, column, localizer));

  let text = formatCsvRows(
    hasTitle && title ? [[title], header] : [header],
    options,
  );
  for (const chunk of splitIntoChunks(rows, ROWS_PER_TICK)) {
    text += formatCsvRows(chunk.map(createCells), options);
    await yieldToEventLoop();
  }
  return text;
}

/** A single section is a plain table. Several are titled, with an empty line between them. */
export async function renderTableCsv({sections}, localizer) {
  const texts = await Promise.all(
    sections.map(section =>
      formatSection(section, sections.length > 1, localizer),
    ),
  );
  return BYTE_ORDER_MARK + texts.join(LINE_END);
}
