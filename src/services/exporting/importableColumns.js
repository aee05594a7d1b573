import {formatDecimal} from '@tillwell/core';
import {createPlainCell} from '../documents/csv';
import {getOwnHeader, STORED_FIELD_HEADERS} from '../importing/headerNames';
import {VARIABLE_PRICE} from '../importing/productRows';

function formatCell(field, value, exponent) {
  if (field === 'price' || field === 'cost') {
    return createPlainCell(
      value === null ? VARIABLE_PRICE : formatDecimal(value, exponent),
    );
  }
  // With four decimals, 8.875 cannot be read as thousands.
  return field === 'taxRate' && /\.\d{3}$/.test(value)
    ? createPlainCell(`${value}0`)
    : value;
}

/** Returns the `{header, getCell}` of a table that the import reads again. */
export function getImportableColumns(table, exponent) {
  return Object.keys(STORED_FIELD_HEADERS[table]).map(field => ({
    field,
    header: getOwnHeader(table, field),
    getCell: row => formatCell(field, row[field], exponent),
  }));
}
