import type { Page } from '@playwright/test';
import {
  chooseFiles,
  confirmUpload,
  createInvoicePdf,
  denyCameraPermission,
  expect,
  getButton,
  readSample,
  shareToApp,
  signIn,
  test,
  throttleUploads,
  uploadFiles,
} from './support';

const openInvoiceList = (page: Page) =>
  page.getByRole('tab', { name: 'Invoices' }).click();

async function expectTexts(page: Page, texts: string[]) {
  for (const text of texts) {
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  }
}

async function openDetailsFromSuccess(page: Page) {
  await expect(getButton(page, 'Upload another')).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Upload another')).toBeHidden();
}

test.beforeEach(({ page, account }) => signIn(page, account.email));

test('a two-page PDF passes through the stages to its details and uses one parse', async ({
  page,
  account,
}) => {
  await chooseFiles(page, [readSample('invoice-two-pages.pdf')]);
  await expect(page.getByText(/KB · 2 pages/)).toBeVisible();
  await throttleUploads(page, 20_000);
  await confirmUpload(page);
  await expect(page.getByLabel(/^Uploading, \d+%, in progress/)).toBeVisible();
  await openDetailsFromSuccess(page);

  await expectTexts(page, [
    'Larkspur Design Studio LLC',
    'Nov 16, 2026',
    '$5,417.28',
    'Brand discovery workshop',
    'Print proof review',
  ]);
  expect(await account.getUsage()).toMatchObject({ parsesUsed: 1 });
});

test('a photo of a receipt is read into its details', async ({ page }) => {
  await chooseFiles(page, [readSample('receipt-photo.jpg')], 'Photos');
  await confirmUpload(page);
  await openDetailsFromSuccess(page);

  await expectTexts(page, [
    'Juniper Finch Cafe',
    'Dec 18, 2026',
    '$44.28',
    'Flat white',
  ]);
});

test('two photographed pages become one two-page invoice', async ({
  page,
  account,
}) => {
  for (const name of [
    'Add invoices',
    /^Camera,/,
    'Take photo',
    'Add page',
    'Take photo',
    'Use 2 pages',
  ]) {
    await getButton(page, name).click();
  }
  await confirmUpload(page);

  await expect(getButton(page, 'Upload another')).toBeVisible();
  expect(await account.listInvoices()).toMatchObject([
    { mimeType: 'application/pdf', pageCount: 2 },
  ]);
});

test('a shared PNG opens Share intake and, once confirmed, joins the list', async ({
  page,
}) => {
  await shareToApp(page, [readSample('invoice-screenshot.png')]);
  await expect(
    page.getByRole('heading', { name: 'Shared with Tallyfold' }),
  ).toBeVisible();
  await confirmUpload(page);
  await getButton(page, 'Done').click();
  await openInvoiceList(page);

  await expect(getButton(page, /^Veldkamp Hosting.*€159\.72/)).toBeVisible();
});

test('a Word document is refused and creates no invoice', async ({
  page,
  account,
}) => {
  await chooseFiles(page, [readSample('contract.docx')]);

  await expect(
    page.getByText('Only PDF, JPG or PNG invoices are supported.'),
  ).toBeVisible();
  await expect(getButton(page, /^Upload \d/)).toBeHidden();
  expect(await account.listInvoices()).toEqual([]);
});

test('the eleventh upload of a free workspace is blocked and opens the upgrade sheet', async ({
  page,
  account,
}) => {
  for (let parseCount = 0; parseCount < 10; parseCount++) {
    await account.uploadInvoice(await createInvoicePdf());
  }
  await uploadFiles(page, [await createInvoicePdf()]);

  await expect(
    page.getByRole('dialog', { name: 'You’ve used all 10 parses' }),
  ).toBeVisible();
  expect(await account.listInvoices()).toHaveLength(10);
});

test('files that the quota stopped are uploaded after an upgrade', async ({
  page,
}) => {
  const files = await Promise.all(
    Array.from({ length: 12 }, () => createInvoicePdf()),
  );
  await uploadFiles(page, files);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Upgrade/ })
    .click();

  await expect(
    page.getByRole('heading', { name: '12 invoices added' }),
  ).toBeVisible();
});

test('offline, the list loads and a photo waits until the network returns', async ({
  page,
  context,
  account,
}) => {
  await account.uploadInvoice(await createInvoicePdf());
  await expect(page.getByText('Harbor Print Ltd')).toBeVisible();
  await context.setOffline(true);
  await openInvoiceList(page);
  await expect(getButton(page, /^Harbor Print Ltd/)).toBeVisible();
  await expectTexts(page, ['Offline – showing saved invoices.']);

  await chooseFiles(page, [readSample('receipt-photo.jpg')], 'Photos');
  await confirmUpload(page);
  await getButton(page, 'Continue in background').click();
  await expect(
    getButton(page, /^receipt-photo\.jpg.*Waiting for a connection/),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, /^Juniper Finch Cafe.*\$44\.28/i)).toBeVisible();
});

test('the same file again offers the existing invoice and costs no parse', async ({
  page,
  account,
}) => {
  const file = await createInvoicePdf();
  await account.uploadInvoice(file);
  await uploadFiles(page, [file]);
  await getButton(page, 'Open existing invoice').click();

  await expectTexts(page, ['Poster printing']);
  expect(await account.getUsage()).toMatchObject({ parsesUsed: 1 });
});

test('with camera access denied, Files still works', async ({ page }) => {
  await denyCameraPermission(page);
  await chooseFiles(page, [await createInvoicePdf()]);

  await expect(getButton(page, /Open Settings/)).toBeVisible();
  await expect(getButton(page, 'Upload 1 invoice')).toBeEnabled();
});
