import {
  apiUrl,
  captureScreen,
  createInvoicePdf,
  expect,
  getButton,
  signIn,
  signInAsDemoUser,
  test,
} from '../support';

test('dashboard', async ({ page, context }) => {
  await signInAsDemoUser(page);
  await getButton(page, 'Previous year').click();
  await expect(page.getByText('Top vendors')).toBeVisible();
  await captureScreen(page, 'dashboard');

  await page.getByRole('radio', { name: 'Month' }).click();
  await getButton(page, 'Next month').click();
  await captureScreen(page, 'dashboard-month');

  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
});

test('dashboard of a new account', async ({ page, account }) => {
  await signIn(page, account.email);
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');

  const { id, version } = await account.uploadInvoice(
    await createInvoicePdf({ invoiceDate: '2024-03-14' }),
  );
  await getButton(page, 'Next year').click();
  await expect(getButton(page, 'Show latest spending')).toBeVisible();
  await captureScreen(page, 'dashboard-empty-period');

  await account.sendRequest('PATCH', `/invoices/${id}`, {
    data: {
      version,
      vendorName:
        'Internationale Vereinigung der Schifffahrtsgesellschaften AG',
      total: '123456789012.34',
    },
  });
  await getButton(page, 'Show latest spending').click();
  await expect(page.getByText(/^Internationale/)).toBeVisible();
  await captureScreen(page, 'dashboard-long-values');
});

test('dashboard during the first sync', async ({ page, account }) => {
  await page.route(`${apiUrl}/invoices?*`, () => undefined);
  await signIn(page, account.email);
  await captureScreen(page, 'dashboard-loading');
});

test('dashboard after a failed first sync', async ({ page, account }) => {
  await page.route(`${apiUrl}/invoices?*`, route => route.abort());
  await signIn(page, account.email);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});
