import {
  calculateCountCorrection,
  calculateStockSetting,
} from './stockCounts.js';

const createCount = (id, values) => ({
  id,
  ...calculateStockSetting({stock: 10, adjustments: [], ...values}),
});

test('two unaware counts of 8 against a stock of 10 need a correction of +2', () => {
  const counts = [
    createCount('a', {countedQuantity: 8, now: 1}),
    createCount('b', {countedQuantity: 8, now: 2}),
  ];

  expect(calculateCountCorrection(counts)).toBe(2);
});

test('a count that knew the earlier one needs no correction, whatever its clock says', () => {
  const first = createCount('a', {countedQuantity: 8, now: 100});
  const second = createCount('b', {
    stock: 8,
    countedQuantity: 5,
    adjustments: [first],
    now: 1,
  });

  expect(calculateCountCorrection([first, second])).toBe(0);
});
