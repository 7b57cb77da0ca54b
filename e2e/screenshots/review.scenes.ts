import {
  captureScreen,
  createInvoicePdf,
  getButton,
  openTab,
  readSample,
  signIn,
  test,
} from '../support';

test('review queue', async ({ page, account }) => {
  await signIn(page, account.email);
  await openTab(page, 'Review');
  await page.getByText('All caught up').waitFor();
  await captureScreen(page, 'review-empty');

  const railTicket = { vendorName: 'Railnet Ltd', invoiceNumber: 'RN-1001' };
  await account.uploadInvoice(await createInvoicePdf(railTicket));
  await account.uploadInvoice({
    ...(await createInvoicePdf({
      ...railTicket,
      lineItems: [{ description: 'Ticket', amount: '100.00' }],
    })),
    name: 'ticket-copy.pdf',
  });
  await account.uploadInvoice(await createInvoicePdf({ subtotal: '99.50' }));
  await account.uploadInvoice(readSample('invoice-ambiguous-date.pdf'));
  await getButton(page, /^Quillfeather/).waitFor();
  await captureScreen(page, 'review');

  for (const [rowName, screenName] of [
    [/^Quillfeather/, 'review-date'],
    [/^Harbor/, 'review-mismatch'],
    [/Duplicate\?$/, 'review-duplicate'],
  ] as const) {
    await getButton(page, rowName).click();
    await getButton(page, 'Open the original')
      .locator('img')
      .last()
      .waitFor({ state: 'attached' });
    await captureScreen(page, screenName);
    await getButton(page, 'Back').click();
  }
});

test('duplicate after a correction', async ({ page, account }) => {
  await account.uploadInvoice(
    await createInvoicePdf({ invoiceNumber: 'HP-1047' }),
  );
  await account.uploadInvoice(
    await createInvoicePdf({ invoiceNumber: 'HP-1042' }),
  );
  await signIn(page, account.email);
  await openTab(page, 'Invoices');
  await getButton(page, /^Harbor/)
    .last()
    .click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: /number/i }).fill('HP-1042');
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep both').waitFor();
  await captureScreen(page, 'review-corrected-duplicate');
});
