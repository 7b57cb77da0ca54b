import type { Page } from '@playwright/test';
import { addDays, format, startOfQuarter, subQuarters } from 'date-fns';
import { strFromU8, unzipSync } from 'fflate';
import {
  type Account,
  choosePeriod,
  confirmDialog,
  createInvoicePdf,
  createLetterPdf,
  expect,
  getButton,
  getInvoiceRows,
  openTab,
  pickFiles,
  readSample,
  receiveSharedFile,
  signIn,
  test,
  type TestFile,
} from './support';

const PRINTED_VENDOR = 'Harbor Print Ltd';
const CORRECTED_VENDOR = 'Harbor Print Shop';

function getLastQuarterDate(dayOffset: number) {
  return format(
    addDays(startOfQuarter(subQuarters(new Date(), 1)), dayOffset),
    'yyyy-MM-dd',
  );
}

async function createMixedFiles(): Promise<TestFile[]> {
  const railTicket = {
    vendorName: 'Railnet Ltd',
    invoiceNumber: 'RN-1001',
    invoiceDate: getLastQuarterDate(3),
  };
  const copyOfRailTicket = await createInvoicePdf({
    ...railTicket,
    lineItems: [{ description: 'Ticket (copy)', amount: '100.00' }],
  });
  return [
    await createInvoicePdf(railTicket),
    await createInvoicePdf({
      vendorName: PRINTED_VENDOR,
      invoiceDate: getLastQuarterDate(10),
      subtotal: '99.50',
    }),
    await createInvoicePdf({
      vendorName: 'Cloudbase Inc',
      invoiceDate: getLastQuarterDate(0),
      currency: 'USD',
    }),
    await createInvoicePdf({
      vendorName: 'Werkhof GmbH',
      invoiceDate: getLastQuarterDate(40),
      taxRate: 19,
    }),
    await createInvoicePdf({
      vendorName: 'Papeterie Lune SARL',
      invoiceDate: getLastQuarterDate(80),
    }),
    await createInvoicePdf({
      vendorName: 'Skyway Ltd',
      invoiceDate: getLastQuarterDate(-1),
    }),
    readSample('invoice-two-pages.pdf'),
    readSample('invoice-ambiguous-date.pdf'),
    readSample('invoice-screenshot.png'),
    readSample('receipt-photo.jpg'),
    await createLetterPdf(),
    { ...copyOfRailTicket, name: 'ticket-copy.pdf' },
  ];
}

async function uploadFiles(page: Page, files: TestFile[]) {
  await getButton(page, 'Add invoices').click();
  await pickFiles(getButton(page, /^Files/), files);
  await getButton(page, new RegExp(`^Upload ${files.length} invoice`)).click();
}

async function countInvoicesToReview(account: Account) {
  return (await account.listInvoices()).filter(
    invoice => invoice.status === 'needs_review',
  ).length;
}

/** Deletes a duplicate, corrects the misnamed vendor, and confirms any other invoice. */
async function resolveOpenInvoice(page: Page) {
  if (await getButton(page, 'Keep both').isVisible()) {
    await getButton(page, 'Delete the new invoice').click();
    await confirmDialog(page, 'Delete');
  } else if (await page.getByLabel(`Vendor, ${PRINTED_VENDOR}`).isVisible()) {
    await getButton(page, 'Edit').click();
    await page.getByRole('textbox', { name: 'Vendor' }).fill(CORRECTED_VENDOR);
    await getButton(page, 'Save').click();
    await getButton(page, /^(Next invoice|Done)$/).click();
  } else {
    await getButton(page, 'Looks right').click();
  }
}

async function clearReviewQueue(page: Page, account: Account) {
  await getButton(page, 'Start reviewing').click();
  for (
    let count = await countInvoicesToReview(account);
    count > 0;
    count -= 1
  ) {
    const action = await getButton(
      page,
      /^(Looks right|Keep both)$/,
    ).elementHandle();
    await resolveOpenInvoice(page);
    await action?.waitForElementState('hidden');
  }
}

/** Returns the list's tiles as `[currency, invoice count, tax, total]`, sorted by currency. */
async function readListTotals(page: Page) {
  const text = await page.getByRole('group', { name: 'Totals' }).innerText();
  const tiles = text
    .replace(/[,€$]/g, '')
    .matchAll(/([A-Z]{3}) · (\d+) invoices?\s+([\d.]+)\s+Tax ([\d.]+)/g);
  return [...tiles]
    .map(([, currency, count, total, tax]) => [currency, count, tax, total])
    .sort();
}

test('a quarter goes from a pile of files to the accountant', async ({
  page,
  account,
}) => {
  test.slow();
  await account.buyPaidPlan();
  await signIn(page, account.email);

  await test.step('upload 12 mixed files', async () => {
    await uploadFiles(page, await createMixedFiles());
    await expect(page.getByText('11 invoices added')).toBeVisible({
      timeout: 120_000,
    });
    await expect(
      getButton(page, /^letter\.pdf.*doesn't look like an invoice/),
    ).toBeVisible();
  });

  await test.step('clear the review queue', async () => {
    await getButton(page, /^Review \d+ invoices$/).click();
    await expect(getButton(page, /^Railnet Ltd.*Duplicate\?$/)).toBeVisible();
    await clearReviewQueue(page, account);
    await expect(page.getByText('All caught up')).toBeVisible();
  });

  await test.step('the correction applies to the vendor’s next invoice', async () => {
    await uploadFiles(page, [
      await createInvoicePdf({ vendorName: PRINTED_VENDOR }),
    ]);
    await getButton(page, 'Upload another').waitFor();
    await getButton(page, 'Done').click();
    await openTab(page, 'Invoices');
    await expect(
      getInvoiceRows(page).filter({ hasText: CORRECTED_VENDOR }),
    ).toHaveCount(2);
  });

  await test.step('the ZIP of last quarter has the list’s sums', async () => {
    await choosePeriod(page, 'Last quarter');
    await expect(
      getInvoiceRows(page).filter({ hasText: 'Skyway' }),
    ).toHaveCount(0);
    const listTotals = await readListTotals(page);
    const rowCount = await getInvoiceRows(page).count();

    await getButton(page, 'Export for your accountant').click();
    const entries = unzipSync(
      (await receiveSharedFile(getButton(page, `Export ${rowCount} invoices`)))
        .buffer,
    );

    const totalRows = strFromU8(entries['totals.csv'])
      .trim()
      .split('\r\n')
      .slice(1)
      .map(row => row.replace(/"/g, '').split(','));
    expect(listTotals.map(([currency]) => currency)).toEqual(['EUR', 'USD']);
    expect(
      totalRows.map(([currency, count, , tax, total]) => [
        currency,
        count,
        tax,
        total,
      ]),
    ).toEqual(listTotals);
    expect(
      Object.keys(entries).filter(name => name.startsWith('originals/')),
    ).toHaveLength(rowCount);
  });
});
