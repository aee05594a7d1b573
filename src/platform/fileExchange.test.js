/* The adapters that take files from other apps or hand them over: documents, share and viewCapture. */
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {documents} from './documents';
import {files} from './files';
import {share} from './share';
import {viewCapture} from './viewCapture';

jest.mock('react-native-fs', () =>
  require('test/fakes/nativeFileSystem').createFakeReactNativeFs(),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const FILE = {
  path: '/cache/a b',
  name: 'Beleg #1/2.png',
  mimeType: 'image/png',
};
const NAMED_URI = 'file:///cache/outgoing/Beleg%20%231-2.png';

beforeEach(async () => {
  await files.writeFile(FILE.path, 'abc');
  pick.mockResolvedValue([{uri: 'content://provider/7', name: 'items.csv'}]);
});

test('pickFile returns the decoded path of a local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/a%20b'},
  ]);

  expect(await documents.pickFile()).toEqual({
    path: FILE.path,
    name: 'items.csv',
    size: 3,
  });
});

test('pickFile rejects when the copy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space'}]);

  await expect(documents.pickFile()).rejects.toThrow('No space');
});

test('pickFile returns null when the picker is dismissed', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documents.pickFile()).toBeNull();
});

test('saveFile exports a copy under the file’s name', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);

  expect(await documents.saveFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({sourceUris: [NAMED_URI], copy: true}),
  );
});

test('saveFile rejects when the write resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{error: 'Read-only'}]);

  await expect(documents.saveFile(FILE)).rejects.toThrow('Read-only');
});

test('saveFile returns false when the picker is dismissed', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documents.saveFile(FILE)).toBe(false);
});

test.each([true, false])(
  'shareFile returns the sheet’s success %s',
  async success => {
    Share.open.mockResolvedValue({success});

    expect(await share.shareFile(FILE)).toBe(success);
    expect(Share.open).toHaveBeenLastCalledWith({
      url: NAMED_URI,
      type: 'image/png',
      failOnCancel: false,
    });
  },
);

test('captureView moves the image into the cache directory', async () => {
  await files.writeFile('/documents/shot.png', 'image');
  captureRef.mockResolvedValue('file:///documents/shot.png');

  const path = await viewCapture.captureView({current: {}});

  expect(path.startsWith(files.cacheDirectory)).toBe(true);
  expect((await files.readBytes(path)).toString()).toBe('image');
});
