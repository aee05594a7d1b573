import {files} from './files';

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Other apps show the last segment of a URI, so a file that is stored under another name is copied. */
export async function createNamedUri({path, name}) {
  const fileName = name.replace(/[/\\]/g, '-');
  let namedPath = path;
  if (!path.endsWith(`/${fileName}`)) {
    const directory = `${files.cacheDirectory}/outgoing`;
    namedPath = `${directory}/${fileName}`;
    await files.makeDirectory(directory);
    await files.copyFile(path, namedPath);
  }
  return `file://${namedPath.split('/').map(encodeURIComponent).join('/')}`;
}
