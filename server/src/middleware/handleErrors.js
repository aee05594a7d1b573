import {createErrorReply, DomainError} from '@tillwell/core';
import {isDatabaseUnavailable} from '../database/errors.js';

/** The body parser's own message quotes the body, which may hold a PIN, so it is replaced. */
function translateError(error) {
  if (error instanceof DomainError) {
    return error;
  }
  if (error.status === 413) {
    return new DomainError(
      'requestTooLarge',
      `The body exceeds ${error.limit} bytes`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    return new DomainError(
      'malformedRequest',
      'The path or the JSON body cannot be decoded',
    );
  }
  return isDatabaseUnavailable(error)
    ? new DomainError('unavailable', 'The database is unavailable')
    : error;
}

export function rejectUnknownRoute() {
  throw new DomainError('notFound', 'No route has this method and path');
}

export function handleErrors(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, body} = createErrorReply(translateError(error));
  response.locals.errorCode = body.code;
  if (status >= 500) {
    // The request logger reads this property.
    response.err = error;
  }
  response.status(status).json(body);
}
