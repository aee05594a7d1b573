import {createLocalizer} from './createLocalizer';
import {formatDateRange, getPresetRanges} from './dateRanges';

test('the presets on a Sunday early in the year reach into the year before', () => {
  expect(getPresetRanges('2027-01-03')).toEqual({
    today: {startDate: '2027-01-03', endDate: '2027-01-03'},
    yesterday: {startDate: '2027-01-02', endDate: '2027-01-02'},
    thisWeek: {startDate: '2026-12-28', endDate: '2027-01-03'},
    thisMonth: {startDate: '2027-01-01', endDate: '2027-01-03'},
    lastMonth: {startDate: '2026-12-01', endDate: '2026-12-31'},
    thisYear: {startDate: '2027-01-01', endDate: '2027-01-03'},
  });
});

test.each([
  ['2027-01-03', '2027-01-03', 'Jan 3'],
  ['2027-01-01', '2027-01-03', 'Jan 1 – Jan 3'],
  ['2026-12-01', '2026-12-31', 'Dec 1 – Dec 31, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('%s to %s reads "%s" in 2027', (startDate, endDate, expectedText) => {
  expect(
    formatDateRange(
      {startDate, endDate},
      createLocalizer({language: 'en'}),
      '2027-01-03',
    ),
  ).toBe(expectedText);
});
