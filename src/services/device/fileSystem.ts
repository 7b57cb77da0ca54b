/** `documents` persists. The system may empty `cache` at any time. */
export type StorageDirectory = 'documents' | 'cache';

export interface DownloadRequest {
  url: string;
  destinationUri: string;
  /** Defaults to `GET`. */
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

/** `errorBody` is null when `status` is 2xx, the only case that writes the file. */
export interface DownloadResult {
  status: number;
  errorBody: string | null;
}

export interface UploadFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  /**
   * Returns the URI of `relativePath`, such as `uploads/ID.pdf`. Persist the
   * path, never the URI: iOS moves the app's directories on each update.
   */
  getUri(directory: StorageDirectory, relativePath: string): string;
  exists(uri: string): Promise<boolean>;
  getByteCount(uri: string): Promise<number>;
  /** Reads the whole file, or at most its first `maxByteCount` bytes. */
  readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Writes `text` as UTF-8. */
  writeText(uri: string, text: string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing one is not an error. */
  deletePath(uri: string): Promise<void>;
  /** Empties `cache`, and deletes the copies that the pickers, camera and resizer made. */
  deleteTemporaryFiles(): Promise<void>;
  /** Streams a response to a file. Rejects only on a network or storage failure. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Appends `file` to `form` as the multipart part `fieldName`. */
  appendToForm(
    form: FormData,
    fieldName: string,
    file: UploadFile,
  ): Promise<void>;
}
