import {pinoHttp} from 'pino-http';
import {serializeError} from '../logger.js';

function getLogLevel(request, response) {
  if (response.statusCode >= 500) {
    return 'error';
  }
  // Each register polls every few seconds, which would flood the default level.
  return response.statusCode >= 400 ? 'warn' : 'debug';
}

/** Logs one line per request. Headers and bodies hold tokens and PINs and are never logged. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    customLogLevel: getLogLevel,
    customProps: (request, {locals}) => ({
      deviceId: locals.caller?.device.id,
      errorCode: locals.errorCode,
    }),
    wrapSerializers: false,
    serializers: {
      req: ({id, method, originalUrl, ip}) => ({
        id,
        method,
        path: originalUrl.split('?')[0],
        ip,
      }),
      res: ({statusCode}) => ({statusCode}),
      err: serializeError,
    },
  });
}
