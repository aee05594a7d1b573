import {DomainError} from '../errors.js';

/** The HTTP status of each DomainError code with which a host refuses a request. */
export const ERROR_STATUSES = {
  malformedRequest: 400,
  unauthorized: 401,
  wrongPin: 401,
  wrongJoinCode: 401,
  forbidden: 403,
  notFound: 404,
  differentStore: 409,
  hostEmpty: 409,
  uploadInProgress: 409,
  requestTooLarge: 413,
  invalidRequest: 422,
  pinLocked: 423,
  tooManyRequests: 429,
  internalError: 500,
  mailRefused: 502,
  mailNotConfigured: 503,
  unavailable: 503,
};

/** Returns `{status, body}`. An unexpected error becomes a 500 that reveals nothing. */
export function createErrorReply(error) {
  const status = error instanceof DomainError && ERROR_STATUSES[error.code];
  if (!status) {
    return {
      status: ERROR_STATUSES.internalError,
      body: {code: 'internalError', message: 'The host failed unexpectedly'},
    };
  }
  const {lockedUntil, remainingMs, count} = error.details;
  const {code, message} = error;
  return {status, body: {code, message, lockedUntil, remainingMs, count}};
}

/** An issue may quote input, so only printable ASCII is kept. */
export function describeSchemaError({issues: [issue]}) {
  return `${issue.path.join('.')}: ${issue.message}`
    .slice(0, 300)
    .replace(/[^ -~]/g, '?');
}

/** Parses a request's body, query or path parameters, or throws `invalidRequest`. */
export function parseRequest(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new DomainError('invalidRequest', describeSchemaError(result.error));
  }
  return result.data;
}
