import { format, subMonths } from 'date-fns';
import {
  type Account,
  choosePeriod,
  confirmDialog,
  createInvoicePdf,
  expect,
  getButton,
  getInvoiceRows,
  openInvoiceList,
  test,
} from './support';

async function addInvoice(
  account: Account,
  vendorName: string,
  monthsAgo = 0,
  amount = '100.00',
) {
  const invoiceDate = format(subMonths(new Date(), monthsAgo), 'yyyy-MM-01');
  const lineItems = [
    { description: `Service by ${vendorName.split(' ')[0]}`, amount },
  ];
  return account.uploadInvoice(
    await createInvoicePdf({ vendorName, invoiceDate, lineItems }),
  );
}

function createTravelTag({ sendRequest, workspaceId }: Account) {
  return sendRequest('POST', '/tags', {
    data: { workspaceId, name: 'Travel', color: '#3B82F6' },
  });
}

test('last month plus a tag lists only the invoices that match both', async ({
  page,
  account,
}) => {
  const tag = await createTravelTag(account);
  for (const { id } of [
    await addInvoice(account, 'Railnet Ltd', 1),
    await addInvoice(account, 'Skyway Ltd'),
  ]) {
    await account.sendRequest('PATCH', `/invoices/${id}`, {
      data: { tagIds: [tag.id] },
    });
  }
  await addInvoice(account, 'Cloudbase Ltd', 1);
  await openInvoiceList(page, account.email);
  await expect(getInvoiceRows(page)).toHaveCount(3);

  await choosePeriod(page, 'Last month');
  await page.getByRole('checkbox', { name: 'Travel' }).click();

  await expect(getInvoiceRows(page)).toHaveText([/Railnet/]);
});

test.describe('with two invoices', () => {
  test.beforeEach(async ({ page, account }) => {
    await createTravelTag(account);
    await addInvoice(account, 'Railnet Ltd', 0, '50.00');
    await addInvoice(account, 'Cloudbase Ltd', 1, '200.00');
    await openInvoiceList(page, account.email);
    await expect(getInvoiceRows(page)).toHaveText([/Railnet/, /Cloudbase/]);
  });

  test('search finds a line description', async ({ page }) => {
    await page.getByLabel('Search invoices').fill('BY CLOUD');

    await expect(getInvoiceRows(page)).toHaveText([/Cloudbase/]);
  });

  test('sorting by total puts the highest first', async ({ page }) => {
    await page.getByLabel('Sort by').selectOption({ label: 'Highest total' });

    await expect(getInvoiceRows(page)).toHaveText([/Cloudbase/, /Railnet/]);
  });

  test('selected rows are tagged together', async ({ page, account }) => {
    await getButton(page, 'More actions').click();
    await getButton(page, 'Select invoices').click();
    await getButton(page, 'Select all').click();

    await getButton(page, 'Tag selected invoices').click();
    await page
      .getByRole('dialog')
      .getByRole('checkbox', { name: 'Travel' })
      .click();
    await getButton(page, 'Save').click();

    await expect
      .poll(account.listInvoices)
      .toMatchObject([
        { tagIds: [expect.any(String)] },
        { tagIds: [expect.any(String)] },
      ]);
  });

  test('Undo restores the selected rows after a deletion', async ({ page }) => {
    await getInvoiceRows(page).first().click({ delay: 800 });
    await getButton(page, 'Delete selected invoices').click();
    await confirmDialog(page, 'Delete');
    await expect(getInvoiceRows(page)).toHaveText([/Cloudbase/]);

    await getButton(page, 'Undo').click();

    await expect(getInvoiceRows(page)).toHaveText([/Railnet/, /Cloudbase/]);
  });

  test('Recently deleted restores a deleted invoice', async ({ page }) => {
    await getInvoiceRows(page).first().click();
    await getButton(page, 'Delete invoice').click();
    await confirmDialog(page, 'Delete');
    await expect(getInvoiceRows(page)).toHaveText([/Cloudbase/]);

    await getButton(page, 'More actions').click();
    await getButton(page, 'Recently deleted').click();
    await getButton(page, 'Restore Railnet Ltd').click();
    await getButton(page, 'Back to invoices').click();

    await expect(getInvoiceRows(page)).toHaveText([/Railnet/, /Cloudbase/]);
  });
});
