import {
  apiUrl,
  captureScreen,
  chooseFiles,
  confirmUpload,
  createInvoicePdf,
  createPdf,
  denyCameraPermission,
  expect,
  getButton,
  readSample,
  shareToApp,
  signIn,
  test,
  uploadFiles,
} from '../support';

const createEssayPdf = () =>
  createPdf('garden-notes.pdf', 'Notes on gardening', [
    ['Tomatoes like the sun, and ferns prefer the shade.'],
  ]);

test.beforeEach(({ page, account }) => signIn(page, account.email));

test('add invoices', async ({ page }) => {
  await getButton(page, 'Add invoices').click();
  await captureScreen(page, 'upload');
  await getButton(page, 'Close').click();

  await chooseFiles(
    page,
    ['invoice-two-pages.pdf', 'receipt-photo.jpg'].map(readSample),
  );
  await expect(page.getByText('2 pages')).toBeVisible();
  await captureScreen(page, 'upload-preview');
  await getButton(page, 'Close').click();

  await denyCameraPermission(page);
  await chooseFiles(page, [readSample('contract.docx')]);
  await captureScreen(page, 'upload-refused');
});

test('camera', async ({ page }) => {
  await getButton(page, 'Add invoices').click();
  await getButton(page, /^Camera,/).click();
  await captureScreen(page, 'camera');

  for (const name of ['Take photo', 'Add page', 'Take photo']) {
    await getButton(page, name).click();
  }
  await captureScreen(page, 'camera-review');
});

test('share intake', async ({ page }) => {
  await shareToApp(page, [readSample('invoice-screenshot.png')]);
  await expect(getButton(page, 'Upload 1 invoice')).toBeVisible();
  await captureScreen(page, 'share-intake');
});

test('processing and success', async ({ page, context }) => {
  await chooseFiles(page, [readSample('invoice-two-pages.pdf')]);
  await page.route(`${apiUrl}/invoices?*`, route => route.abort());
  await confirmUpload(page);
  await expect(page.getByLabel('Extracting, in progress')).toBeVisible();
  await page.locator('img').first().waitFor({ state: 'attached' });
  await captureScreen(page, 'processing');

  await page.unrouteAll();
  await expect(getButton(page, 'Upload another')).toBeVisible();
  await captureScreen(page, 'success');
  await getButton(page, 'Done').click();

  await context.setOffline(true);
  await uploadFiles(page, [readSample('invoice-ambiguous-date.pdf')]);
  await page.locator('img').first().waitFor({ state: 'attached' });
  await captureScreen(page, 'processing-offline');

  await context.setOffline(false);
  await expect(page.getByText(/fields? to check/)).toBeVisible();
  await captureScreen(page, 'success-to-check');
});

test('stopped uploads', async ({ page, account }) => {
  await uploadFiles(page, [await createEssayPdf()]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'processing-failed');
  await getButton(page, 'Close').click();

  const file = await createInvoicePdf();
  await account.uploadInvoice(file);
  await uploadFiles(page, [file]);
  await expect(getButton(page, 'Upload anyway')).toBeVisible();
  await captureScreen(page, 'processing-duplicate');
});

test('batch', async ({ page }) => {
  const samples = [
    'invoice-two-pages.pdf',
    'invoice-ambiguous-date.pdf',
    'invoice-two-pages.pdf',
    'receipt-photo.jpg',
  ].map(readSample);
  await uploadFiles(page, [...samples, await createEssayPdf()]);
  await expect(page.getByText('5 of 5 done')).toBeVisible();
  await captureScreen(page, 'processing-batch');
});
