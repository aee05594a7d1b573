import {
  getBarcodeVariants,
  normalizeSearchText,
  splitSearchTerms,
} from '@tillwell/core';

const MAX_SEARCH_TERMS = 20;

/** Every mutable table caches these, for sorting and searching in SQL. */
export const SEARCH_COLUMNS = ['sortName', 'searchText'];

export function getSearchValues(record) {
  const {name, code, sku, barcode, contact, email, phone} = record;
  const longestBarcode = barcode && getBarcodeVariants(barcode).pop();
  const texts = [name, code, sku, longestBarcode, contact, email, phone];
  return [
    normalizeSearchText(name ?? code),
    normalizeSearchText(texts.filter(Boolean).join(' ')),
  ];
}

/** Returns conditions that match each word of `search`, in any order. */
export function getSearchConditions(table, search = '') {
  return splitSearchTerms(search)
    .slice(0, MAX_SEARCH_TERMS)
    .map(term => [`instr(${table}.searchText, ?) > 0`, term]);
}
