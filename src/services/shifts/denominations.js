const ONE_TWO_FIVE_SERIES = [
  1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000, 50000,
  100000,
];

/** Coins and notes in minor units. Other currencies get the whole 1-2-5 series. */
const DENOMINATIONS = {
  USD: [1, 5, 10, 25, 100, 500, 1000, 2000, 5000, 10000],
  CAD: [5, 10, 25, 100, 200, 500, 1000, 2000, 5000, 10000],
  AUD: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000],
  GBP: ONE_TWO_FIVE_SERIES.filter(value => value <= 5000),
  EUR: ONE_TWO_FIVE_SERIES.filter(value => value <= 20000),
  CHF: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000, 100000],
  JPY: [1, 5, 10, 50, 100, 500, 1000, 2000, 5000, 10000],
};

/** Largest first. */
export function getDenominations(currency) {
  return [...(DENOMINATIONS[currency] ?? ONE_TWO_FIVE_SERIES)].reverse();
}

/** Undefined for a currency whose notes are not listed. */
export function getLargestNote(currency) {
  return DENOMINATIONS[currency] && Math.max(...DENOMINATIONS[currency]);
}
