import {Buffer} from 'buffer';
import {createCommandSender} from './workerCommands';

/** Files in the browser's private file system, which outlive a reload. */
export function createFilesStandIn(deviceName) {
  const sendCommand = createCommandSender(
    new Worker(new URL('./filesWorker.js', import.meta.url), {type: 'module'}),
  );
  const rootDirectory = `/files-${encodeURIComponent(deviceName)}`;
  const files = {
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    writeFile: (path, content) =>
      sendCommand('writeBytes', {path, bytes: Buffer.from(content)}),
    appendFile: (path, content) =>
      sendCommand('writeBytes', {
        path,
        bytes: Buffer.from(content),
        isAppend: true,
      }),
    readBytes: async (path, range) =>
      Buffer.from(await sendCommand('readBytes', {path, ...range})),
    getSize: path => sendCommand('getSize', {path}),
    listDirectory: path => sendCommand('listDirectory', {path}),
    makeDirectory: path => sendCommand('makeDirectory', {path}),
    moveFile: (path, destinationPath) =>
      sendCommand('moveFile', {path, destinationPath}),
    copyFile: (path, destinationPath) =>
      sendCommand('copyFile', {path, destinationPath}),
    deleteFile: path => sendCommand('deleteFile', {path}),
    exists: path => sendCommand('exists', {path}),
  };
  // The worker runs commands in order, so both exist before any later command.
  files.makeDirectory(files.documentDirectory);
  files.makeDirectory(files.cacheDirectory);
  return files;
}
