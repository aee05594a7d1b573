import {createMemoryFiles} from './memoryFiles';

/** react-native-fs with the strictest behaviour of Android and iOS, for the adapters' tests. */
export function createFakeReactNativeFs() {
  const storage = createMemoryFiles();
  const toPath = uri => uri.replace('file://', '');

  async function assertExists(path, isExpected) {
    if ((await storage.exists(path)) !== isExpected) {
      throw new Error(`${isExpected ? 'ENOENT' : 'EEXIST'}: ${path}`);
    }
  }

  const createTransfer = transferFile => async (path, destinationPath) => {
    await assertExists(destinationPath, false);
    await transferFile(toPath(path), destinationPath);
  };

  return {
    DocumentDirectoryPath: storage.documentDirectory,
    CachesDirectoryPath: storage.cacheDirectory,
    MainBundlePath: '/bundle',
    exists: storage.exists,
    mkdir: storage.makeDirectory,
    readDir: storage.listDirectory,
    moveFile: createTransfer(storage.moveFile),
    copyFile: createTransfer(storage.copyFile),
    stat: async path => ({size: await storage.getSize(toPath(path))}),
    writeFile: (path, text, encoding) =>
      storage.writeFile(path, Buffer.from(text, encoding)),
    appendFile: (path, text, encoding) =>
      storage.appendFile(path, Buffer.from(text, encoding)),
    readFile: async (path, encoding) =>
      (await storage.readBytes(path)).toString(encoding),
    async unlink(path) {
      await assertExists(path, true);
      await storage.deleteFile(path);
    },
    async read(path, length, position, encoding) {
      const bytes = await storage.readBytes(path, {position, length});
      if (bytes.length === 0) {
        throw new Error(`position ${position} is at the end of ${path}`);
      }
      return bytes.toString(encoding);
    },
  };
}
