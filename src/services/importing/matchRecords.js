import {getBarcodeVariants, groupBy} from '@tillwell/core';

/**
 * How a row finds its record, strongest first. `keys` must be equal, and
 * `conflicts` may not be filled on both sides: products with different SKUs
 * stay apart whatever their barcode or name.
 */
const MATCH_RULES = {
  products: [
    {keys: ['id']},
    {keys: ['sku']},
    {keys: ['barcode', 'name'], conflicts: ['sku']},
    {keys: ['barcode'], conflicts: ['sku']},
    {keys: ['name'], conflicts: ['sku', 'barcode']},
  ],
  customers: [
    {keys: ['id']},
    {keys: ['email', 'name']},
    {keys: ['phone', 'name']},
    {keys: ['email']},
    {keys: ['name'], conflicts: ['email', 'phone']},
  ],
  suppliers: [{keys: ['id']}, {keys: ['name']}],
};

export function normalizeName(text) {
  return text.toLowerCase().replace(/\s+/g, ' ');
}

const KEY_NORMALIZERS = {
  barcode: text => getBarcodeVariants(text)[0],
  phone: text => text.replace(/[\s()/.-]/g, ''),
};

/** Returns null unless `values` has all of `keys`. */
function getMatchKey(values, keys) {
  return keys.every(key => values[key])
    ? keys
        .map(key => (KEY_NORMALIZERS[key] ?? normalizeName)(values[key]))
        .join('\0')
    : null;
}

/** Keeps the first of the rows that share their strongest key, and lists the others in `errors`. */
export function removeRepeatedRows(kind, rows) {
  const lineNumbersByKey = new Map();
  const uniqueRows = [];
  const errors = [];
  for (const row of rows) {
    const {keys} = MATCH_RULES[kind].find(rule =>
      rule.keys.every(key => row.values[key]),
    );
    const key = `${keys}\0${getMatchKey(row.values, keys)}`;
    if (lineNumbersByKey.has(key)) {
      errors.push({
        lineNumber: row.lineNumber,
        code: 'repeatedRow',
        details: {field: keys[0], firstLineNumber: lineNumbersByKey.get(key)},
      });
    } else {
      lineNumbersByKey.set(key, row.lineNumber);
      uniqueRows.push(row);
    }
  }
  return {rows: uniqueRows, errors};
}

/** Pairs `rows`, which all fill the same `filledFields`, with the compatible `freeRecords`. */
function claimRecords({rows, keys, filledFields, freeRecords, recordsByRow}) {
  // Reversed, so that `pop` returns the first candidate.
  const candidatesByKey = groupBy(
    [...freeRecords]
      .filter(record => filledFields.every(field => !record[field]))
      .reverse(),
    record => getMatchKey(record, keys),
  );
  for (const row of rows) {
    const record = candidatesByKey.get(getMatchKey(row.values, keys))?.pop();
    if (record) {
      recordsByRow.set(row, record);
      freeRecords.delete(record);
    }
  }
}

/** Returns a Map from each row that has a record to that record. No record is used twice. */
export function matchRecords(kind, rows, records) {
  const recordsByRow = new Map();
  const freeRecords = new Set([
    ...records.filter(record => !record.archived),
    ...records.filter(record => record.archived),
  ]);
  for (const {keys, conflicts = []} of MATCH_RULES[kind]) {
    const getFilledFields = row => conflicts.filter(field => row.values[field]);
    const rowGroups = groupBy(
      rows.filter(
        row => !recordsByRow.has(row) && keys.every(key => row.values[key]),
      ),
      row => getFilledFields(row).join(),
    );
    for (const rowGroup of rowGroups.values()) {
      claimRecords({
        rows: rowGroup,
        keys,
        filledFields: getFilledFields(rowGroup[0]),
        freeRecords,
        recordsByRow,
      });
    }
  }
  return recordsByRow;
}
