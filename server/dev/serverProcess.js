/* Runs the server's command line in child processes, as an operator would. */
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {CLI_PATH} from './paths.cjs';

const NODE_ARGUMENTS = ['--preserve-symlinks', CLI_PATH];
const DEVELOPMENT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  TOKEN_SECRET: 'development-only-token-secret-0123456789',
  // The port is read from the log.
  LOG_LEVEL: 'info',
};

/** Runs a command such as `['migrate']` and returns what it prints. */
export async function runServerCommand(commandArguments, environment) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [...NODE_ARGUMENTS, ...commandArguments],
    {env: environment},
  );
  return stdout;
}

/**
 * Starts the server with only the variables of `environment`, by default on a
 * free loopback port. `onLogEntry` receives each parsed log line.
 * Returns `{port, url, exited, stop}`; `stop` resolves to the exit code.
 */
export async function startServerProcess(environment, onLogEntry = () => {}) {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, 'serve'], {
    env: {...DEVELOPMENT_ENVIRONMENT, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const port = await new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      const entry = JSON.parse(line);
      onLogEntry(entry);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      }
    });
    exited.then(
      exitCode => reject(new Error(`The server exited with code ${exitCode}`)),
      reject,
    );
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
