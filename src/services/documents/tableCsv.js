import {getCellType, getTotalsRow} from './cells';
import {BYTE_ORDER_MARK, createPlainCell, formatCsvRows} from './csv';

const ISO_LENGTHS_BY_FORMAT = {month: 7, dateTime: 16};
const ISO_DATE_LENGTH = 10;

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

function createSectionRows(section, localizer) {
  const {columns, rows} = section;
  return [
    columns.map(({label, type}) =>
      type === 'percent' ? `${label} (%)` : label,
    ),
    ...[...rows, getTotalsRow(section, localizer)]
      .filter(Boolean)
      .map(row => columns.map(column => createCell(row, column, localizer))),
  ];
}

/** A single section is a plain table. Several are titled, with an empty line between them. */
export function renderTableCsv({sections}, localizer) {
  const rows = sections.flatMap((section, index) => [
    ...(index > 0 ? [[]] : []),
    ...(sections.length > 1 && section.title ? [[section.title]] : []),
    ...createSectionRows(section, localizer),
  ]);
  // Spreadsheets that use a decimal comma expect semicolons.
  const delimiter = localizer.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + formatCsvRows(rows, {delimiter});
}
