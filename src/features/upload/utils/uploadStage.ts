import type { Invoice } from '../../../services/api';
import type { QueuedUpload, UploadState } from '../../../services/data';

/** The position of a file on its way from the queue to a finished invoice. */
export type UploadStage =
  | Exclude<UploadState, 'uploaded'>
  | 'offline'
  | 'retrying'
  | 'uploading'
  | 'extracting'
  | 'parsed'
  | 'needs_review'
  | 'extraction_failed'
  | 'deleted';

export interface TrackedUpload {
  upload: QueuedUpload;
  stage: UploadStage;
  /** The new invoice, once the file has arrived. */
  invoice: Invoice | null;
}

interface StageInputs {
  /** Undefined while it loads; null if it was deleted. */
  invoice: Invoice | null | undefined;
  isSending: boolean;
  isOnline: boolean;
}

const STAGES_BY_INVOICE_STATUS = {
  queued: 'extracting',
  extracting: 'extracting',
  parsed: 'parsed',
  needs_review: 'needs_review',
  failed: 'extraction_failed',
} as const;

const ACTIVE_STAGES: UploadStage[] = [
  'waiting',
  'offline',
  'retrying',
  'uploading',
  'extracting',
];

export function getUploadStage(
  upload: QueuedUpload,
  { invoice, isSending, isOnline }: StageInputs,
): UploadStage {
  if (upload.state === 'uploaded') {
    return invoice === null
      ? 'deleted'
      : STAGES_BY_INVOICE_STATUS[invoice?.status ?? 'queued'];
  }
  if (upload.state !== 'waiting') {
    return upload.state;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (isSending) {
    return 'uploading';
  }
  return upload.attemptCount > 0 ? 'retrying' : 'waiting';
}

/** An active stage advances without the user. */
export function isActiveStage(stage: UploadStage): boolean {
  return ACTIVE_STAGES.includes(stage);
}

export function isSuccessStage(stage: UploadStage): boolean {
  return stage === 'parsed' || stage === 'needs_review';
}
