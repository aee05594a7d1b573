import {Buffer} from 'buffer';
import RNFS from 'react-native-fs';

/** Content crosses as Base64. The library's own UTF-8 coder is slow, and throws on a lone surrogate. */
function encodeContent(content) {
  return Buffer.from(content).toString('base64');
}

async function getSize(path) {
  return (await RNFS.stat(path)).size;
}

async function deleteFile(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** iOS refuses to move or copy onto an existing file. */
async function vacateDestination(path, destinationPath) {
  // A missing source must fail before the destination is lost.
  await RNFS.stat(path);
  await deleteFile(destinationPath);
}

export const files = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getSize,
  deleteFile,
  exists: path => RNFS.exists(path),
  makeDirectory: path => RNFS.mkdir(path),
  writeFile: (path, content) =>
    RNFS.writeFile(path, encodeContent(content), 'base64'),
  appendFile: (path, content) =>
    RNFS.appendFile(path, encodeContent(content), 'base64'),

  async readBytes(path, {position = 0, length = Infinity} = {}) {
    // At the end of a file Android throws, and for a length of 0 iOS reads everything.
    const byteCount = Math.min(length, (await getSize(path)) - position);
    return byteCount > 0
      ? Buffer.from(
          await RNFS.read(path, byteCount, position, 'base64'),
          'base64',
        )
      : Buffer.alloc(0);
  },

  listDirectory: async directory =>
    (await RNFS.readDir(directory)).map(({name, path, size}) => ({
      name,
      path,
      size,
    })),

  async moveFile(path, destinationPath) {
    await vacateDestination(path, destinationPath);
    await RNFS.moveFile(path, destinationPath);
  },

  async copyFile(path, destinationPath) {
    await vacateDestination(path, destinationPath);
    await RNFS.copyFile(path, destinationPath);
  },
};
