import type { FileSystem } from '../src/services/device';

/** A file system whose `files` a test can fill and inspect. Downloads are mocked to succeed. */
export function createMemoryFileSystem() {
  const files = new Map<string, Uint8Array>();

  function readFile(uri: string) {
    const bytes = files.get(uri);
    if (bytes === undefined) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return bytes;
  }

  function listFileUris(uri: string) {
    return [...files.keys()].filter(
      fileUri => fileUri === uri || fileUri.startsWith(`${uri}/`),
    );
  }

  async function writeBytes(uri: string, bytes: Uint8Array) {
    files.set(uri, bytes);
  }

  async function deletePath(uri: string) {
    listFileUris(uri).forEach(fileUri => files.delete(fileUri));
  }

  const fileSystem = {
    getUri: (directory, relativePath) => `file:///${directory}/${relativePath}`,
    exists: async uri => listFileUris(uri).length > 0,
    getByteCount: async uri => readFile(uri).length,
    readBytes: async (uri, maxByteCount) =>
      readFile(uri).slice(0, maxByteCount),
    writeBytes,
    writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    copyFile: async (sourceUri, destinationUri) =>
      writeBytes(destinationUri, readFile(sourceUri)),
    deletePath,
    deleteTemporaryFiles: () => deletePath('file:///cache'),
    downloadFile: jest.fn(async ({ destinationUri }) => {
      await writeBytes(destinationUri, new Uint8Array());
      return { status: 200, errorBody: null };
    }),
    appendToForm: async (form, fieldName, { uri, name }) =>
      form.append(fieldName, new File([readFile(uri)], name)),
  } satisfies FileSystem;

  return { ...fileSystem, files };
}
