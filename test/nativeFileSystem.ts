// react-native-fs on a temporary directory, with the stricter behavior of the two platforms.

import { randomUUID } from 'crypto';
import fs from 'fs';
import { tmpdir } from 'os';

const rootPath = `${tmpdir()}/tallyfold-test-${randomUUID()}`;

export const CachesDirectoryPath = `${rootPath}/Caches`;
export const DocumentDirectoryPath = `${rootPath}/Documents`;
export const LibraryDirectoryPath = `${rootPath}/Library`;
export const TemporaryDirectoryPath = `${rootPath}/tmp`;

export function createDirectories() {
  fs.mkdirSync(CachesDirectoryPath, { recursive: true });
  fs.mkdirSync(DocumentDirectoryPath);
  fs.mkdirSync(TemporaryDirectoryPath);
}

export function deleteDirectories() {
  fs.rmSync(rootPath, { recursive: true });
}

export const exists = async path => fs.existsSync(path);
export const stat = async path => fs.statSync(path);
export const readFile = async (path, encoding = 'utf8') =>
  fs.readFileSync(path, encoding);
export const writeFile = async (path, content, encoding) =>
  fs.writeFileSync(path, content, encoding);

export const pathsExcludedFromBackup = new Set<string>();

export async function mkdir(path, options?) {
  fs.mkdirSync(path, { recursive: true });
  if (options?.NSURLIsExcludedFromBackupKey) {
    pathsExcludedFromBackup.add(path);
  }
}

/** Rejects a missing path. */
export const unlink = async path => fs.rmSync(path, { recursive: true });

/** Rejects an existing destination, as on iOS. */
export const copyFile = async (source, destination) =>
  fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL);

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  await unlink(source);
}

/** Rejects an empty file, as on Android. */
export async function read(path, length, position, encoding) {
  const bytes = fs.readFileSync(path).subarray(position, position + length);
  if (bytes.length === 0) {
    throw new Error('ArrayIndexOutOfBoundsException');
  }
  return bytes.toString(encoding);
}

/** The library promises no order, so this one is reversed. */
export const readDir = async path =>
  fs
    .readdirSync(path)
    .reverse()
    .map(name => ({ name, path: `${path}/${name}` }));
