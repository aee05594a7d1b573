import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {handleErrors, rejectUnknownRoute} from './middleware/handleErrors.js';
import {logRequests} from './middleware/logRequests.js';
import {createRouter} from './routes/index.js';
import {createServices} from './services/index.js';

const PREFLIGHT_CACHE_SECONDS = 600;

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Returns the Express application for `context`: `{config, database, logger, clock}`. */
export function createApp(context) {
  const {config, logger} = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');

  app.use(logRequests(logger), helmet(), disableCaching);
  if (config.corsOrigin) {
    app.use(
      cors({origin: [config.corsOrigin], maxAge: PREFLIGHT_CACHE_SECONDS}),
    );
  }
  app.use(createRouter(createServices(context)));
  app.use(rejectUnknownRoute, handleErrors);
  return app;
}
