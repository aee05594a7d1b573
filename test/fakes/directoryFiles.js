import {existsSync, mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';

async function getSize(path) {
  return (await fs.stat(path)).size;
}

async function readBytes(path, {position = 0, length} = {}) {
  const handle = await fs.open(path);
  try {
    const buffer = Buffer.alloc(length ?? (await getSize(path)));
    const {bytesRead} = await handle.read({buffer, position});
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Real files under `rootDirectory`, for data too large for memory. */
export function createDirectoryFiles(rootDirectory) {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(documentDirectory, {recursive: true});
  mkdirSync(cacheDirectory, {recursive: true});
  return {
    documentDirectory,
    cacheDirectory,
    getSize,
    readBytes,
    writeFile: (path, content) => fs.writeFile(path, content),
    appendFile: (path, content) => fs.appendFile(path, content),
    makeDirectory: path => fs.mkdir(path, {recursive: true}),
    moveFile: fs.rename,
    copyFile: fs.copyFile,
    deleteFile: path => fs.rm(path, {force: true, recursive: true}),
    exists: async path => existsSync(path),
    listDirectory: async directory =>
      Promise.all(
        (await fs.readdir(directory)).map(async name => {
          const path = `${directory}/${name}`;
          return {name, path, size: await getSize(path)};
        }),
      ),
  };
}
