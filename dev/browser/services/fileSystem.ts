import type { FileSystem } from '../../../src/services/device';
import {
  deletePath,
  getFileUri,
  listFileUris,
  readBlob,
  writeBlob,
} from './fileStore';

export const fileSystem: FileSystem = {
  getUri: (directory, relativePath) =>
    getFileUri(`${directory}/${relativePath}`),
  exists: async uri => (await listFileUris(uri)).length > 0,
  getByteCount: async uri => (await readBlob(uri)).size,
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  writeText: (uri, text) => writeBlob(uri, new Blob([text])),
  deletePath,
  deleteTemporaryFiles: () => deletePath(getFileUri('cache')),

  async readBytes(uri, maxByteCount) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  async copyFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
  },

  async downloadFile({ url, destinationUri, method, headers, body }) {
    const response = await fetch(url, { method, headers, body });
    if (!response.ok) {
      return { status: response.status, errorBody: await response.text() };
    }
    await writeBlob(destinationUri, await response.blob());
    return { status: response.status, errorBody: null };
  },

  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(
      fieldName,
      new File([await readBlob(uri)], name, { type: mimeType }),
    );
  },
};
