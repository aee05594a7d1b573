const RADIX = 36;
const TIME_LENGTH = 9;
const RANDOM_LENGTH = 11;
const COUNTER_LENGTH = 5;

/**
 * Returns a function that creates ids from the time, a random part drawn once,
 * and a counter. They sort by time, so inserts append to their indexes.
 * They are predictable and must not be used as secrets.
 */
export function createIdGenerator({getTime, getRandomBytes}) {
  const randomPart = Array.from(getRandomBytes(RANDOM_LENGTH), byte =>
    (byte % RADIX).toString(RADIX),
  ).join('');
  let counter = 0;

  return function createId() {
    counter = (counter + 1) % RADIX ** COUNTER_LENGTH;
    const timePart = getTime().toString(RADIX).padStart(TIME_LENGTH, '0');
    return (
      timePart +
      randomPart +
      counter.toString(RADIX).padStart(COUNTER_LENGTH, '0')
    );
  };
}
