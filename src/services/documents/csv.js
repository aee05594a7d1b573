import Papa from 'papaparse';

/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_MIME_TYPE = 'text/csv';
export const LINE_END = '\r\n';

/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
const NON_TEXT_PATTERN = /^(?:\s*[=+\-@]|['\t\r]|\d[\d.,/:eE+-]*$)/;

/** Marks an amount or a date that the app formatted, to be written as it is. */
export function createPlainCell(text) {
  return {plainText: text};
}

/** Reverses the escaping of a text cell. */
export function unescapeCsvText(text) {
  return text.startsWith("'") && NON_TEXT_PATTERN.test(text.slice(1))
    ? text.slice(1)
    : text;
}

function encodeCell(cell) {
  if (typeof cell === 'string') {
    return NON_TEXT_PATTERN.test(cell) ? `'${cell}` : cell;
  }
  return cell?.plainText ?? cell;
}

/**
 * Returns `rows` (arrays of cells) as CSV lines, each with its line end, so that
 * chunks can be appended. A string is users' text, and gets a leading apostrophe
 * where a spreadsheet would change it. Numbers, booleans and plain cells do not.
 */
export function formatCsvRows(rows, {delimiter = ','} = {}) {
  if (rows.length === 0) {
    return '';
  }
  return (
    Papa.unparse(
      rows.map(row => row.map(encodeCell)),
      {delimiter, newline: LINE_END},
    ) + LINE_END
  );
}
