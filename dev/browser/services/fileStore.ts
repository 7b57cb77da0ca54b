import type { LocalFile } from '../../../src/services/device';

// Files live in Cache Storage under their URI, and public/deviceFiles.js serves them.

const openCache = (): Promise<Cache> => caches.open('device-files');

export async function startFileServer(): Promise<void> {
  await navigator.serviceWorker.register('/deviceFiles.js');
  await navigator.serviceWorker.ready;
}

export function getFileUri(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${location.origin}/device/${encodedPath}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await (await openCache()).match(uri);
  if (response === undefined) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return response.blob();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openCache()).put(uri, new Response(blob));
}

/** Returns the URIs of the file at `uri` or of the files below it, oldest first. */
export async function listFileUris(uri: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(request => request.url)
    .filter(fileUri => fileUri === uri || fileUri.startsWith(`${uri}/`));
}

export async function deletePath(uri: string): Promise<void> {
  const cache = await openCache();
  for (const fileUri of await listFileUris(uri)) {
    await cache.delete(fileUri);
  }
}

/** Stores `file` under a new URI in `directory`. */
export async function importFile(
  file: File,
  directory = 'cache',
): Promise<LocalFile> {
  const uri = getFileUri(`${directory}/${crypto.randomUUID()}/${file.name}`);
  await writeBlob(uri, file);
  return { uri, name: file.name };
}
