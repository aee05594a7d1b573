import {once} from 'node:events';
import {formatJoinCode} from '@tillwell/core';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {loadServerConfig} from '../../src/config.js';
import {createDatabase} from '../../src/database/createDatabase.js';
import {createLogger} from '../../src/logger.js';
import {createHttpServer} from '../../src/serve.js';
import {createDeviceService} from '../../src/services/devices.js';

/** Serves the app in this process on a new database, with a steerable clock and a recorded log. */
export async function startTestServer(environment) {
  const temporaryDatabase = await createTemporaryDatabase();
  const config = loadServerConfig({
    DATABASE_URL: temporaryDatabase.url,
    TOKEN_SECRET: 'test-only-token-secret-0123456789',
    LOG_LEVEL: 'debug',
    ...environment,
  });
  const logLines = [];
  const logger = createLogger(config, {write: line => logLines.push(line)});
  const database = createDatabase(config, logger);
  await database.migrate.latest();
  const clock = {time: Date.UTC(2026, 2, 10), getTime: () => clock.time};
  const context = {config, database, logger, clock};
  const server = createHttpServer(context).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    clock,
    database,
    logLines,

    async createJoinCode() {
      const {secret} = await createDeviceService(context).createJoinCode();
      return formatJoinCode({secret, address: url});
    },

    async stop() {
      server.close().closeAllConnections();
      await database.destroy();
      await temporaryDatabase.drop();
    },
  };
}
