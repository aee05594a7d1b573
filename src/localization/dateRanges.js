import {addDays} from '@tillwell/core';

const getMonthStart = date => `${date.slice(0, 7)}-01`;

/** Weeks start on Monday, so a weekly report is the same on every device. */
function getWeekStart(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Returns the ranges (`startDate`, `endDate`, both inclusive) of the presets, by name. */
export function getPresetRanges(today) {
  const yesterday = addDays(today, -1);
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return {
    today: {startDate: today, endDate: today},
    yesterday: {startDate: yesterday, endDate: yesterday},
    thisWeek: {startDate: getWeekStart(today), endDate: today},
    thisMonth: {startDate: getMonthStart(today), endDate: today},
    lastMonth: {startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd},
    thisYear: {startDate: `${today.slice(0, 4)}-01-01`, endDate: today},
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
