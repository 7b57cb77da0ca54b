import { createStore } from 'zustand';

import { type Api, getRemainingParseCount, type Invoice } from '../api';
import type { FileSystem } from '../device';
import type { AccountCache } from '../sync';
import type { QueuedUpload } from './queuedUpload';
import { getFailureChanges } from './uploadFailure';
import type { UploadStore } from './UploadStore';

export const STALL_TIMEOUT_MS = 60_000;

export interface UploadProgress {
  /** The upload that is being sent. */
  uploadId: string | null;
  fraction: number;
}

export interface UploadSenderDependencies {
  api: Api;
  fileSystem: FileSystem;
  cache: AccountCache;
  uploadStore: UploadStore;
  onUploaded(invoice: Invoice): void;
}

/** Makes one attempt at a time, and records its outcome in the upload store. */
export class UploadSender {
  readonly progressStore = createStore<UploadProgress>(() => ({
    uploadId: null,
    fraction: 0,
  }));
  private abortController = new AbortController();
  private isInterrupted = false;

  constructor(private readonly dependencies: UploadSenderDependencies) {}

  async attemptUpload(upload: QueuedUpload): Promise<void> {
    const { uploadStore } = this.dependencies;
    this.abortController = new AbortController();
    this.isInterrupted = false;
    this.progressStore.setState({ uploadId: upload.id, fraction: 0 });
    try {
      await uploadStore.updateUpload(
        upload.id,
        await this.checkAndSend(upload),
      );
    } catch (error) {
      if (!this.isInterrupted) {
        await uploadStore.updateUpload(
          upload.id,
          getFailureChanges(upload, error),
        );
      }
    } finally {
      this.progressStore.setState({ uploadId: null, fraction: 0 });
    }
  }

  /** Ends the current attempt without counting it. */
  interruptAttempt(): void {
    this.isInterrupted = true;
    this.abortController.abort();
  }

  private async checkAndSend(
    upload: QueuedUpload,
  ): Promise<Partial<QueuedUpload>> {
    const { cache, fileSystem, uploadStore, onUploaded } = this.dependencies;
    if (!(await fileSystem.exists(uploadStore.getFileUri(upload)))) {
      return { state: 'file_missing' };
    }
    // A file that has arrived may itself have used the last parse; its replay costs nothing.
    if (
      !upload.mayHaveArrived &&
      !(await this.hasRemainingParses(upload.workspaceId))
    ) {
      return { state: 'quota_exceeded' };
    }
    await uploadStore.updateUpload(upload.id, { mayHaveArrived: true });
    const invoice = await this.sendFile(upload);
    await cache.saveInvoice(invoice);
    onUploaded(invoice);
    return { state: 'uploaded', invoiceId: invoice.id };
  }

  private async hasRemainingParses(workspaceId: string): Promise<boolean> {
    const usage = await this.dependencies.api.workspaces.getUsage(workspaceId);
    await this.dependencies.cache.saveDetail(workspaceId, 'usage', usage);
    return getRemainingParseCount(usage) > 0;
  }

  private async sendFile(upload: QueuedUpload): Promise<Invoice> {
    const { api, uploadStore } = this.dependencies;
    const { abortController } = this;
    const abortRequest = (): void => abortController.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    try {
      return await api.files.uploadInvoice({
        idempotencyKey: upload.id,
        workspaceId: upload.workspaceId,
        allowDuplicate: upload.allowDuplicate,
        file: {
          uri: uploadStore.getFileUri(upload),
          name: upload.fileName,
          mimeType: upload.mimeType,
        },
        signal: abortController.signal,
        onProgress: fraction => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
          this.progressStore.setState({ fraction });
        },
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }
}
