import type { Page } from '@playwright/test';
import {
  createAccount,
  createInvoicePdf,
  expect,
  receiveSharedFile,
  signIn,
  signInToSettings,
  test,
} from './support';

const LIGHT_THEME_TEXT_COLOR = 'rgb(18, 32, 31)';
const DARK_THEME_TEXT_COLOR = 'rgb(234, 242, 240)';

const getTitle = (page: Page) =>
  page.getByRole('heading', { name: 'Settings' });

test('choosing Dark changes the theme at once and keeps it after a restart', async ({
  page,
  account,
}) => {
  await signInToSettings(page, account.email);
  await expect(getTitle(page)).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(getTitle(page)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getTitle(page)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('deleting the account signs out, and signing in again starts empty', async ({
  page,
  account,
  request,
}) => {
  await account.uploadInvoice(await createInvoicePdf());
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();

  await signIn(page, account.email);
  await expect(page.getByText('No invoices yet')).toBeVisible();
  const newAccount = await createAccount(request, account.email);
  expect(newAccount.workspaceId).not.toBe(account.workspaceId);
});

test('the default currency is saved to the account', async ({
  page,
  account,
}) => {
  await signInToSettings(page, account.email);

  await page.getByLabel('Default currency').selectOption('CHF');

  await expect
    .poll(() => account.sendRequest('GET', '/account'))
    .toMatchObject({ defaultCurrency: 'CHF' });
});

test('the CSV export has a header and a row for each invoice', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(
    await createInvoicePdf({ invoiceNumber: 'INV-1001' }),
  );
  await account.uploadInvoice(
    await createInvoicePdf({ invoiceNumber: 'INV-1002' }),
  );
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: 'Export all as CSV' }).click();
  const file = await receiveSharedFile(
    page.getByRole('button', { name: 'Export', exact: true }),
  );

  const rows = file.buffer.toString().trim().split('\r\n');
  expect(file.name).toMatch(/invoices \d{4}-\d\d-\d\d\.csv$/);
  expect(rows).toHaveLength(3);
  expect(rows).toEqual(
    expect.arrayContaining([
      expect.stringContaining('INV-1001'),
      expect.stringContaining('INV-1002'),
    ]),
  );
});

test('upgrading raises the quota to 500 parses', async ({ page, account }) => {
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: 'Upgrade' }).click();
  await page.getByRole('button', { name: 'Upgrade · $7.99 a month' }).click();

  await expect(page.getByText('Paid plan', { exact: true })).toBeVisible();
  await expect(page.getByText(/0 of 500 parses used · resets/)).toBeVisible();
});

test('a new tag is stored in the workspace', async ({ page, account }) => {
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: 'Tags' }).click();
  await page.getByRole('button', { name: 'New tag' }).click();
  const sheet = page.getByRole('dialog', { name: 'New tag' });
  await sheet.getByLabel('Name').fill('Travel');
  await sheet.getByRole('button', { name: 'Create tag' }).click();

  await expect(
    page.getByRole('button', { name: 'Travel, 0 invoices' }),
  ).toBeVisible();
  const params = { workspaceId: account.workspaceId };
  expect(await account.sendRequest('GET', '/tags', { params })).toMatchObject([
    { name: 'Travel' },
  ]);
});
