/** A readable file on the device. It may be temporary: copy it to keep it. */
export interface LocalFile {
  /** Opaque to callers. `FileSystem`, `ImageResizer`, `PdfViewer` and `Image` accept it. */
  uri: string;
  /** The name shown to the user. Detect the type from the bytes, not from this. */
  name: string;
}
