import fc from 'fast-check';
import {sumBy} from '../collections.js';
import {
  allocateAmount,
  calculatePercentage,
  roundToIncrement,
} from './arithmetic.js';

const weightsArbitrary = fc.array(fc.integer({min: 1, max: 1e11}), {
  minLength: 1,
  maxLength: 20,
});

test('allocated shares sum to the amount', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1e12}),
      weightsArbitrary,
      (amount, weights) => {
        expect(sumBy(allocateAmount(amount, weights), Number)).toBe(amount);
      },
    ),
  );
});

test('a total weight of 0 allocates zeros', () => {
  expect(allocateAmount(100, [0, 0])).toEqual([0, 0]);
});

test.each([
  [750, 8.2, 62],
  [10000, 8.875, 888],
  [999_999_999_999, 99.9999, 999_998_999_999],
])('%i at %d percent is %i, rounded half-up', (amount, percent, expected) => {
  expect(calculatePercentage(amount, percent)).toBe(expected);
});

test.each([
  [1572, 5, 1570],
  [1573, 5, 1575],
  [1575, 10, 1580],
  [1572, 0, 1572],
])('%i rounded to an increment of %i is %i', (amount, increment, expected) => {
  expect(roundToIncrement(amount, increment)).toBe(expected);
});
