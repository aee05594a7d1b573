import {createTemporaryDatabase} from './databases.js';
import {runServerCommand, startServerProcess} from './serverProcess.js';

/**
 * Starts a server process on a new, empty database, for tests and benchmarks.
 * `clusterUrl` defaults to DATABASE_URL; `environment` adds settings.
 */
export async function startExpressHost({
  corsOrigin,
  clusterUrl,
  environment: extraEnvironment,
} = {}) {
  const database = await createTemporaryDatabase(clusterUrl);
  const environment = {
    DATABASE_URL: database.url,
    CORS_ORIGIN: corsOrigin,
    ...extraEnvironment,
  };
  const runCommand = (...commandArguments) =>
    runServerCommand(commandArguments, environment);
  let server;
  try {
    await runCommand('migrate');
    server = await startServerProcess(environment);
  } catch (error) {
    await database.drop();
    throw error;
  }
  const {url, port} = server;

  return {
    url,
    databaseUrl: database.url,
    runCommand,

    /** The command prints the code on its first line. */
    createJoinCode: async () =>
      (await runCommand('join-code', url)).split('\n')[0],

    /** Ends the process and keeps the database. Resolves to the exit code. */
    goOffline: signal => server.stop(signal),

    async goOnline() {
      server = await startServerProcess({...environment, PORT: String(port)});
    },

    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
