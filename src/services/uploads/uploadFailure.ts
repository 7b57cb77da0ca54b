import { MAX_UPLOAD_ATTEMPTS } from '../../config';
import { ApiError } from '../api';
import type { QueuedUpload, UploadState } from './queuedUpload';

const INITIAL_BACKOFF_MS = 2_000;

const STATES_BY_REFUSAL_CODE: Partial<Record<string, UploadState>> = {
  quota_exceeded: 'quota_exceeded',
  not_found: 'workspace_lost',
  duplicate_file: 'duplicate',
  file_too_large: 'file_too_large',
  unsupported_type: 'unsupported_type',
};

/** Returns the delay that follows the failure of attempt number `attemptCount`. */
export function getBackoffMs(attemptCount: number): number {
  return INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1);
}

/** A definite refusal consumes no attempt. Any other failure consumes one. */
export function getFailureChanges(
  upload: QueuedUpload,
  error: unknown,
): Partial<QueuedUpload> {
  const apiError = error instanceof ApiError ? error : null;
  const lastError = apiError?.code ?? 'device_error';
  const refusalState = STATES_BY_REFUSAL_CODE[lastError];
  if (apiError && refusalState) {
    return {
      state: refusalState,
      lastError,
      mayHaveArrived: false,
      invoiceId: apiError.duplicateOfId,
    };
  }
  const attemptCount = upload.attemptCount + 1;
  return {
    state: attemptCount < MAX_UPLOAD_ATTEMPTS ? 'waiting' : 'failed',
    lastError,
    attemptCount,
  };
}
