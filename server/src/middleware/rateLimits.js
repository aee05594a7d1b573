/*
 * A shop's registers share one address, so requests with a token are counted
 * per device. Each server process counts for itself.
 */
import {DomainError, MAX_MAILS_PER_MINUTE, MINUTE_MS} from '@tillwell/core';
import {rateLimit} from 'express-rate-limit';

const MAX_DEVICE_REQUESTS_PER_MINUTE = 3000;
export const MAX_ANONYMOUS_REQUESTS_PER_MINUTE = 600;

const getDeviceId = (request, response) => response.locals.caller.device.id;

function createLimiter(limit, keyGenerator) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    keyGenerator,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(
        new DomainError(
          'tooManyRequests',
          `More than ${limit} requests in one minute`,
        ),
      ),
  });
}

export function limitAnonymousRequests() {
  return createLimiter(MAX_ANONYMOUS_REQUESTS_PER_MINUTE);
}

export function limitDeviceRequests() {
  return createLimiter(MAX_DEVICE_REQUESTS_PER_MINUTE, getDeviceId);
}

export function limitMails() {
  return createLimiter(MAX_MAILS_PER_MINUTE, getDeviceId);
}
