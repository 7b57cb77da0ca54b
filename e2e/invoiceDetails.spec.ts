import {
  createInvoicePdf,
  createLetterPdf,
  expect,
  getButton,
  getInvoiceRows,
  openInvoiceList,
  readSample,
  receiveSharedFile,
  test,
} from './support';

const lineItems = [
  { description: 'Poster printing', amount: '60.50' },
  { description: 'Flyer printing', amount: '40.00' },
];

test('lines that exceed the subtotal by 0.50 need review until an amount is edited', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(
    await createInvoicePdf({ lineItems, subtotal: '100.00' }),
  );
  await openInvoiceList(page, account.email);
  await expect(getInvoiceRows(page)).toHaveAccessibleName(/Needs review$/);

  await getInvoiceRows(page).click();
  await expect(
    page.getByText('The lines add up to €100.50, but the subtotal is €100.00.'),
  ).toBeVisible();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Line 1, Amount').fill('60,00');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getInvoiceRows(page)).toHaveAccessibleName(/Parsed$/);
  expect(await account.listInvoices()).toMatchObject([
    { status: 'parsed', editedByUser: true, reviewReasons: [] },
  ]);
});

test('sharing as CSV gives a header and one row per line item', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(await createInvoicePdf({ lineItems }));
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();

  await getButton(page, 'Share').click();
  const file = await receiveSharedFile(getButton(page, /^Spreadsheet/));

  expect(file.buffer.toString().trim().split('\r\n')).toEqual([
    expect.stringMatching(/^Vendor,.*,Description,Quantity,Unit price,Amount$/),
    expect.stringMatching(/^Harbor Print Ltd,.*,Poster printing,.*,60\.50$/),
    expect.stringMatching(/^Harbor Print Ltd,.*,Flyer printing,.*,40\.00$/),
  ]);
});

test('tapping the total highlights it on the page that prints it', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(readSample('invoice-two-pages.pdf'));
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();

  await getButton(page, 'Total, $5,417.28').click();

  await expect(
    page.getByRole('img', { name: 'Total on the page' }),
  ).toBeInViewport();
});

test('a page that was viewed once opens offline', async ({
  page,
  context,
  account,
}) => {
  await account.uploadInvoice(await createInvoicePdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();
  await getButton(page, 'Open the original')
    .locator('img')
    .waitFor({ state: 'attached' });
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await getInvoiceRows(page).click();
  await getButton(page, 'Open the original').click();

  await expect(getButton(page, 'Zoom in')).toBeVisible();
});

test('an edit that conflicts with a teammate’s keeps both changes', async ({
  page,
  account,
}) => {
  const { id, version } = await account.uploadInvoice(await createInvoicePdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Vendor' }).fill('Harbor Print');

  await account.sendRequest('PATCH', `/invoices/${id}`, {
    data: { version, invoiceNumber: 'HP-7' },
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/→ HP-7/)).toBeInViewport();
  await getButton(page, 'Save').click();

  await expect
    .poll(account.listInvoices)
    .toMatchObject([{ vendorName: 'Harbor Print', invoiceNumber: 'HP-7' }]);
});

test('a file that could not be read can be entered by hand', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(await createLetterPdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();

  await getButton(page, 'Enter details myself').click();
  await page.getByRole('textbox', { name: 'Vendor' }).fill('Corner Shop');
  await page
    .getByRole('textbox', { name: 'Total', exact: true })
    .fill('1.234,50');
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Total, €1,234.50')).toBeVisible();
});

test('a tag that is created from the picker is added to the invoice', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(await createInvoicePdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();

  await getButton(page, 'Add tag').click();
  await getButton(page, 'New tag').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office');
  await getButton(page, 'Create tag').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change tags: Office')).toBeVisible();
});

test('a double tap enlarges the original', async ({ page, account }) => {
  await account.uploadInvoice(await createInvoicePdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();
  await getButton(page, /^Total, /).click();
  await getButton(page, 'Open the original').click();
  await getButton(page, 'Zoom in').waitFor();
  const highlight = page.getByRole('img', { name: 'Total on the page' });
  const getWidth = async () => (await highlight.boundingBox())!.width;
  const initialWidth = await getWidth();

  await highlight.dblclick();

  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
});
