import {normalizeSearchText} from '@tillwell/core';

const DIGIT_RUN_LENGTH = 12;

function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Sorts by `getValue`, then by `id`, so that equal values keep one order from page to page. */
export function sortByValue(rows, getValue, isDescending) {
  const sign = isDescending ? -1 : 1;
  return rows
    .map(row => ({row, value: getValue(row)}))
    .sort(
      (left, right) =>
        sign *
        (compareValues(left.value, right.value) ||
          compareValues(left.row.id, right.row.id)),
    )
    .map(entry => entry.row);
}

/** Text sorts without case and accents, and with its numbers by value. */
function getSortValue(value) {
  return typeof value === 'string'
    ? normalizeSearchText(value).replace(/\d+/g, digits =>
        digits.padStart(DIGIT_RUN_LENGTH, '0'),
      )
    : value ?? -Infinity;
}

/** Returns a section's rows in the order of `sort` (`key`, `isDescending`). */
export function sortSectionRows(
  {rows, defaultSort, isSorted},
  sort = defaultSort,
) {
  return isSorted || !sort
    ? rows
    : sortByValue(rows, row => getSortValue(row[sort.key]), sort.isDescending);
}
