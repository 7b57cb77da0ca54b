import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  apiPort,
  apiUrl,
  databaseUrl,
  previewPort,
  previewUrl,
} from './e2e/support/environment';

/** Long enough for a first build of the server. */
const SERVER_START_TIMEOUT_MS = 30 * 60_000;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: '50%',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'cargo run --locked --example tallyfold-dev-server',
      cwd: 'server',
      env: {
        DATABASE_URL: databaseUrl,
        BIND_ADDRESS: `127.0.0.1:${apiPort}`,
        PUBLIC_URL: apiUrl,
      },
      url: `${apiUrl}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npm run preview -- --no-hot --no-live-reload',
      env: { E2E_API_URL: apiUrl, E2E_PREVIEW_PORT: String(previewPort) },
      url: `${previewUrl}/main.js`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
