import type { QueuedUpload, UploadSource } from './queuedUpload';
import type { UploadCancellations } from './UploadCancellations';
import { getBackoffMs } from './uploadFailure';
import type { UploadSender } from './UploadSender';
import type { UploadStore } from './UploadStore';

/** Sends waiting files in order, one at a time, between `resume` and `pause`. */
export class UploadQueue {
  private isPaused = true;
  private isSending = false;
  private readonly backoffTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(
    readonly uploadStore: UploadStore,
    readonly sender: UploadSender,
    private readonly cancellations: UploadCancellations,
  ) {}

  resume(): void {
    this.isPaused = false;
    this.sendWaitingUploads();
  }

  /** The interrupted attempt is not counted, and backoffs end. */
  pause(): void {
    this.isPaused = true;
    this.sender.interruptAttempt();
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  /** Copies `sources` into the app's storage, and returns the new uploads' ids. */
  async enqueueFiles(
    workspaceId: string,
    sources: UploadSource[],
  ): Promise<string[]> {
    await this.removeCompletedUploads();
    const uploads = await this.uploadStore.addUploads(workspaceId, sources);
    this.sendWaitingUploads();
    return uploads.map(upload => upload.id);
  }

  retryUpload(id: string): Promise<void> {
    return this.requeueUpload(id, {});
  }

  uploadDuplicate(id: string): Promise<void> {
    return this.requeueUpload(id, { allowDuplicate: true });
  }

  moveUpload(id: string, workspaceId: string): Promise<void> {
    return this.requeueUpload(id, { workspaceId, mayHaveArrived: false });
  }

  /** Ends the upload. If its file has already arrived, the next full sync deletes the invoice. */
  async cancelUpload(id: string): Promise<void> {
    const upload = this.uploadStore.findUpload(id);
    if (this.sender.progressStore.getState().uploadId === id) {
      this.sender.interruptAttempt();
    }
    await Promise.all([
      upload?.mayHaveArrived && this.cancellations.addCancellation(upload),
      this.removeUpload(id),
    ]);
  }

  /** Deletes the queued copy of a stopped upload, and never an invoice. */
  removeUpload(id: string): Promise<void> {
    return this.uploadStore.removeUploads(upload => upload.id === id);
  }

  async eraseQueue(): Promise<void> {
    await this.uploadStore.removeAllUploads();
    await this.cancellations.removeAllCancellations();
  }

  /** A completed upload stays until this call, since the processing screen shows its file. */
  removeCompletedUploads(): Promise<void> {
    return this.uploadStore.removeUploads(
      upload => upload.state === 'uploaded',
    );
  }

  async releaseQuotaHolds(workspaceId: string): Promise<void> {
    const heldUploads = this.uploadStore
      .getUploads()
      .filter(
        upload =>
          upload.workspaceId === workspaceId &&
          upload.state === 'quota_exceeded',
      );
    await Promise.all(heldUploads.map(upload => this.retryUpload(upload.id)));
  }

  /** Marks the unsent files of every workspace that is not among `workspaceIds`. */
  async markLostWorkspaces(workspaceIds: string[]): Promise<void> {
    const orphanedUploads = this.uploadStore
      .getUploads()
      .filter(
        upload =>
          upload.state !== 'uploaded' &&
          !workspaceIds.includes(upload.workspaceId),
      );
    await Promise.all(
      orphanedUploads.map(upload =>
        this.uploadStore.updateUpload(upload.id, { state: 'workspace_lost' }),
      ),
    );
  }

  private async requeueUpload(
    id: string,
    changes: Partial<QueuedUpload>,
  ): Promise<void> {
    await this.uploadStore.updateUpload(id, {
      ...changes,
      state: 'waiting',
      attemptCount: 0,
      lastError: null,
      invoiceId: null,
    });
    this.sendWaitingUploads();
  }

  private findNextUpload(): QueuedUpload | undefined {
    return this.isPaused
      ? undefined
      : this.uploadStore
          .getUploads()
          .find(
            upload =>
              upload.state === 'waiting' && !this.backoffTimers.has(upload.id),
          );
  }

  private async sendWaitingUploads(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    try {
      for (
        let upload = this.findNextUpload();
        upload;
        upload = this.findNextUpload()
      ) {
        await this.sender.attemptUpload(upload);
        this.startBackoffAfterFailure(upload);
      }
    } finally {
      this.isSending = false;
    }
  }

  private startBackoffAfterFailure({
    id,
    attemptCount: previousAttemptCount,
  }: QueuedUpload): void {
    const upload = this.uploadStore.findUpload(id);
    if (
      this.isPaused ||
      upload?.state !== 'waiting' ||
      upload.attemptCount <= previousAttemptCount
    ) {
      return;
    }
    const endBackoff = (): void => {
      this.backoffTimers.delete(id);
      this.sendWaitingUploads();
    };
    this.backoffTimers.set(
      id,
      setTimeout(endBackoff, getBackoffMs(upload.attemptCount)),
    );
  }
}
