import { exists, readDir } from '@dr.pogodin/react-native-fs';
import type { LocalFile } from '../localFile';
import type { ShareIntake } from '../shareIntake';
import { fileSystem } from './fileSystem';
import { convertPathToUri, getParentPath } from './fileUri';
import NativeShareIntake from './specs/NativeShareIntake';

async function getPendingFiles(): Promise<LocalFile[]> {
  const inboxPath = await NativeShareIntake.getInboxPath();
  if (!(await exists(inboxPath))) {
    return [];
  }
  const entryPaths = (await readDir(inboxPath)).map(entry => entry.path).sort();
  const entries = await Promise.all(entryPaths.map(path => readDir(path)));
  return entries
    .flat()
    .map(({ path, name }) => ({ uri: convertPathToUri(path), name }));
}

/** Only files that the inbox lists are removed, since their parent directory goes with them. */
async function removeFiles(files: LocalFile[]): Promise<void> {
  const uris = new Set(files.map(file => file.uri));
  for (const { uri } of await getPendingFiles()) {
    if (uris.has(uri)) {
      await fileSystem.deletePath(getParentPath(uri));
    }
  }
}

export const shareIntake: ShareIntake = {
  getPendingFiles,
  removeFiles,
  subscribe(listener) {
    const subscription = NativeShareIntake.onInboxChange(() => listener());
    NativeShareIntake.startObserving();
    return () => subscription.remove();
  },
};
