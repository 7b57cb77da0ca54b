export type { QueuedUpload, UploadSource, UploadState } from './queuedUpload';
export { UploadCancellations } from './UploadCancellations';
export { UploadQueue } from './UploadQueue';
export { type UploadProgress, UploadSender } from './UploadSender';
export { UploadStore } from './UploadStore';
