import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedUpload, UploadQueue } from '../uploads';
import { useAccount } from './DataProvider';

export function useUploadQueue(): UploadQueue {
  return useAccount().uploadQueue;
}

export function useCancelUpload(): (uploadId: string) => Promise<void> {
  const { sync, uploadQueue } = useAccount();
  return async uploadId => {
    await uploadQueue.cancelUpload(uploadId);
    await sync.syncAll();
  };
}

/** Returns the user's uploads that satisfy `isIncluded`, oldest first. */
export function useUploads(
  isIncluded: (upload: QueuedUpload) => boolean,
): QueuedUpload[] {
  return useStore(
    useUploadQueue().uploadStore.store,
    useShallow(state => state.uploads.filter(isIncluded)),
  );
}

/** Returns the files of all the user's workspaces that have not reached the server. */
export function useQueuedUploads(): QueuedUpload[] {
  return useUploads(upload => upload.state !== 'uploaded');
}

/** Returns the fraction that was sent, or null unless the upload is being sent. */
export function useUploadProgress(uploadId: string): number | null {
  return useStore(useUploadQueue().sender.progressStore, progress =>
    progress.uploadId === uploadId ? progress.fraction : null,
  );
}

export function useSendingUploadId(): string | null {
  return useStore(
    useUploadQueue().sender.progressStore,
    progress => progress.uploadId,
  );
}
