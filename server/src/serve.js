import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './createApp.js';

const HTTP_OPTIONS = {
  headersTimeout: 15_000,
  requestTimeout: 60_000,
  // Longer than the idle timeout of common proxies, so that they close first.
  keepAliveTimeout: 125_000,
};
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function assertMigrated(database) {
  const [, pendingMigrations] = await database.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new Error('The database is not migrated. Run `npm run migrate`.');
  }
}

/** Lets requests in progress finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function closeServer(server) {
  // `close` ends only the connections that are idle at that moment.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export function createHttpServer(context) {
  return createServer(HTTP_OPTIONS, createApp(context));
}

/** Serves the API until SIGINT or SIGTERM. */
export async function serve(context) {
  const {config, database, logger} = context;
  await assertMigrated(database);
  const server = createHttpServer(context);
  await once(server.listen(config.port, config.host), 'listening');
  // The handlers stay: a terminal and a parent process may each send a signal.
  const signalReceived = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info(server.address(), 'Listening');

  logger.info({signal: await signalReceived}, 'Shutting down');
  await closeServer(server);
}
