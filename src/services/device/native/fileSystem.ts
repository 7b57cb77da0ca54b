import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { nanoid } from 'nanoid';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type {
  DownloadRequest,
  DownloadResult,
  FileSystem,
} from '../fileSystem';
import { convertPathToUri, convertUriToPath, getParentPath } from './fileUri';

const DIRECTORY_PATHS = {
  documents: DocumentDirectoryPath,
  cache: CachesDirectoryPath,
};

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns the path of `uri`, ready to write: iOS neither copies nor moves onto a file. */
async function prepareDestination(uri: string): Promise<string> {
  const path = convertUriToPath(uri);
  await mkdir(getParentPath(path));
  await deleteIfExists(path);
  return path;
}

async function readBytes(
  uri: string,
  maxByteCount?: number,
): Promise<Uint8Array> {
  const path = convertUriToPath(uri);
  // Android's `read` rejects an empty file, so a short file is read whole.
  const isPartial =
    maxByteCount !== undefined && (await stat(path)).size > maxByteCount;
  const base64 = isPartial
    ? await read(path, maxByteCount, 0, 'base64')
    : await readFile(path, 'base64');
  return toByteArray(base64);
}

/** The response goes to a temporary file, so that a failure leaves no partial destination. */
async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const { url, destinationUri, method = 'GET', headers, body } = request;
  const temporaryPath = `${CachesDirectoryPath}/download-${nanoid()}`;
  try {
    const response = await ReactNativeBlobUtil.config({
      path: temporaryPath,
    }).fetch(method, url, headers, body);
    const { status } = response.info();
    if (status < 200 || status > 299) {
      const hasBody = await exists(temporaryPath);
      return {
        status,
        errorBody: hasBody ? await readFile(temporaryPath) : '',
      };
    }
    await moveFile(temporaryPath, await prepareDestination(destinationUri));
    return { status, errorBody: null };
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

/** On Android the two paths name the same directory. */
async function deleteTemporaryFiles(): Promise<void> {
  for (const path of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const entries = (await exists(path)) ? await readDir(path) : [];
    // iOS keeps entries of its own here, some of which an app may not delete.
    await Promise.allSettled(entries.map(entry => unlink(entry.path)));
  }
}

export const fileSystem: FileSystem = {
  getUri: (directory, relativePath) =>
    convertPathToUri(`${DIRECTORY_PATHS[directory]}/${relativePath}`),
  exists: uri => exists(convertUriToPath(uri)),
  getByteCount: async uri => (await stat(convertUriToPath(uri))).size,
  readBytes,
  writeBytes: async (uri, bytes) =>
    writeFile(await prepareDestination(uri), fromByteArray(bytes), 'base64'),
  writeText: async (uri, text) =>
    writeFile(await prepareDestination(uri), text, 'utf8'),
  copyFile: async (sourceUri, destinationUri) =>
    copyFile(
      convertUriToPath(sourceUri),
      await prepareDestination(destinationUri),
    ),
  deletePath: uri => deleteIfExists(convertUriToPath(uri)),
  deleteTemporaryFiles,
  downloadFile,
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, { uri, name, type: mimeType });
  },
};
