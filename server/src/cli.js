import {
  formatJoinCode,
  JOIN_CODE_LIFETIME_MS,
  MINUTE_MS,
  parseHostAddress,
} from '@tillwell/core';
import {program} from 'commander';
import {loadDatabaseConfig, loadServerConfig} from './config.js';
import {createDatabase} from './database/createDatabase.js';
import {createLogger} from './logger.js';
import {serve} from './serve.js';
import {createDeviceService} from './services/devices.js';
import {createHostService} from './services/host.js';

/** Returns a command's action, which calls `task(context, ...commandArguments)`. */
function createAction(loadConfig, task) {
  return async (...commandArguments) => {
    const config = loadConfig(process.env);
    const logger = createLogger(config);
    const database = createDatabase(config, logger);
    const clock = {getTime: () => Date.now()};
    try {
      await task({config, database, logger, clock}, ...commandArguments);
    } finally {
      await database.destroy();
    }
  };
}

async function migrate({database}) {
  const [, names] = await database.migrate.latest();
  console.log(
    names.length > 0 ? `Applied ${names.join(', ')}` : 'Already up to date',
  );
}

async function printJoinCode(context, addressText) {
  // Parsed first, so that a typo does not void the current code.
  const address = parseHostAddress(addressText).url;
  const {secret} = await createDeviceService(context).createJoinCode();
  console.log(formatJoinCode({secret, address}));
  console.log(
    `Valid for one register and ${JOIN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
  );
}

async function startNewEpoch(context) {
  const epoch = await createHostService(context).startNewEpoch();
  console.log(
    `The epoch is now ${epoch}. Sign in as a manager on each register, so that it sends what the server lacks.`,
  );
}

program.name('tillwell-server');
program
  .command('serve')
  .description('serve the API')
  .action(createAction(loadServerConfig, serve));
program
  .command('migrate')
  .description('apply pending database migrations')
  .action(createAction(loadDatabaseConfig, migrate));
program
  .command('join-code')
  .description('print a one-time code with which a register joins')
  .argument('<address>', 'the address at which registers reach this server')
  .action(createAction(loadDatabaseConfig, printJoinCode));
program
  .command('new-epoch')
  .description('run after restoring PostgreSQL from a backup')
  .action(createAction(loadDatabaseConfig, startNewEpoch));

try {
  await program.parseAsync();
} catch (error) {
  program.error(error.message || String(error.code));
}
