import type { InvoiceMimeType } from '../files';

/**
 * - `waiting`: is being sent, or will be when the device is online and any backoff has passed.
 * - `quota_exceeded`: returns to `waiting` when the workspace has parses again.
 * - `failed`: has used all its attempts.
 * - `duplicate`, `workspace_lost`: need a decision from the user.
 * - `unsupported_type`, `file_too_large`, `file_missing`: can only be deleted.
 */
export type UploadState =
  | 'waiting'
  | 'uploaded'
  | 'quota_exceeded'
  | 'failed'
  | 'duplicate'
  | 'workspace_lost'
  | 'unsupported_type'
  | 'file_too_large'
  | 'file_missing';

/** A validated file that is ready to be queued. */
export interface UploadSource {
  uri: string;
  fileName: string;
  mimeType: InvoiceMimeType;
}

/** Stored as JSON: a field added later must be optional. */
export interface QueuedUpload {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  workspaceId: string;
  fileName: string;
  mimeType: InvoiceMimeType;
  createdAt: string;
  state: UploadState;
  attemptCount: number;
  /** The error code of the last failed attempt. */
  lastError: string | null;
  /** True if a request got no definite answer, so the server may hold the invoice. */
  mayHaveArrived: boolean;
  allowDuplicate: boolean;
  /** The new invoice when `uploaded`; the existing one when `duplicate`. */
  invoiceId: string | null;
}
