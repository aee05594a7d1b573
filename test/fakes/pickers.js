const EMPTY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

/** `pickFile` returns `nextFile`, which is `{name, content}` or null for a dismissed picker. */
export function createFakeDocuments(files) {
  const documents = {
    nextFile: null,
    savedFiles: [],
    async pickFile() {
      if (!documents.nextFile) {
        return null;
      }
      const {name, content} = documents.nextFile;
      const path = `${files.cacheDirectory}/${name}`;
      await files.writeFile(path, content);
      return {path, name, size: await files.getSize(path)};
    },
    async saveFile(file) {
      documents.savedFiles.push(file);
      return true;
    },
  };
  return documents;
}

export function createFakeShare(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(file) {
      if (!file.path.startsWith(files.cacheDirectory)) {
        throw new Error(`file.path is outside cacheDirectory: ${file.path}`);
      }
      sharedFiles.push(file);
      return true;
    },
  };
}

export function createFakePhotoPicker() {
  const photoPicker = {
    nextPhoto: null,
    pickPhoto: async () => photoPicker.nextPhoto,
  };
  return photoPicker;
}

export function createFakeViewCapture(files) {
  return {
    async captureView() {
      const path = `${files.cacheDirectory}/capture.png`;
      await files.writeFile(path, EMPTY_PNG);
      return path;
    },
  };
}
