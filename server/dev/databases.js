/* Creates and drops databases for `npm run dev`, the tests and the benchmarks. */
import {randomBytes} from 'node:crypto';
import pg from 'pg';

const LOCAL_DATABASE_URL =
  'postgres://tillwell:tillwell@127.0.0.1:5432/tillwell_development';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export const SETUP_HINT = `Start PostgreSQL and either set DATABASE_URL to a role that may create databases, or create the default role:
  sudo -u postgres psql -c "CREATE ROLE tillwell LOGIN CREATEDB PASSWORD 'tillwell'"`;

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs the statement that `createSql` builds from the quoted name of the database at `databaseUrl`. */
function administerDatabase(databaseUrl, createSql) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createSql(pg.escapeIdentifier(name)),
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await administerDatabase(databaseUrl, name => `CREATE DATABASE ${name}`);
  }
}

/** WITH (FORCE) fails while autovacuum runs, unless the role is a superuser. A plain DROP cancels autovacuum. */
async function dropDatabase(databaseUrl) {
  await runQuery(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await administerDatabase(databaseUrl, name => `DROP DATABASE ${name}`);
}

/** Creates an empty database in the cluster of `clusterUrl`. Returns `{url, drop}`. */
export async function createTemporaryDatabase(clusterUrl = getDatabaseUrl()) {
  const url = replaceDatabaseName(
    clusterUrl,
    `tillwell_test_${randomBytes(8).toString('hex')}`,
  );
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    throw new Error(
      `Cannot create a test database: ${error.message}\n${SETUP_HINT}`,
      {cause: error},
    );
  }
  return {
    url,
    drop: () => dropDatabase(url),
  };
}
