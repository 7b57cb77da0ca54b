import type { Page } from '@playwright/test';
import path from 'path';
import { projectDirectory } from './environment';

const OUTPUT_DIRECTORY = path.join(projectDirectory, 'build/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** The last viewport is the default one, in which the scene continues. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Longer than the app's longest animation. */
const SETTLE_TIME_MS = 350;

/** Saves the current screen in each theme and width as `NAME-THEME-WIDTH.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  }
}
