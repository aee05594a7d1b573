/* `npm run dev:join-code -- URL`: the `join-code` command on the development database. */
import {getDatabaseUrl} from './databases.js';
import {runServerCommand} from './serverProcess.js';

process.stdout.write(
  await runServerCommand(['join-code', ...process.argv.slice(2)], {
    DATABASE_URL: getDatabaseUrl(),
  }),
);
