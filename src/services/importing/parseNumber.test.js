import {formatDecimal, MAX_AMOUNT} from '@tillwell/core';
import fc from 'fast-check';
import {parseNumber} from './parseNumber';

const parseMoney = (text, options) =>
  parseNumber(text, {exponent: 2, decimalSeparator: null, ...options});

test.each([
  ['12', 1200],
  ['.5', 50],
  ['0,45', 45],
  ['4,99 €', 499],
  ['$1,299.00', 129900],
  ['1.049,50', 104950],
  ["CHF 1'299.50", 129950],
  ['1\u00a0299,50 EUR', 129950],
  ['1,23,456.00', 12345600],
  ['1.234.567', 123456700],
  ['5,-', 500],
  ['-3', -300],
  ["'-3", -300],
  ['−3', -300],
  ['(3.50)', -350],
  ['3-', -300],
  ['１２.５', 1250],
  ['4.9899999999999', 499],
  ['4.5E-01', 45],
  ['1.299E+03', 129900],
  ['7.0000000000000007E-2', 7],
])('%s is %i minor units', (text, value) => {
  expect(parseMoney(text)).toEqual({value});
});

test.each([
  ['two', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['12 50', 'notNumber'],
  ['1,299', 'ambiguousNumber'],
  ['0.125', 'tooManyDecimals'],
  ['99999999999999', 'outOfRange'],
])('%s is refused as %s', (text, errorCode) => {
  expect(parseMoney(text)).toEqual({errorCode});
});

test("the file's decimal separator decides an ambiguous number", () => {
  expect(
    ['.', ','].map(decimalSeparator => parseMoney('1.200', {decimalSeparator})),
  ).toEqual([{value: 120}, {value: 120000}]);
});

test('canRound rounds excess decimals half-up', () => {
  expect(parseMoney('0.125', {canRound: true})).toEqual({value: 13});
});

test('any amount reads back from its English and German formats', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT}),
      fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR'),
      (value, locale) => {
        const format = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(parseMoney(format.format(formatDecimal(value, 2)))).toEqual({
          value,
        });
      },
    ),
  );
});

test('any text gives an integer or an error code', () => {
  const unit = fc.constantFrom(..."0123456789.,.,-+()eE '€$%x");
  fc.assert(
    fc.property(
      fc.string({unit, maxLength: 14}),
      fc.constantFrom(0, 2, 3),
      (text, exponent) => {
        const {value, errorCode} = parseMoney(text, {exponent});
        expect(Number.isSafeInteger(value)).toBe(errorCode === undefined);
      },
    ),
    {numRuns: 5000},
  );
});
