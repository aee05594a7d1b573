import {MAX_SMALL_BODY_BYTES, parseRequest} from '@tillwell/core';
import express from 'express';

const REQUEST_PARTS = ['params', 'query', 'body'];

/** Returns the middleware that sets `response.locals.params`, `query` and `body` to the parsed values. */
export function validateRequest(endpoint) {
  const readBody = express.json({
    limit: endpoint.maxBodyBytes ?? MAX_SMALL_BODY_BYTES,
    inflate: false,
    strict: false,
  });

  function parseParts(request, response, next) {
    for (const part of REQUEST_PARTS.filter(name => endpoint[name])) {
      response.locals[part] = parseRequest(endpoint[part], request[part]);
    }
    next();
  }

  return [readBody, parseParts];
}
