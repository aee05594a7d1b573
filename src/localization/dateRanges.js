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

/** Names a shared year once, and not at all when it is the year of `today`. */
export function formatDateRange(
  {startDate, endDate},
  {formatDate},
  today = '',
) {
  const isInEndYear = date => date.slice(0, 4) === endDate.slice(0, 4);
  const isOneYear = isInEndYear(startDate);
  const endText = formatDate(
    endDate,
    isOneYear && isInEndYear(today) ? 'monthDay' : 'date',
  );
  return startDate === endDate
    ? endText
    : `${formatDate(startDate, isOneYear ? 'monthDay' : 'date')} – ${endText}`;
}
