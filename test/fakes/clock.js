/** Stands still until a test assigns `time` or calls `advance`. */
export function createFakeClock(
  time = Date.UTC(2026, 2, 10, 12),
  utcOffset = 0,
) {
  const clock = {
    time,
    utcOffset,
    getTime: () => clock.time,
    getUtcOffset: () => clock.utcOffset,
    advance(durationMs) {
      clock.time += durationMs;
    },
  };
  return clock;
}
