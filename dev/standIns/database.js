import {createCommandSender} from './workerCommands';

async function connect(deviceName) {
  const sendCommand = createCommandSender(
    new Worker(new URL('./sqliteWorker.js', import.meta.url), {type: 'module'}),
  );
  await sendCommand('open', {deviceName});
  return {execute: (sql, params) => sendCommand('execute', {sql, params})};
}

/** SQLite in a worker, stored in the browser's private file system. */
export function createDatabaseStandIn(deviceName) {
  let connection;
  return {open: () => (connection ??= connect(deviceName))};
}
