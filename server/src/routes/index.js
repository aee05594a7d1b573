import {ENDPOINTS} from '@tillwell/core';
import {Router} from 'express';
import {authenticate} from '../middleware/authenticate.js';
import {
  limitAnonymousRequests,
  limitDeviceRequests,
} from '../middleware/rateLimits.js';
import {validateRequest} from '../middleware/validateRequest.js';
import {createAuthRoutes} from './auth.js';
import {createDeviceRoutes} from './devices.js';
import {createHealthRoutes} from './health.js';
import {createMailRoutes} from './mail.js';
import {createSyncRoutes} from './sync.js';

/**
 * Mounts each of ENDPOINTS. Its route is `{handle, limiter?}`, where `handle`
 * takes `{caller, params, query, body}` and returns the reply.
 */
export function createRouter(services) {
  const routes = {
    ...createAuthRoutes(services),
    ...createDeviceRoutes(services),
    ...createHealthRoutes(services),
    ...createMailRoutes(services),
    ...createSyncRoutes(services),
  };
  const router = Router({caseSensitive: true, strict: true});
  const deviceLimiter = limitDeviceRequests();

  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const {handle, limiter = deviceLimiter} = routes[name];
    router[endpoint.method.toLowerCase()](
      endpoint.path,
      // These come first, so that a refused caller's body is never buffered.
      endpoint.permission
        ? [authenticate(services.auth, endpoint), limiter]
        : limitAnonymousRequests(),
      validateRequest(endpoint),
      async (request, response) => {
        const {locals} = response;
        response.json({
          epoch: locals.caller?.host.epoch,
          ...(await handle(locals)),
        });
      },
    );
  }
  return router;
}
