/** Returns a *file* in the cache, where Share can read it. The previous one is deleted, as it may be large. */
export async function prepareOutgoingFile(files, {name, mimeType}) {
  const directory = `${files.cacheDirectory}/outgoing`;
  await files.deleteFile(directory);
  await files.makeDirectory(directory);
  return {path: `${directory}/${name}`, name, mimeType};
}

/** `destination` is 'save' or 'share'. Resolves with false when the user cancels. */
export function sendFile({documents, share}, file, destination) {
  return destination === 'share'
    ? share.shareFile(file)
    : documents.saveFile(file);
}
