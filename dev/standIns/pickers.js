const PHOTO_SIZE = 256;

/** Resolves with the chosen File, or null when the chooser is dismissed. */
function openFileChooser(accept = '') {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      onchange: () => resolve(input.files[0] ?? null),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

async function downloadFile(files, {path, name, mimeType}) {
  const blob = new Blob([await files.readBytes(path)], {type: mimeType});
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();
}

export function createDocumentsStandIn(files) {
  const savedFiles = [];
  return {
    savedFiles,
    async pickFile() {
      const file = await openFileChooser();
      if (!file) {
        return null;
      }
      const path = `${files.cacheDirectory}/${crypto.randomUUID()}`;
      await files.writeFile(path, await file.arrayBuffer());
      return {path, name: file.name, size: file.size};
    },
    async saveFile(file) {
      await downloadFile(files, file);
      savedFiles.push(file);
      return true;
    },
  };
}

export function createShareStandIn(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(file) {
      if (!file.path.startsWith(files.cacheDirectory)) {
        throw new Error(`file.path is outside cacheDirectory: ${file.path}`);
      }
      await downloadFile(files, file);
      sharedFiles.push(file);
      return true;
    },
  };
}

export const photoPickerStandIn = {
  async pickPhoto() {
    const file = await openFileChooser('image/*');
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(1, PHOTO_SIZE / Math.max(image.width, image.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.ceil(image.width * scale),
      height: Math.ceil(image.height * scale),
    });
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.6);
  },
};
