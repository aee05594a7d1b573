const JSON_ESCAPE_PATTERN = /\\(u....|.)/g;

/** In an array literal, a backslash is followed by the character itself. */
const convertEscape = escape => `\\${JSON.parse(`"${escape}"`)}`;

/**
 * Returns strings, numbers, booleans and nulls as a PostgreSQL array literal, which
 * differs from JSON only in its brackets and escapes. This is several times faster
 * than passing the array through Knex and the driver.
 */
export function formatArray(values) {
  const elements = JSON.stringify(values).slice(1, -1);
  return `{${elements.replace(JSON_ESCAPE_PATTERN, convertEscape)}}`;
}
