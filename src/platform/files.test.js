import fs from 'node:fs';
import os from 'node:os';
import {createDirectoryFiles} from 'test/fakes/directoryFiles';
import {createMemoryFiles} from 'test/fakes/memoryFiles';
import {files as nativeFiles} from './files';
import {fonts} from './fonts';

jest.mock('react-native-fs', () =>
  require('test/fakes/nativeFileSystem').createFakeReactNativeFs(),
);

const temporaryDirectory = fs.mkdtempSync(`${os.tmpdir()}/tillwell-files-`);
afterAll(() => fs.rmSync(temporaryDirectory, {recursive: true}));

// The fakes pass the same tests, so that a service behaves on them as on a device.
describe.each([
  ['the native adapter', nativeFiles],
  ['the memory fake', createMemoryFiles()],
  ['the directory fake', createDirectoryFiles(temporaryDirectory)],
])('%s', (description, files) => {
  const directory = `${files.documentDirectory}/a/b`;
  const path = `${directory}/first.txt`;
  const otherPath = `${directory}/second.txt`;
  const readText = async (...args) =>
    (await files.readBytes(...args)).toString();

  beforeEach(async () => {
    await files.deleteFile(directory);
    await files.makeDirectory(directory);
    await files.writeFile(path, 'Größe');
  });

  test('appends bytes to UTF-8 text', async () => {
    await files.appendFile(path, Uint8Array.of(33));

    expect(await readText(path)).toBe('Größe!');
  });

  test.each([
    [{position: 2, length: 2}, 'ö'],
    [{position: 6, length: 100}, 'e'],
    [{position: 7, length: 100}, ''],
    [{position: 0, length: 0}, ''],
  ])('reads the range %j', async (range, expectedText) => {
    expect(await readText(path, range)).toBe(expectedText);
  });

  test('lists a file with its size in bytes', async () => {
    expect(await files.listDirectory(directory)).toEqual([
      {name: 'first.txt', path, size: 7},
    ]);
  });

  test.each(['moveFile', 'copyFile'])(
    '%s replaces the destination',
    async method => {
      await files.writeFile(otherPath, 'old');

      await files[method](path, otherPath);

      expect(await readText(otherPath)).toBe('Größe');
      expect(await files.exists(path)).toBe(method === 'copyFile');
    },
  );

  test('keeps the destination when the source is missing', async () => {
    await expect(files.moveFile(otherPath, path)).rejects.toBeDefined();

    expect(await readText(path)).toBe('Größe');
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(otherPath)).resolves.toBeUndefined();
  });
});

test('iOS reads a font from the fonts directory of the bundle', async () => {
  await nativeFiles.makeDirectory('/bundle/fonts');
  await nativeFiles.writeFile('/bundle/fonts/Inter-Bold.ttf', 'font');

  expect((await fonts.readFont('Inter-Bold')).toString()).toBe('font');
});
