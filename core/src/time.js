export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the row's wall-clock time, as milliseconds to be read in UTC. */
export function getLocalTime({createdAt, utcOffset}) {
  return createdAt + utcOffset * MINUTE_MS;
}

/** Returns the row's wall-clock date as `YYYY-MM-DD`. */
export function getLocalDate(row) {
  return new Date(getLocalTime(row)).toISOString().slice(0, 10);
}

/** Converts inclusive `YYYY-MM-DD` dates to local times; `end` is exclusive. */
export function getLocalTimeRange({startDate, endDate}) {
  return {start: Date.parse(startDate), end: Date.parse(endDate) + DAY_MS};
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
