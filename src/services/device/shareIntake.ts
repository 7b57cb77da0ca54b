import type { LocalFile } from './localFile';

/**
 * Files that other apps shared to this one. They stay in an inbox, across
 * restarts and while signed out, until they are removed.
 */
export interface ShareIntake {
  /** Returns the inbox, oldest first. Call it after sign-in and from the listener. */
  getPendingFiles(): Promise<LocalFile[]>;
  /** Deletes `files` from the inbox, once they are queued or discarded. */
  removeFiles(files: LocalFile[]): Promise<void>;
  /** Calls `listener` when the inbox may have new files. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
