import {
  createEmailAddress,
  createInvoicePdf,
  expect,
  getButton,
  signIn,
  test,
} from './support';

const createMarchInvoice = (currency: string, amount: string) =>
  createInvoicePdf({
    currency,
    invoiceDate: '2024-03-14',
    taxRate: 25,
    lineItems: [{ description: 'Poster printing', amount }],
  });

test('a new account starts with an empty dashboard and an empty list', async ({
  page,
}) => {
  await signIn(page, createEmailAddress());
  await expect(
    page.getByRole('heading', { name: 'No invoices yet' }),
  ).toBeVisible();
  await expect(getButton(page, 'Upload')).toBeVisible();

  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(page.getByText('Photograph or pick an invoice')).toBeVisible();
});

test('the month view keeps euros and dollars in separate totals', async ({
  page,
  account,
}) => {
  await account.uploadInvoice(await createMarchInvoice('EUR', '96.00'));
  await account.uploadInvoice(await createMarchInvoice('USD', '64.00'));
  await signIn(page, account.email);
  await page.getByRole('radio', { name: 'Month' }).click();

  await expect(page.getByText('Spent in March 2024')).toBeVisible();
  await expect(
    page.getByRole('radiogroup', { name: 'Currency' }).getByRole('radio'),
  ).toHaveText([/EUR.*€120\.00/, /USD.*\$80\.00/]);
});

test("a bar opens the list with only its month's invoices", async ({
  page,
  account,
}) => {
  await account.uploadInvoice(await createMarchInvoice('EUR', '96.00'));
  await account.uploadInvoice(
    await createInvoicePdf({ invoiceDate: '2024-04-15' }),
  );
  await signIn(page, account.email);
  await getButton(page, /^March 2024,/).click();

  await expect(getButton(page, /^Harbor Print Ltd/)).toHaveText([/Mar 14/]);
});
