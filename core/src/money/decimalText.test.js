import fc from 'fast-check';
import {getCurrencyExponent} from './currencies.js';
import {
  formatDecimal,
  MAX_AMOUNT,
  parseAmount,
  parsePercent,
} from './decimalText.js';

describe('parseAmount', () => {
  test.each([
    ['58,99', 'EUR', 5899],
    ['58.99', 'EUR', 5899],
    [' .5 ', 'USD', 50],
    ['500', 'JPY', 500],
    ['1.234', 'KWD', 1234],
  ])('reads %j in %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, getCurrencyExponent(currency))).toBe(expected);
  });

  test.each(['', '.', '1,000', '1.2.3', '-1', '1e3', '99999999999'])(
    'refuses %j',
    text => {
      expect(parseAmount(text, 2)).toBeNull();
    },
  );

  test('inverts formatDecimal', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 0, max: MAX_AMOUNT}),
        fc.constantFrom(0, 2, 3),
        (amount, exponent) => {
          expect(parseAmount(formatDecimal(amount, exponent), exponent)).toBe(
            amount,
          );
        },
      ),
    );
  });

  test('returns null or a safe integer for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^[\d.,\s-]*$/),
    );
    fc.assert(
      fc.property(textArbitrary, text =>
        Number.isSafeInteger(parseAmount(text, 2) ?? 0),
      ),
      {numRuns: 2000},
    );
  });
});

test.each([
  ['8,875', 8.875],
  ['19 %', 19],
  ['100.01', null],
  ['', null],
])('parsePercent reads %j as %j', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});
