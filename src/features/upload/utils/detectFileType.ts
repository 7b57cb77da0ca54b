import type { InvoiceMimeType } from '../../../services/files';

export type DetectedType = InvoiceMimeType | 'image/heic';

/** PDF readers accept a header anywhere in this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_SIGNATURE = /^.{4}ftyp(heic|heix|heim|heis|hevc|mif1)/s;
/** An archive may hold an uncompressed PDF near its start. */
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Detects the type from a file's first bytes. Returns null for an unsupported one. */
export function detectFileType(headerBytes: Uint8Array): DetectedType | null {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith(JPEG_SIGNATURE)) {
    return 'image/jpeg';
  }
  if (header.startsWith(PNG_SIGNATURE)) {
    return 'image/png';
  }
  if (HEIC_SIGNATURE.test(header)) {
    return 'image/heic';
  }
  return header.includes('%PDF-') && !header.startsWith(ZIP_SIGNATURE)
    ? 'application/pdf'
    : null;
}
