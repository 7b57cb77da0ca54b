import type { Page } from '@playwright/test';
import { apiUrl } from './environment';

/** Limits the page's upload speed, so that a test can act in the middle of a request. */
export async function throttleUploads(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** Lets uploads reach the server, but keeps its responses from the page. */
export async function withholdUploadResponses(page: Page) {
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') {
      session.send('Fetch.continueRequest', { requestId });
    }
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: `${apiUrl}/invoices`, requestStage: 'Response' }],
  });
}
