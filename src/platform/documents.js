import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {files} from './files';
import {convertUriToPath, createNamedUri} from './fileUris';

/** Resolves with the picker's one result, or null when the user dismisses it. */
async function getSingleResult(resultsPromise) {
  try {
    return (await resultsPromise)[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documents = {
  /** Any type may be picked: providers label CSV and JSON files inconsistently. */
  async pickFile() {
    const picked = await getSingleResult(pick());
    if (!picked) {
      return null;
    }
    // Android returns a content:// URI, which cannot be read in ranges.
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = convertUriToPath(copy.localUri);
    return {path, name: picked.name ?? '', size: await files.getSize(path)};
  },

  async saveFile(file) {
    const saved = await getSingleResult(
      saveDocuments({
        sourceUris: [await createNamedUri(file)],
        fileName: file.name,
        mimeType: file.mimeType,
        // Without it, iOS moves the source.
        copy: true,
      }),
    );
    if (saved?.error) {
      throw new Error(`saveDocuments failed: ${saved.error}`);
    }
    return saved !== null;
  },
};
