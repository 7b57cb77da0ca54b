const FILE_SCHEME = 'file://';

/** Returns the percent-encoded `file://` URI of an absolute `path`. */
export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Returns the path of a `file://` URI, which react-native-fs would not decode.
 * A `content://` URI is returned unchanged.
 */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(uri: string): string {
  const path = convertUriToPath(uri);
  return path.slice(path.lastIndexOf('/') + 1);
}
