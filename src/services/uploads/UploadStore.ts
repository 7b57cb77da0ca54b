import { nanoid } from 'nanoid';
import { createStore } from 'zustand';

import type { Database, FileSystem } from '../device';
import { FILE_EXTENSIONS } from '../files';
import type { QueuedUpload, UploadSource } from './queuedUpload';

function createUpload(
  workspaceId: string,
  { fileName, mimeType }: UploadSource,
): QueuedUpload {
  return {
    id: nanoid(),
    workspaceId,
    fileName,
    mimeType,
    createdAt: new Date().toISOString(),
    state: 'waiting',
    attemptCount: 0,
    lastError: null,
    mayHaveArrived: false,
    allowDuplicate: false,
    invoiceId: null,
  };
}

/** One user's queued files and their rows, oldest first, with a copy in memory for screens. */
export class UploadStore {
  readonly store = createStore<{ uploads: QueuedUpload[] }>(() => ({
    uploads: [],
  }));

  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem,
    private readonly userId: string,
  ) {}

  getUploads(): QueuedUpload[] {
    return this.store.getState().uploads;
  }

  findUpload(id: string): QueuedUpload | undefined {
    return this.getUploads().find(upload => upload.id === id);
  }

  getFileUri({ id, mimeType }: QueuedUpload): string {
    return this.fileSystem.getUri(
      'documents',
      `${this.getDirectoryPath()}/${id}.${FILE_EXTENSIONS[mimeType]}`,
    );
  }

  async loadUploads(): Promise<void> {
    const rows = await this.database.execute<{ payload: string }>(
      'SELECT payload FROM upload_queue WHERE user_id = ? ORDER BY rowid',
      [this.userId],
    );
    this.store.setState({ uploads: rows.map(row => JSON.parse(row.payload)) });
    if (rows.length === 0) {
      // A kill during `addUploads` leaves files that have no row.
      await this.deleteDirectory();
    }
  }

  /** Adds all of `sources` or, after a storage failure, none. */
  async addUploads(
    workspaceId: string,
    sources: UploadSource[],
  ): Promise<QueuedUpload[]> {
    const uploads = sources.map(source => createUpload(workspaceId, source));
    try {
      for (const [index, upload] of uploads.entries()) {
        await this.fileSystem.copyFile(
          sources[index].uri,
          this.getFileUri(upload),
        );
      }
      await this.insertRows(uploads);
    } catch (error) {
      await Promise.all(
        uploads.map(upload =>
          this.fileSystem.deletePath(this.getFileUri(upload)),
        ),
      );
      throw error;
    }
    this.store.setState({ uploads: [...this.getUploads(), ...uploads] });
    return uploads;
  }

  /** Does nothing if the upload was removed. */
  async updateUpload(
    id: string,
    changes: Partial<QueuedUpload>,
  ): Promise<void> {
    const uploads = this.getUploads().map(upload =>
      upload.id === id ? { ...upload, ...changes } : upload,
    );
    this.store.setState({ uploads });
    const changedUpload = this.findUpload(id);
    if (changedUpload) {
      await this.database.execute(
        'UPDATE upload_queue SET payload = ? WHERE id = ?',
        [JSON.stringify(changedUpload), id],
      );
    }
  }

  async removeUploads(
    isRemoved: (upload: QueuedUpload) => boolean,
  ): Promise<void> {
    const removedUploads = this.getUploads().filter(isRemoved);
    this.store.setState({
      uploads: this.getUploads().filter(upload => !isRemoved(upload)),
    });
    for (const upload of removedUploads) {
      // The file goes first: without its row, nothing would ever delete it.
      await this.fileSystem.deletePath(this.getFileUri(upload));
      await this.database.execute('DELETE FROM upload_queue WHERE id = ?', [
        upload.id,
      ]);
    }
  }

  async removeAllUploads(): Promise<void> {
    await this.removeUploads(() => true);
    await this.deleteDirectory();
  }

  private getDirectoryPath(): string {
    return `uploads/${this.userId}`;
  }

  private deleteDirectory(): Promise<void> {
    return this.fileSystem.deletePath(
      this.fileSystem.getUri('documents', this.getDirectoryPath()),
    );
  }

  private insertRows(uploads: QueuedUpload[]): Promise<void> {
    return this.database.transaction(async executor => {
      for (const upload of uploads) {
        await executor.execute(
          'INSERT INTO upload_queue (id, user_id, payload) VALUES (?, ?, ?)',
          [upload.id, this.userId, JSON.stringify(upload)],
        );
      }
    });
  }
}
