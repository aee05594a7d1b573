import {normalizeSearchText, parsePercent} from '@tillwell/core';
import {PARTIAL_FIELD_HEADERS, STORED_FIELD_HEADERS} from './headerNames';

const MAX_HEADER_LENGTH = 200;

/** Keeps `?`, which marks WooCommerce's yes-or-no columns, such as `In stock?`. */
export function normalizeHeader(text) {
  return normalizeSearchText(text.slice(0, MAX_HEADER_LENGTH)).replace(
    /[\s!-/:->@[-`{-~€£¥]/g,
    '',
  );
}

function parseHeader(header, index) {
  const [baseName] = header.split(/[[(]/, 1);
  return {
    index,
    fullName: normalizeHeader(header),
    baseName: normalizeHeader(baseName),
  };
}

/** Prefers the plain `name`, then the column of `locationName`, then the first location's. */
function findColumn(headers, name, locationName) {
  const expectedName = normalizeHeader(name);
  const candidates = headers.filter(
    ({fullName, baseName}) =>
      fullName === expectedName ||
      baseName === expectedName ||
      (name.endsWith('*') && fullName.startsWith(expectedName)),
  );
  const findByName = text => candidates.find(({fullName}) => fullName === text);
  return (
    findByName(expectedName) ??
    findByName(expectedName + normalizeHeader(locationName)) ??
    candidates[0]
  );
}

/** Returns Square's and Loyverse's yes-or-no columns, such as `Tax - VAT (19%)`, as `{index, rate}`. */
export function findTaxColumns(headers) {
  return headers.flatMap((header, index) => {
    const [, rateText = ''] =
      /^\s*tax\W.*\(([\d.,]+) ?%\)\s*$/i.exec(
        header.slice(0, MAX_HEADER_LENGTH),
      ) ?? [];
    const rate = parsePercent(rateText);
    return rate === null ? [] : [{index, rate}];
  });
}

/** Settles the headers whose meaning depends on the system that wrote the file. */
function adjustProductColumns(columns, headerTexts, locationName) {
  const {type, sourceId, ...adjusted} = columns;
  // Shopify's Type is its category; WooCommerce's marks a parent row.
  if (type !== undefined && 'handle' in columns) {
    adjusted.category = type;
  } else if (type !== undefined) {
    adjusted.type = type;
  }
  if (sourceId !== undefined && 'parent' in columns) {
    adjusted.sourceId = sourceId;
  }
  // Square has a base price, which a location's price overrides.
  const locationPrice = headerTexts
    .map(normalizeHeader)
    .indexOf(normalizeHeader(`Price ${locationName}`));
  if (locationName && locationPrice >= 0 && locationPrice !== columns.price) {
    adjusted.locationPrice = locationPrice;
  }
  const [taxColumn] = findTaxColumns(headerTexts);
  return taxColumn ? {taxable: taxColumn.index, ...adjusted} : adjusted;
}

/** Returns the column index of each field that `headerTexts` name. */
export function matchColumns(kind, headerTexts, locationName = '') {
  let unusedHeaders = headerTexts.map(parseHeader);
  const columns = {};
  for (const [field, names] of Object.entries({
    ...STORED_FIELD_HEADERS[kind],
    ...PARTIAL_FIELD_HEADERS[kind],
  })) {
    const header = names
      .split('|')
      .map(name => findColumn(unusedHeaders, name, locationName))
      .find(Boolean);
    if (header) {
      columns[field] = header.index;
      unusedHeaders = unusedHeaders.filter(other => other !== header);
    }
  }
  return kind === 'products'
    ? adjustProductColumns(columns, headerTexts, locationName)
    : columns;
}
