import {DAY_MS, groupBy, HOUR_MS} from '@tillwell/core';
import moment from 'moment';

export const GROUPINGS = ['hour', 'day', 'week', 'month'];

const MAX_DAYS_CHARTED_BY_DAY = 92;

const PERIOD_UNITS = {week: 'isoWeek', month: 'month'};
const TABLE_FORMATS = {
  hour: 'time',
  day: 'weekday',
  week: 'date',
  month: 'month',
};
const CHART_FORMATS = {
  hour: 'time',
  day: 'monthDay',
  week: 'monthDay',
  month: 'month',
};

export function getDayCount({start, end}) {
  return (end - start) / DAY_MS;
}

/** Returns the scope of the same length that ends where `scope` starts. */
export function getPreviousScope(scope) {
  return {...scope, start: 2 * scope.start - scope.end, end: scope.start};
}

export function chooseGrouping(scope) {
  const dayCount = getDayCount(scope);
  if (dayCount === 1) {
    return 'hour';
  }
  return dayCount <= MAX_DAYS_CHARTED_BY_DAY ? 'day' : 'week';
}

/** SQL groups by the hour of the day or by day; weeks and months are sums of days. */
export function getDimension(grouping) {
  return grouping === 'hour' ? 'hour' : 'day';
}

/** Hours run from the first with a sale or refund to the last, or over the whole day without any. */
function listHours(sums) {
  const hours =
    sums.length > 0 ? sums.map(row => row.id) : [0, DAY_MS - HOUR_MS];
  const firstHour = Math.min(...hours);
  const hourCount = (Math.max(...hours) - firstHour) / HOUR_MS + 1;
  return Array.from(
    {length: hourCount},
    (_, index) => firstHour + index * HOUR_MS,
  );
}

function listDays(scope) {
  return Array.from(
    {length: getDayCount(scope)},
    (_, index) => scope.start + index * DAY_MS,
  );
}

/** Returns `getTotals` of `sums` (by getDimension) for every period of `scope`, those without sales too. */
export function groupIntoPeriods(sums, {scope, grouping}, getTotals) {
  const sumsBySlot = groupBy(sums, row => row.id);
  const unit = PERIOD_UNITS[grouping];
  const slotsByPeriod = groupBy(
    grouping === 'hour' ? listHours(sums) : listDays(scope),
    slot => (unit ? moment.utc(slot).startOf(unit).valueOf() : slot),
  );
  return [...slotsByPeriod.values()].map(slots => ({
    id: slots[0],
    period: slots[0],
    ...getTotals(slots.flatMap(slot => sumsBySlot.get(slot) ?? [])),
  }));
}

export function createPeriodColumn({scope, grouping}) {
  const hasSeveralYears = !moment
    .utc(scope.start)
    .isSame(scope.end - 1, 'year');
  const format =
    grouping === 'day' && hasSeveralYears ? 'date' : TABLE_FORMATS[grouping];
  return {key: 'period', labelKey: grouping, type: 'time', format};
}

/** Hours read from the morning on, and dates from the latest. */
export function getPeriodSort(grouping) {
  return {key: 'period', isDescending: grouping !== 'hour'};
}

/** Returns the line chart of one `column` of the `rows` from groupIntoPeriods. */
export function createChart({localizer, grouping}, rows, {key, label, type}) {
  return {
    title: localizer.t(`reports.chartTitles.${grouping}`, {label}),
    label,
    type,
    timeFormat: CHART_FORMATS[grouping],
    points: rows.map(row => ({time: row.period, value: row[key]})),
  };
}
