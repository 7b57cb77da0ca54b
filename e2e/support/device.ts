import type { Locator, Page } from '@playwright/test';
import { readFile } from 'fs/promises';
import type { TestFile } from './files';

// Operates the browser preview's stand-ins for the phone's system dialogs.

/** Taps `control`, which opens the Files or Photos picker, and picks `files`. */
export async function pickFiles(control: Locator, files: TestFile[]) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Shares `files` to the app, as another app would. */
export async function shareToApp(page: Page, files: TestFile[]) {
  await page.evaluate(
    entries => {
      const dataTransfer = new DataTransfer();
      for (const { name, bytes } of entries) {
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    files.map(({ name, buffer }) => ({ name, bytes: new Uint8Array(buffer) })),
  );
}

/** Taps `control`, which opens the share sheet, and returns the file that the app shares. */
export async function receiveSharedFile(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

export async function denyCameraPermission(page: Page) {
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
}
