import {PERCENT_DECIMALS, sumBy} from '@tillwell/core';
import {findTaxColumns, normalizeHeader} from './matchColumns';
import {
  createNumberReaders,
  readBarcode,
  readBoolean,
  readCode,
  RowError,
} from './readCells';

/** The price cell of a product whose price is asked at the register. */
export const VARIABLE_PRICE = 'variable';

const DEFAULT_VARIATION_PATTERN = /^(default title|regular|regulär)$/i;
const CATEGORY_PATH_HEADER =
  /^(categories|kategorien|productcategory|produktkategorie|categid)$/;
const INHERITED_FIELDS = ['name', 'category', 'supplier'];

/** Returns a function that finds a variation's parent: the first row of its handle, or the row that it names. */
function createParentFinder(fieldRows) {
  const parentsByKey = new Map();
  for (const fields of fieldRows.filter(({name}) => name)) {
    const {handle, sku, sourceId} = fields;
    for (const key of [
      handle && `handle:${handle}`,
      sku,
      sourceId && `id:${sourceId}`,
    ]) {
      if (key && !parentsByKey.has(key)) {
        parentsByKey.set(key, fields);
      }
    }
  }
  return ({handle, parent}) =>
    parentsByKey.get(handle ? `handle:${handle}` : parent);
}

function getVariationName(fields, parent) {
  // WooCommerce lists attributes on simple products too, and names most variations itself.
  const isNamedInFull =
    'parent' in fields && fields.name && fields.name !== parent?.name;
  const options = fields.variation
    ? [fields.variation]
    : [fields.option1, fields.option2, fields.option3];
  return isNamedInFull
    ? ''
    : options
        .filter(option => option && !DEFAULT_VARIATION_PATTERN.test(option))
        .join(', ');
}

/** `Clothing > Hoodies, Sale` becomes `Hoodies`. */
function getLeafCategory(paths) {
  return paths
    .split(', ')[0]
    .split(/>| \/ /)
    .pop()
    .trim();
}

/** True for a parent without a price, and for a row that only continues the one above, as an image does. */
function isAuxiliaryRow({handle, type, variation, ...fields}) {
  const isParent = /^(variable|grouped)\b/i.test(type ?? '') && !fields.price;
  return isParent || Object.values(fields).every(text => !text);
}

function addRates(rates) {
  return Number(sumBy(rates, rate => rate).toFixed(PERCENT_DECIMALS));
}

function createTaxReader({headers}, columns, readPercent) {
  const taxColumns = findTaxColumns(headers);
  const usesTaxColumns = taxColumns.some(
    ({index}) => index === columns.taxable,
  );

  function getRates(fields, cells) {
    return usesTaxColumns
      ? taxColumns
          .filter(({index}) => readBoolean(cells[index]?.trim(), 'taxable'))
          .map(({rate}) => rate)
      : ['taxRate', 'secondTaxRate']
          .map(field => readPercent(fields[field], field))
          .filter(rate => rate !== undefined);
  }

  return (fields, cells) => {
    const rates = getRates(fields, cells);
    const taxRate = rates.length > 0 ? addRates(rates) : undefined;
    if (taxRate > 100) {
      throw new RowError('outOfRange', 'taxRate', String(taxRate));
    }
    const taxable = readBoolean(fields.taxable, 'taxable');
    return {taxRate, taxable: usesTaxColumns ? rates.length > 0 : taxable};
  };
}

/** Returns a function that turns a row's `fields` into product values, or null for an auxiliary row. */
export function createProductReader({table, columns, fieldRows, exponent}) {
  const readers = createNumberReaders(table, columns, exponent);
  const readTax = createTaxReader(table, columns, readers.readPercent);
  const findParent = createParentFinder(fieldRows);
  const hasCategoryPaths = CATEGORY_PATH_HEADER.test(
    normalizeHeader(table.headers[columns.category] ?? ''),
  );

  return (fields, cells) => {
    if (isAuxiliaryRow(fields)) {
      return null;
    }
    const parent = findParent(fields);
    const [name, category, supplier] = INHERITED_FIELDS.map(
      field => fields[field] || parent?.[field] || '',
    );
    const variationName = getVariationName(fields, parent);
    const priceText = fields.locationPrice || fields.price || '';
    return {
      name: name && variationName ? `${name} - ${variationName}` : name,
      sku: readCode(fields.sku ?? '', 'sku'),
      barcode: readBarcode(fields.barcode ?? ''),
      category: hasCategoryPaths ? getLeafCategory(category) : category,
      supplier,
      price: /^variable?$|^variabel$/i.test(priceText)
        ? null
        : readers.readPrice(priceText, 'price'),
      cost: readers.readCost(fields.cost, 'cost'),
      stock: readers.readStock(fields.stock, 'stock'),
      reorderLevel: readers.readCount(fields.reorderLevel, 'reorderLevel'),
      ...readTax(fields, cells),
    };
  };
}
