export const clock = {
  getTime: () => Date.now(),
  /** Minutes east of UTC at `time`. Subtracting from 0 avoids a negative zero. */
  getUtcOffset: time => 0 - new Date(time).getTimezoneOffset(),
};
