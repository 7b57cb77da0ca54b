import type { Page } from '@playwright/test';
import { pickFiles } from './device';
import type { TestFile } from './files';
import { getButton } from './invoiceList';

/** Opens Add invoices from a tab and picks `files`. */
export async function chooseFiles(
  page: Page,
  files: TestFile[],
  source: 'Files' | 'Photos' = 'Files',
) {
  await getButton(page, 'Add invoices').click();
  await pickFiles(getButton(page, new RegExp(`^${source},`)), files);
}

export function confirmUpload(page: Page, fileCount = 1) {
  return getButton(page, new RegExp(`^Upload ${fileCount} invoice`)).click();
}

export async function uploadFiles(page: Page, files: TestFile[]) {
  await chooseFiles(page, files);
  await confirmUpload(page, files.length);
}
