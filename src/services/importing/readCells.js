import {
  MAX_AMOUNT,
  MAX_STOCK,
  PERCENT_DECIMALS,
  RECORD_INPUT_SCHEMAS,
} from '@tillwell/core';
import {unescapeCsvText} from '../documents/csv';
import {findDecimalSeparator, parseNumber} from './parseNumber';

/** The reason why a row is skipped. `code` selects the text under `importing.rowErrors`. */
export class RowError {
  constructor(code, field, value = '') {
    this.code = code;
    this.details = {field, value: value.slice(0, 60)};
  }
}

const MONEY_FIELDS = ['price', 'locationPrice', 'cost'];
const NUMBER_FIELDS = [...MONEY_FIELDS, 'stock', 'reorderLevel', 'taxRate'];
/** Longer than any field allows, and short enough for the fields' patterns to stay fast. */
const MAX_CHECKED_LENGTH = 2000;
const PERCENT_SCALE = 10 ** PERCENT_DECIMALS;
/** An undecodable byte, or UTF-8 that was once read as Windows-1252, such as `Ã¼` for `ü`. */
const DAMAGED_TEXT_PATTERN = /\ufffd|Ã[\u00a1-\u00bf]|â€|â‚¬/;
const TRUE_PATTERN = /^(y|yes|true|t|1|x|j|ja|wahr|taxable)$/i;
const FALSE_PATTERN = /^(n|no|false|f|0|nein|falsch|none|shipping)$/i;
/** What spreadsheets and databases write for no number or code; `parent` is WooCommerce's. */
const MISSING_VALUE_PATTERN = /^(|[-–—]|#?n\/?a|null|none|nan|\\n|parent)$/i;

/** Returns the decimal separator on which all numbers of the file agree, or null. */
function findFileDecimalSeparator(rows, columns, exponent) {
  const separators = new Set();
  for (const field of NUMBER_FIELDS.filter(name => name in columns)) {
    for (const {cells} of rows) {
      const text = cells?.[columns[field]]?.trim() ?? '';
      // Three final digits are decimals in dinars, and thousands in yen.
      const [, separator] = /([.,])\d{3}\D*$/.exec(text) ?? [];
      const impliedSeparator =
        separator && MONEY_FIELDS.includes(field)
          ? {3: separator, 0: separator === '.' ? ',' : '.'}[exponent]
          : null;
      separators.add(findDecimalSeparator(text) ?? impliedSeparator ?? null);
    }
  }
  separators.delete(null);
  return separators.size === 1 ? [...separators][0] : null;
}

/** Removes outer spaces, and the apostrophe that marks a cell as text. */
export function unescapeText(cell) {
  return unescapeCsvText(cell.trim()).trim().normalize('NFC');
}

/** For an SKU, a barcode or a phone number, which spreadsheets treat as a number. */
export function readCode(text, field) {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new RowError('damagedCode', field, text);
  }
  return MISSING_VALUE_PATTERN.test(text)
    ? undefined
    : text.replace(/^="(.*)"$/, '$1');
}

/** Undoes a spreadsheet's number format: `4,006,381,333,931` or `4006381333931.0`. */
export function readBarcode(text) {
  const barcode = readCode(text, 'barcode')?.replace(/^(\d+)[.,]00?$/, '$1');
  return /^\d{1,3}([.,'\s]\d{3}){2,4}$/.test(barcode)
    ? barcode.replace(/\D/g, '')
    : barcode;
}

export function readBoolean(text, field) {
  if (text && !TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
    throw new RowError('notBoolean', field, text);
  }
  return text ? TRUE_PATTERN.test(text) : undefined;
}

/** Returns parsers that take `(text, field)` and give undefined for an empty cell. */
export function createNumberReaders({rows}, columns, currencyExponent) {
  const decimalSeparator = findFileDecimalSeparator(
    rows,
    columns,
    currencyExponent,
  );

  function createReader({min = 0, max, exponent = 0, scale = 1, ...options}) {
    return (text = '', field) => {
      // A price of `n/a` is listed, since the product would have none at the register.
      if (
        text === '' ||
        (field !== 'price' && MISSING_VALUE_PATTERN.test(text))
      ) {
        return undefined;
      }
      const {value, errorCode} = parseNumber(text, {
        exponent,
        decimalSeparator,
        ...options,
      });
      if (errorCode || value < min || value > max) {
        throw new RowError(errorCode ?? 'outOfRange', field, text);
      }
      return value / scale;
    };
  }

  const moneyOptions = {max: MAX_AMOUNT, exponent: currencyExponent};
  return {
    readPrice: createReader(moneyOptions),
    // Other systems keep average costs with more decimals than the currency has.
    readCost: createReader({...moneyOptions, canRound: true}),
    readStock: createReader({min: -MAX_STOCK, max: MAX_STOCK}),
    readCount: createReader({max: MAX_STOCK}),
    readPercent: createReader({
      max: 100 * PERCENT_SCALE,
      exponent: PERCENT_DECIMALS,
      scale: PERCENT_SCALE,
    }),
  };
}

/** Checks the texts of `values` by the rules of the forms, and drops empty values. */
export function validateValues(kind, values) {
  const {shape} = RECORD_INPUT_SCHEMAS[kind];
  const validValues = {};
  for (const [field, value] of Object.entries(values)) {
    if (value && typeof value === 'string') {
      // A category or supplier is given by its name.
      const {error} = (shape[field] ?? shape.name).safeParse(
        value.slice(0, MAX_CHECKED_LENGTH),
      );
      const code =
        error?.issues[0].message ??
        (DAMAGED_TEXT_PATTERN.test(value) ? 'invalidCharacter' : null);
      if (code) {
        throw new RowError(code, field, value);
      }
    }
    if (value !== undefined && value !== '') {
      validValues[field] = value;
    }
  }
  return validValues;
}
