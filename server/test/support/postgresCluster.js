import {execFile} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {findFreePort} from '../../dev/ports.js';

async function readOutput(command, commandArguments, options) {
  const {stdout} = await promisify(execFile)(
    command,
    commandArguments,
    options,
  );
  return stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the user `postgres`. */
async function getClusterOwner() {
  return process.getuid() === 0
    ? {
        uid: Number(await readOutput('id', ['-u', 'postgres'])),
        gid: Number(await readOutput('id', ['-g', 'postgres'])),
      }
    : {uid: process.getuid(), gid: process.getgid()};
}

/** Starts a PostgreSQL cluster of its own, which a test may crash and restart. */
export async function startPostgresCluster() {
  const binaryDirectory = await readOutput('pg_config', ['--bindir']);
  const owner = await getClusterOwner();
  const port = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), 'tillwell-postgres-'));
  await chown(directory, owner.uid, owner.gid);

  const runProgram = (program, ...programArguments) =>
    readOutput(path.join(binaryDirectory, program), programArguments, {
      ...owner,
      cwd: directory,
      env: {PGDATA: path.join(directory, 'data'), LC_ALL: 'C'},
    });
  const control = (...controlArguments) =>
    runProgram(
      'pg_ctl',
      ...controlArguments,
      '--log=postgres.log',
      `--options=-p ${port} -h 127.0.0.1 -k ${directory}`,
    );

  await runProgram(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,

    /** `mode` is 'fast' for a clean shutdown or 'immediate' for a crash. */
    restart: mode => control('restart', `--mode=${mode}`),

    async stop() {
      await control('stop', '--mode=immediate');
      await rm(directory, {recursive: true});
    },
  };
}
