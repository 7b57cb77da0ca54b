import type { Page } from '@playwright/test';
import {
  captureScreen,
  choosePeriod,
  confirmDialog,
  createInvoicePdf,
  createLetterPdf,
  getButton,
  getInvoiceRows,
  openInvoiceList,
  openTab,
  readSample,
  signInAsDemoUser,
  test,
} from '../support';

const SYNC_URL = /\/invoices\?/;

async function openDemoList(page: Page) {
  await signInAsDemoUser(page);
  await openTab(page, 'Invoices');
  await getInvoiceRows(page).first().waitFor();
}

async function openFirstInvoice(page: Page) {
  await getInvoiceRows(page).first().click();
  await getButton(page, 'Open the original')
    .locator('img')
    .waitFor({ state: 'attached' });
}

test('list and its filters', async ({ page }) => {
  await openDemoList(page);
  await captureScreen(page, 'list');
  await getButton(page, /^Period:/).click();
  await captureScreen(page, 'list-period');
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await captureScreen(page, 'list-custom-range');
  await getButton(page, 'Close').click();
  await choosePeriod(page, 'Last quarter');
  await getButton(page, 'Export for your accountant').click();
  await captureScreen(page, 'list-export');
  await getButton(page, 'Close').click();
  await page.getByLabel('Search invoices').fill('zebra');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('list selection and offline', async ({ page, context }) => {
  await openDemoList(page);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'list-menu');
  await getButton(page, 'Select invoices').click();
  const rows = page.getByRole('checkbox', { name: /Parsed$/ });
  await rows.nth(0).click();
  await rows.nth(1).click();
  await captureScreen(page, 'list-selection');
  await getButton(page, 'Tag selected invoices').click();
  await captureScreen(page, 'list-tag-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'Stop selecting').click();
  await context.setOffline(true);
  await captureScreen(page, 'list-offline');
});

test('list without rows', async ({ page, account }) => {
  await page.route(SYNC_URL, () => {});
  await openInvoiceList(page, account.email);
  await captureScreen(page, 'list-loading');
  await page.route(SYNC_URL, route => route.abort());
  await page.reload();
  await openTab(page, 'Invoices');
  await captureScreen(page, 'list-error');
  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Invoices');
  await captureScreen(page, 'list-empty');
});

test('details, original and sharing', async ({ page, account }) => {
  await account.uploadInvoice(readSample('invoice-screenshot.png'));
  await openInvoiceList(page, account.email);
  await openFirstInvoice(page);
  await captureScreen(page, 'details');
  await getButton(page, /^Total, /).click();
  await getButton(page, 'Delete invoice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'details-highlight');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'details-share');
  await getButton(page, 'Close').click();
  await getButton(page, 'Open the original').click();
  await captureScreen(page, 'original');
});

test('edit form', async ({ page, context, account }) => {
  const { id, version } = await account.uploadInvoice(
    readSample('invoice-screenshot.png'),
  );
  await openInvoiceList(page, account.email);
  await openFirstInvoice(page);
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'edit');
  await page
    .getByRole('textbox', { name: 'Total', exact: true })
    .fill('160,72');
  await getButton(page, /as the total$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-mismatch');
  await account.sendRequest('PATCH', `/invoices/${id}`, {
    data: { version, invoiceNumber: 'VH-88318' },
  });
  await getButton(page, 'Save').click();
  await page.getByText('Someone changed this invoice').waitFor();
  await captureScreen(page, 'edit-conflict');
  await context.setOffline(true);
  await page.getByLabel('Line 1, Amount').fill('7,8,0');
  await page.getByLabel('Line 1, Amount').blur();
  await captureScreen(page, 'edit-offline');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'edit-discard');
});

test('failed and deleted invoices', async ({ page, account }) => {
  await account.uploadInvoice(await createLetterPdf());
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).click();
  await captureScreen(page, 'details-failed');
  await getButton(page, 'Delete invoice').click();
  await confirmDialog(page, 'Delete');
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'list-undo');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Recently deleted').click();
  await getButton(page, /^Restore/).waitFor();
  await captureScreen(page, 'recently-deleted');
});

test('a 60-character vendor with a 12-digit total', async ({
  page,
  account,
}) => {
  const { id, version } = await account.uploadInvoice(await createInvoicePdf());
  await account.sendRequest('PATCH', `/invoices/${id}`, {
    data: {
      version,
      vendorName:
        'Internationale Maschinenbau und Anlagentechnik GmbH & Co. KG',
      subtotal: '823045260288.00',
      tax: '164609052057.60',
      total: '987654312345.60',
      taxLines: [],
      lineItems: [
        {
          kind: 'item',
          description: 'Offshore wind farm, second phase',
          amount: '823045260288.00',
        },
      ],
    },
  });
  await openInvoiceList(page, account.email);
  await getInvoiceRows(page).waitFor();
  await captureScreen(page, 'list-long-values');
  await openFirstInvoice(page);
  await captureScreen(page, 'details-long-values');
});
