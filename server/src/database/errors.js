// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)...$/;
const UNIQUE_VIOLATION_SQLSTATE = '23505';
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// `pg` gives these no code.
const LOST_CONNECTION_PATTERN =
  /Connection terminated|connection error|timeout expired/;

/** True for a failure that a retry can outlast, such as a restart of PostgreSQL. */
export function isDatabaseUnavailable({name, code, message}) {
  return (
    name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    LOST_CONNECTION_PATTERN.test(message)
  );
}

export function isUniqueViolation({code}) {
  return code === UNIQUE_VIOLATION_SQLSTATE;
}
