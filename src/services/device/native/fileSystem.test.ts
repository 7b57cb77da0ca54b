import '../../../../test/nativeLibraries';
import { readdirSync, writeFileSync } from 'fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  createDirectories,
  deleteDirectories,
  readFile,
} from '../../../../test/nativeFileSystem';
import { fileSystem } from './fileSystem';

const uri = fileSystem.getUri('documents', 'uploads/invoice.pdf');
const request = { url: 'https://api.test/export.zip', destinationUri: uri };

beforeEach(createDirectories);
afterEach(deleteDirectories);

/** The library writes the body to its `path` option whatever the status. */
function mockResponse(status, body, error?) {
  const fetch = jest.fn();
  ReactNativeBlobUtil.config.mockImplementation(({ path }) => ({
    fetch: fetch.mockImplementation(async () => {
      writeFileSync(path, body);
      return error ? Promise.reject(error) : { info: () => ({ status }) };
    }),
  }));
  return fetch;
}

test('bytes survive a write into a new directory', async () => {
  const bytes = Uint8Array.of(0, 127, 128, 255);
  await fileSystem.writeBytes(uri, bytes);
  expect(await fileSystem.readBytes(uri)).toEqual(bytes);
});

test('a name with spaces, accents and URI syntax is stored as it is', async () => {
  const name = 'Reçu #4 100%?.csv';
  await fileSystem.writeText(fileSystem.getUri('documents', name), '€');
  expect(await readFile(`${DocumentDirectoryPath}/${name}`)).toBe('€');
});

test('a limited read returns the first bytes', async () => {
  await fileSystem.writeBytes(uri, Uint8Array.of(1, 2, 3));
  expect(await fileSystem.readBytes(uri, 2)).toEqual(Uint8Array.of(1, 2));
});

test('a limited read of an empty file returns no bytes', async () => {
  await fileSystem.writeText(uri, '');
  expect(await fileSystem.readBytes(uri, 8)).toHaveLength(0);
});

test('a copy replaces its destination', async () => {
  const sourceUri = fileSystem.getUri('cache', 'source');
  await fileSystem.writeText(sourceUri, 'longer');
  await fileSystem.writeText(uri, 'old');
  await fileSystem.copyFile(sourceUri, uri);
  expect(await fileSystem.getByteCount(uri)).toBe(6);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileSystem.deletePath(uri)).resolves.toBeUndefined();
});

test('deleting temporary files empties the cache and the temporary directory', async () => {
  await fileSystem.writeText(fileSystem.getUri('cache', 'scans/a.pdf'), '');
  writeFileSync(`${TemporaryDirectoryPath}/photo.jpg`, '');
  await fileSystem.deleteTemporaryFiles();
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

test('deleting temporary files keeps the documents', async () => {
  await fileSystem.writeText(uri, '');
  await fileSystem.deleteTemporaryFiles();
  expect(await fileSystem.exists(uri)).toBe(true);
});

test('a POST response is saved to the destination', async () => {
  const fetch = mockResponse(200, 'zip');
  const headers = { Authorization: 'Bearer token' };

  const result = await fileSystem.downloadFile({
    ...request,
    method: 'POST',
    headers,
    body: '{}',
  });

  expect(fetch).toHaveBeenCalledWith('POST', request.url, headers, '{}');
  expect(result).toEqual({ status: 200, errorBody: null });
  expect(await fileSystem.getByteCount(uri)).toBe(3);
});

test('an error response is returned instead of saved', async () => {
  mockResponse(404, '{"code":"not_found"}');
  expect(await fileSystem.downloadFile(request)).toEqual({
    status: 404,
    errorBody: '{"code":"not_found"}',
  });
  expect(await fileSystem.exists(uri)).toBe(false);
});

test('an interrupted download leaves no partial file', async () => {
  mockResponse(200, 'part', new Error('Download interrupted.'));
  await expect(fileSystem.downloadFile(request)).rejects.toThrow('interrupted');
  expect(await fileSystem.exists(uri)).toBe(false);
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('a multipart part has the shape that React Native streams from disk', async () => {
  const form = { append: jest.fn() };
  await fileSystem.appendToForm(form, 'file', {
    uri,
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });
  expect(form.append).toHaveBeenCalledWith('file', {
    uri,
    name: 'a.pdf',
    type: 'application/pdf',
  });
});
