import {PERCENT_DECIMALS} from './arithmetic.js';

/** The largest amount, in minor units, of a price, a payment or an order. */
export const MAX_AMOUNT = 999_999_999_999;

/**
 * Parses typed digits with a decimal point or comma into an integer scaled by
 * 10^exponent. Returns null for anything else, including excess decimals, so
 * `1,000` is refused where it could be a thousand or one.
 */
export function parseAmount(text, exponent) {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '' || fraction.length > exponent) {
    return null;
  }
  const amount = Number(whole + fraction.padEnd(exponent, '0'));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** Parses a percent value from 0 to 100, or returns null. */
export function parsePercent(text) {
  const scaledPercent = parseAmount(
    text.replace(/%\s*$/, ''),
    PERCENT_DECIMALS,
  );
  const percent = scaledPercent / 10 ** PERCENT_DECIMALS;
  return scaledPercent !== null && percent <= 100 ? percent : null;
}

/** Formats minor units as plain decimal text, such as `-12.50`. */
export function formatDecimal(amount, exponent) {
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const splitIndex = digits.length - exponent;
  const fraction = exponent > 0 ? `.${digits.slice(splitIndex)}` : '';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, splitIndex)}${fraction}`;
}
