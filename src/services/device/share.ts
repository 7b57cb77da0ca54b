export interface OutgoingFile {
  /** The recipient sees the last path segment as the file name. */
  uri: string;
  mimeType: string;
}

/** The system share sheet. Dismissing it resolves, as sharing does. */
export interface Share {
  /** `file` must be in the `cache` directory, the only one that other apps may read. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
