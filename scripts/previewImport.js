/* Prints what the import reads from a CSV file, as JSON. */
import {DomainError} from '@tillwell/core';
import {createLocalizer} from 'localization/createLocalizer';
import fs from 'node:fs';
import {formatRowError} from 'services/importing/formatRowError';
import {IMPORT_KINDS} from 'services/importing/headerNames';
import {matchColumns} from 'services/importing/matchColumns';
import {readRows} from 'services/importing/readRows';
import {assertFileSize, readTable} from 'services/importing/readTable';

const EMPTY_ROWS = {
  products: {name: null, sku: null, barcode: null, price: null, stock: null},
  customers: {name: null, email: null, phone: null},
  suppliers: {name: null, email: null, phone: null},
};
const {t, formatError, exponent} = createLocalizer({language: 'en'});

function previewFile(kind, filePath) {
  assertFileSize(fs.statSync(filePath).size);
  const table = readTable(fs.readFileSync(filePath), kind);
  const columns = matchColumns(kind, table.headers);
  const {rows, errors} = readRows(table, columns, exponent);
  return {
    rows: rows.map(({values}) => ({...EMPTY_ROWS[kind], ...values})),
    errors: errors.map(error => ({
      lineNumber: error.lineNumber,
      message: formatRowError(t, error),
    })),
  };
}

const [kind, filePath] = process.argv.slice(2);
if (IMPORT_KINDS.includes(kind) && filePath) {
  try {
    console.log(JSON.stringify(previewFile(kind, filePath), null, 2));
  } catch (error) {
    console.error(
      error instanceof DomainError ? formatError(error) : error.message,
    );
    process.exitCode = 1;
  }
} else {
  console.error(
    `Usage: npm run -s import:preview -- ${IMPORT_KINDS.join('|')} FILE`,
  );
  process.exitCode = 2;
}
