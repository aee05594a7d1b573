import {getCurrencyExponent} from '@tillwell/core';

/** Returns the rounding steps in minor units: 0.05 and 0.10, or 5 and 10 for a currency without decimals. */
export function getCashIncrements(currency) {
  const scale = 10 ** Math.max(0, getCurrencyExponent(currency) - 2);
  return [5 * scale, 10 * scale];
}
