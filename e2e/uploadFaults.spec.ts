import type { Page } from '@playwright/test';
import {
  type Account,
  apiUrl,
  createInvoicePdf,
  expect,
  getButton,
  signIn,
  test,
  type TestFile,
  throttleUploads,
  uploadFiles,
  withholdUploadResponses,
} from './support';

const SLOW_UPLOAD_BYTES_PER_SECOND = 500;

const createInvoicePdfs = (count: number) =>
  Promise.all(Array.from({ length: count }, () => createInvoicePdf()));
const getUploadingRow = (page: Page) => getButton(page, /Uploading$/);

/** Closes the page without warning, as the system kills an app, and launches it again. */
async function killAndRelaunch(page: Page) {
  await page.close();
  const newPage = await page.context().newPage();
  await newPage.goto('/');
  return newPage;
}

/** Checks the app's list, where a leftover queue row would show, and the server's records. */
async function expectEachArrivedOnce(
  page: Page,
  account: Account,
  files: TestFile[],
) {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  const getParsesUsed = async () => (await account.getUsage()).parsesUsed;
  // The timeout applies to each file, so it does not depend on the queue's length.
  for (let fileCount = 1; fileCount <= files.length; fileCount++) {
    await expect.poll(getParsesUsed).toBeGreaterThanOrEqual(fileCount);
  }
  await expect(getButton(page, /^INV-\d+\.pdf/)).toHaveCount(0);
  const invoices = await account.listInvoices();
  expect(invoices.map(invoice => invoice.fileName).sort()).toEqual(
    files.map(file => file.name).sort(),
  );
  expect(await getParsesUsed()).toBe(files.length);
}

test.beforeEach(({ page, account }) => signIn(page, account.email));

test('after a kill in the middle of a request, each file arrives once', async ({
  page,
  account,
}) => {
  const files = await createInvoicePdfs(3);
  await throttleUploads(page, SLOW_UPLOAD_BYTES_PER_SECOND);
  await uploadFiles(page, files);
  await expect(getUploadingRow(page)).toBeVisible();

  await expectEachArrivedOnce(await killAndRelaunch(page), account, files);
});

test('after a kill between the arrival of a file and its response, each file arrives once', async ({
  page,
  account,
}) => {
  const files = await createInvoicePdfs(3);
  await withholdUploadResponses(page);
  await uploadFiles(page, files);
  await expect.poll(account.listInvoices).toHaveLength(1);

  await expectEachArrivedOnce(await killAndRelaunch(page), account, files);
});

test('cancelling after a lost response leaves no invoice on the server', async ({
  page,
  context,
  account,
}) => {
  await withholdUploadResponses(page);
  await uploadFiles(page, [await createInvoicePdf()]);
  await expect.poll(account.listInvoices).toHaveLength(1);

  await context.setOffline(true);
  await page.getByText('Waiting for a connection').waitFor();
  await getButton(page, 'Cancel upload').click();
  await context.setOffline(false);

  await expect.poll(account.listInvoices).toHaveLength(0);
});

test('on a flapping network, each file arrives once', async ({
  page,
  context,
  account,
}) => {
  const files = await createInvoicePdfs(8);
  await context.setOffline(true);
  await uploadFiles(page, files);
  await getButton(page, 'Continue in background').click();

  // Ever longer connections end at different points of a request, and outnumber its attempts.
  for (let onlineMs = 10; onlineMs <= 200; onlineMs += 10) {
    await context.setOffline(false);
    await page.waitForTimeout(onlineMs);
    await context.setOffline(true);
    await page.waitForTimeout(50);
  }
  await context.setOffline(false);

  await expectEachArrivedOnce(page, account, files);
});

test('after the session ends with a full queue, each file arrives once', async ({
  page,
  context,
  request,
  account,
}) => {
  test.slow();
  await account.buyPaidPlan();
  const files = await createInvoicePdfs(30);
  await context.setOffline(true);
  await uploadFiles(page, files);
  await expect(page.getByText('0 of 30 done')).toBeVisible();

  const { token } = JSON.parse(
    (await page.evaluate(() => localStorage.getItem('secure.session')))!,
  );
  await request.post(`${apiUrl}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await context.setOffline(false);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await signIn(page, account.email);

  await expectEachArrivedOnce(page, account, files);
});
