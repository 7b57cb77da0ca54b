import { WORKSPACE_ID } from './factories';
import { advanceTime, startWithFakeTimers } from './testRuntime';

export const LONGER_THAN_ALL_BACKOFFS_MS = 60_000;
export const neverRespond = () => new Promise(() => undefined);

/** Starts a signed-in data layer with fake timers, and returns helpers for its upload queue. */
export async function startQueue(data?) {
  const context = await startWithFakeTimers(data);
  const { uploadQueue } = context.account;
  const { fileSystem } = context.services;

  async function enqueue(fileNames = ['a.pdf'], workspaceId = WORKSPACE_ID) {
    const sources = fileNames.map(fileName => ({
      uri: `file:///picked/${fileName}`,
      fileName,
      mimeType: 'application/pdf' as const,
    }));
    sources.forEach(({ uri }) => fileSystem.files.set(uri, new Uint8Array(1)));
    const ids = await uploadQueue.enqueueFiles(workspaceId, sources);
    // The system may delete a picked file at any time.
    await fileSystem.deletePath('file:///picked');
    await advanceTime();
    return ids;
  }

  return {
    ...context,
    uploadQueue,
    enqueue,
    getUploads: () => uploadQueue.uploadStore.getUploads(),
    getArrivedNames: () =>
      context.server.getInvoices().map(invoice => invoice.fileName),
  };
}
