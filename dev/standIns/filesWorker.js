/* Only a worker can append to a file of the browser's private file system without copying it. */
import {serveCommands} from './workerCommands';

const splitPath = path => path.split('/').filter(Boolean);

async function getDirectory(segments, options) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment, options);
  }
  return directory;
}

async function locateEntry(path) {
  const segments = splitPath(path);
  const name = segments.pop();
  return {directory: await getDirectory(segments), name};
}

async function getFileHandle(path, options) {
  const {directory, name} = await locateEntry(path);
  return directory.getFileHandle(name, options);
}

async function getFile({path}) {
  return (await getFileHandle(path)).getFile();
}

async function writeBytes({path, bytes, isAppend}) {
  const handle = await getFileHandle(path, {create: true});
  const access = await handle.createSyncAccessHandle();
  try {
    if (!isAppend) {
      access.truncate(0);
    }
    access.write(bytes, {at: access.getSize()});
  } finally {
    access.close();
  }
}

async function readBytes({path, position = 0, length}) {
  const file = await getFile({path});
  const end = length === undefined ? file.size : position + length;
  return file.slice(position, end).arrayBuffer();
}

async function exists({path}) {
  try {
    await getFileHandle(path);
    return true;
  } catch (error) {
    // A directory is of the wrong type for getFileHandle, but it exists.
    return error.name === 'TypeMismatchError';
  }
}

serveCommands({
  writeBytes,
  readBytes,
  exists,
  getSize: async request => (await getFile(request)).size,
  async makeDirectory({path}) {
    await getDirectory(splitPath(path), {create: true});
  },
  async listDirectory({path}) {
    const entries = [];
    for await (const entry of (await getDirectory(splitPath(path))).values()) {
      entries.push({
        name: entry.name,
        path: `${path}/${entry.name}`,
        size: entry.kind === 'file' ? (await entry.getFile()).size : 0,
      });
    }
    return entries;
  },
  async moveFile({path, destinationPath}) {
    const {directory, name} = await locateEntry(destinationPath);
    await (await getFileHandle(path)).move(directory, name);
  },
  async copyFile({path, destinationPath}) {
    await writeBytes({path: destinationPath, bytes: await readBytes({path})});
  },
  async deleteFile({path}) {
    if (await exists({path})) {
      const {directory, name} = await locateEntry(path);
      await directory.removeEntry(name, {recursive: true});
    }
  },
});
