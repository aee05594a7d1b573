import pino from 'pino';

/** A PostgreSQL error's `detail` and `where` quote row values, so fields are allowlisted. */
export function serializeError({name, code, message, stack}) {
  return {type: name, code, message, stack};
}

/** Returns a logger that writes JSON lines to `destination`, by default stdout. */
export function createLogger({logLevel}, destination) {
  return pino(
    {level: logLevel, serializers: {err: serializeError}},
    destination,
  );
}
