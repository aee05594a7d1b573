import {fileURLToPath} from 'node:url';
import knex from 'knex';
import pg from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
// Below the devices' 8 s timeout, so that they get a reply.
const CONNECTION_TIMEOUT_MS = 5000;
// Frees the write lock of a server process that hangs or is cut off mid-push.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// The schemas admit only safe integers, so a bigint column fits a Number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Returns a Knex instance with a connection pool for `databaseUrl`. */
export function createDatabase({databaseUrl, databasePoolSize}, logger) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      application_name: 'tillwell',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      // Detects a database machine that vanishes while a push awaits its reply.
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
      // Compiling takes far longer than any of the server's statements runs.
      options: '-c jit=off',
      types,
    },
    pool: {min: 0, max: databasePoolSize},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Bindings hold PIN hashes and customer data, and error messages are logged.
    compileSqlOnError: false,
    migrations: {directory: MIGRATION_DIRECTORY},
    log: {
      warn: message => logger.warn(message),
      error: message => logger.error(message),
    },
  });
}
