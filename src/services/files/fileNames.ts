export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
} as const;

export type InvoiceMimeType = keyof typeof FILE_EXTENSIONS;

/** At 4 UTF-8 bytes a character, this stays under the file systems' limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;
const EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|#%]/g;

export function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION, '')}.${extension}`;
}

/** Returns a name that is one valid path segment, whatever `fileName` contains. */
export function createSafeFileName(
  fileName: string,
  extension: string,
): string {
  const stem = fileName
    .replace(EXTENSION, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^\./, '_');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('') || '_'}.${extension}`;
}
