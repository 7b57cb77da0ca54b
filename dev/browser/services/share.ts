import type { Share } from '../../../src/services/device';
import { getFileName, readBlob } from './fileStore';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would hand to its share sheet. */
export const share: Share = {
  shareFile: async ({ uri }) =>
    downloadBlob(await readBlob(uri), getFileName(uri)),
  shareText: async text => downloadBlob(new Blob([text]), 'shared-text.txt'),
};
