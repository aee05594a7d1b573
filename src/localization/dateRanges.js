import {addDays} from '@tillwell/core';
import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Weeks start on Monday, so a weekly report is the same on every device. */
function getCalendarRange(date, unit, endDate) {
  const start = moment.utc(date).startOf(unit);
  return {
    startDate: start.format(DATE_FORMAT),
    endDate: endDate ?? start.endOf(unit).format(DATE_FORMAT),
  };
}

/** Returns the ranges (`startDate`, `endDate`, both inclusive) of the presets, by name. */
export function getPresetRanges(today) {
  const thisMonth = getCalendarRange(today, 'month', today);
  return {
    today: getCalendarRange(today, 'day'),
    yesterday: getCalendarRange(addDays(today, -1), 'day'),
    thisWeek: getCalendarRange(today, 'isoWeek', today),
    thisMonth,
    lastMonth: getCalendarRange(addDays(thisMonth.startDate, -1), 'month'),
    thisYear: getCalendarRange(today, 'year', today),
  };
}

/** The year is left out when both days lie in the year of `today`. */
export function formatDateRange(
  {startDate, endDate},
  {formatDate},
  today = '',
) {
  const isCurrentYear = [startDate, endDate].every(
    date => date.slice(0, 4) === today.slice(0, 4),
  );
  const format = isCurrentYear ? 'monthDay' : 'date';
  return [...new Set([startDate, endDate])]
    .map(date => formatDate(date, format))
    .join(' – ');
}
