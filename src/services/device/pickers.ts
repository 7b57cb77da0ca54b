import type { LocalFile } from './localFile';

/**
 * The system pickers, which need no permission. Cancellation resolves to an
 * empty array; a file that cannot be read rejects.
 */
export interface Pickers {
  /** The system picker has no count limit, so the caller checks the count. */
  pickFiles(): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}
