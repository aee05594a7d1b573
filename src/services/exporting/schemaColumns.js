import {
  amountField,
  dateField,
  formatDecimal,
  getLocalTime,
  signedAmountField,
  TABLE_SCHEMAS,
  timestampField,
} from '@tillwell/core';
import {getDerivedColumns} from 'database/repositories/transfer';
import {createPlainCell} from '../documents/csv';

/** A secret, and values that only the sync or the app's own screens can use. */
const OMITTED_COLUMNS = [
  'pinHash',
  'deviceId',
  'deletedAt',
  'utcOffset',
  'adjustmentTotal',
  'reportJson',
];

/** Returns `schema` without its wrappers for null and default values. */
function unwrapSchema(schema) {
  return schema?.unwrap ? unwrapSchema(schema.unwrap()) : schema;
}

/** Formats `time` as ISO 8601, at the row's own UTC offset where it has one. */
function formatTimestamp(time, {utcOffset = 0}) {
  const localText = new Date(
    getLocalTime({createdAt: time, utcOffset}),
  ).toISOString();
  const offsetText = [Math.abs(utcOffset) / 60, Math.abs(utcOffset) % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return `${localText.slice(0, 19)}${utcOffset < 0 ? '-' : '+'}${offsetText}`;
}

/** A discount's `value` is money when the `kind` beside it says so. */
function isAmountDiscount(row, column) {
  const kindColumn =
    column === 'value' ? 'kind' : column.replace(/Value$/, 'Kind');
  return kindColumn !== column && row[kindColumn] === 'amount';
}

function createCellFormatter(table, column, exponent) {
  const schema = unwrapSchema(TABLE_SCHEMAS[table].shape[column]);
  const isMoney =
    column === 'balance' || [amountField, signedAmountField].includes(schema);
  return row => {
    const value = row[column];
    if (schema === dateField && value) {
      return createPlainCell(value);
    }
    if (typeof value !== 'number') {
      return value;
    }
    if (schema === timestampField) {
      return createPlainCell(formatTimestamp(value, row));
    }
    return isMoney || isAmountDiscount(row, column)
      ? createPlainCell(formatDecimal(value, exponent))
      : value;
  };
}

/** Returns the `{header, getCell}` of any table, from its schema. */
export function getSchemaColumns(table, exponent) {
  return [
    ...Object.keys(TABLE_SCHEMAS[table].shape),
    ...Object.keys(getDerivedColumns(table)),
  ]
    .filter(column => !OMITTED_COLUMNS.includes(column))
    .map(column => ({
      header: column,
      getCell: createCellFormatter(table, column, exponent),
    }));
}
