import type { ShareIntake } from '../../../src/services/device';
import {
  deletePath,
  getFileName,
  getFileUri,
  importFile,
  listFileUris,
} from './fileStore';

const INBOX_DIRECTORY = 'inbox';

/** Treats files dropped on the page as files that another app shared. */
export function createShareIntake(): ShareIntake {
  const listeners = new Set<() => void>();

  document.addEventListener('dragover', event => event.preventDefault());
  document.addEventListener('drop', async event => {
    event.preventDefault();
    for (const file of [...(event.dataTransfer?.files ?? [])]) {
      await importFile(file, INBOX_DIRECTORY);
    }
    listeners.forEach(listener => listener());
  });

  return {
    async getPendingFiles() {
      const uris = await listFileUris(getFileUri(INBOX_DIRECTORY));
      return uris.map(uri => ({ uri, name: getFileName(uri) }));
    },
    async removeFiles(files) {
      await Promise.all(files.map(file => deletePath(file.uri)));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
