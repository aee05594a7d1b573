import {getCashIncrements} from './cashIncrements';

test.each([
  ['EUR', [5, 10]],
  ['KWD', [50, 100]],
  ['JPY', [5, 10]],
])('%s rounds to %j minor units', (currency, expectedIncrements) => {
  expect(getCashIncrements(currency)).toEqual(expectedIncrements);
});
