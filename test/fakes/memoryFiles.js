import {posix} from 'node:path';

/** Files in memory. As on a device, a write needs its directory to exist. */
export function createMemoryFiles() {
  const chunksByPath = new Map();
  const directories = new Set(['/', '/documents', '/cache']);

  function assertDirectory(path) {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: no such directory ${path}`);
    }
  }

  function getContent(path) {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    if (chunks.length > 1) {
      chunks.splice(0, chunks.length, Buffer.concat(chunks));
    }
    return chunks[0];
  }

  function setChunks(path, chunks) {
    assertDirectory(posix.dirname(path));
    chunksByPath.set(path, chunks);
  }

  const listPaths = () => [...directories, ...chunksByPath.keys()];

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    writeFile: async (path, content) => setChunks(path, [Buffer.from(content)]),
    appendFile: async (path, content) =>
      setChunks(path, [
        ...(chunksByPath.get(path) ?? []),
        Buffer.from(content),
      ]),
    readBytes: async (path, {position = 0, length = Infinity} = {}) =>
      Buffer.from(getContent(path).subarray(position, position + length)),
    getSize: async path => getContent(path).length,
    exists: async path => chunksByPath.has(path) || directories.has(path),
    copyFile: async (path, destinationPath) =>
      setChunks(destinationPath, [getContent(path)]),
    async moveFile(path, destinationPath) {
      setChunks(destinationPath, [getContent(path)]);
      chunksByPath.delete(path);
    },
    async makeDirectory(path) {
      for (
        let next = path;
        !directories.has(next);
        next = posix.dirname(next)
      ) {
        directories.add(next);
      }
    },
    async listDirectory(directory) {
      assertDirectory(directory);
      return listPaths()
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({
          name: posix.basename(path),
          path,
          size: directories.has(path) ? 0 : getContent(path).length,
        }));
    },
    async deleteFile(deletedPath) {
      for (const path of listPaths()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          chunksByPath.delete(path);
          directories.delete(path);
        }
      }
    },
  };
}
