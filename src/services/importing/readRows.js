import {DomainError} from '@tillwell/core';
import {readCustomer, readSupplier} from './contactRows';
import {createProductReader} from './productRows';
import {readBoolean, RowError, unescapeText, validateValues} from './readCells';

const READER_FACTORIES = {
  products: createProductReader,
  customers: () => readCustomer,
  suppliers: () => readSupplier,
};

/** A file needs one of these. With only a code, it can update products but not create them. */
const IDENTIFYING_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'company',
  'sku',
  'barcode',
];
const TOTAL_ROW_NAME = /^(grand total|totals?|sum|summe|gesamt(summe)?):?$/i;

function pickFields(cells, columnEntries) {
  const fields = {};
  for (const [field, index] of columnEntries) {
    fields[field] = unescapeText(cells?.[index] ?? '');
  }
  return fields;
}

function assertCellCount(cells, headers, columns) {
  if (!cells) {
    throw new RowError('brokenQuote');
  }
  if (cells.slice(headers.length).some(cell => cell.trim() !== '')) {
    throw new RowError('tooManyCells');
  }
  // Some programs drop empty cells at the end, so only a missing price is an error.
  if (cells.length <= columns.price) {
    throw new RowError('tooFewCells');
  }
}

function assertIdentifiable({id, name, sku, barcode}, columns) {
  if (!name && ('name' in columns || !(sku || barcode))) {
    throw new RowError('missingName');
  }
  if (
    TOTAL_ROW_NAME.test(name) &&
    !(id || sku || barcode) &&
    'price' in columns
  ) {
    throw new RowError('totalRow', 'name', name);
  }
}

/**
 * Converts a table's rows by `columns` (field to column index). Returns `rows`
 * as `{lineNumber, values}`, where `values` omits empty cells, and `errors` as
 * `{lineNumber, code, details}`. Amounts are scaled by 10^exponent.
 */
export function readRows(table, columns, exponent) {
  if (!IDENTIFYING_FIELDS.some(field => field in columns)) {
    throw new DomainError(
      'importNoNameColumn',
      `columns has none of ${IDENTIFYING_FIELDS.join(', ')}`,
    );
  }
  const columnEntries = Object.entries(columns);
  const fieldRows = table.rows.map(row => pickFields(row.cells, columnEntries));
  const readValues = READER_FACTORIES[table.kind]({
    table,
    columns,
    fieldRows,
    exponent,
  });
  const rows = [];
  const errors = [];

  table.rows.forEach(({lineNumber, cells}, index) => {
    const fields = fieldRows[index];
    try {
      assertCellCount(cells, table.headers, columns);
      const rawValues = readValues(fields, cells);
      if (rawValues) {
        const values = validateValues(table.kind, {
          ...rawValues,
          name: rawValues.name?.replace(/[\t\n\u00a0]+/g, ' '),
          id: fields.id,
          archived: readBoolean(fields.archived, 'archived'),
        });
        assertIdentifiable(values, columns);
        rows.push({lineNumber, values});
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      errors.push({lineNumber, code: error.code, details: error.details});
    }
  });
  return {rows, errors};
}
