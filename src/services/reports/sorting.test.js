import {sortSectionRows} from './sorting';

function sortValues(values, isDescending) {
  const rows = values.map((value, id) => ({id, value}));
  return sortSectionRows({rows}, {key: 'value', isDescending}).map(
    row => row.value,
  );
}

test('text sorts without case and accents, and with its numbers by value', () => {
  expect(sortValues(['Tea 10', 'zebra', 'tea 9', 'Äpfel'], false)).toEqual([
    'Äpfel',
    'tea 9',
    'Tea 10',
    'zebra',
  ]);
});

test('a missing number sorts below all others', () => {
  expect(sortValues([0, null, -5, 12], true)).toEqual([12, 0, -5, null]);
});
