import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answerDialog,
  createInvoice,
  createSignedInEnvironment,
  finishExtraction,
  HttpError,
  PDF_SAMPLE,
  pressButton,
  storeSample,
  type TestEnvironment,
  uploadInApp,
} from '../../../../test';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
});

async function startStalledUpload() {
  environment.server.on('POST /invoices', () => new Promise(() => undefined));
  await uploadInApp(environment);
  await waitFor(() =>
    expect(environment.server.getRequests('POST /invoices')).toHaveLength(1),
  );
  return environment.server.getRequests('POST /invoices')[0];
}

async function uploadDuplicate() {
  const { server } = environment;
  const { id } = server.addInvoice(
    createInvoice({ vendorName: 'Existing Vendor' }),
  );
  server.on('POST /invoices', request =>
    request.body.allowDuplicate === 'true'
      ? server.acceptUpload(request)
      : Promise.reject(
          new HttpError(409, 'duplicate_file', { duplicateOfId: id }),
        ),
  );
  await uploadInApp(environment);
}

async function failExtraction() {
  await uploadInApp(environment);
  await finishExtraction(environment, {
    status: 'failed',
    failureCode: 'not_an_invoice',
  });
}

test('the upload shows its percentage', async () => {
  const request = await startStalledUpload();
  act(() => request.reportProgress(0.42));
  expect(
    screen.getByLabelText('Uploading, 42%, in progress'),
  ).toBeOnTheScreen();
});

test('cancelling returns to an empty dashboard', async () => {
  await startStalledUpload();
  await pressButton('Cancel upload');
  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('an extraction cannot be cancelled', async () => {
  await uploadInApp(environment);
  await screen.findByLabelText('Extracting, in progress');
  expect(screen.queryByText('Cancel upload')).toBeNull();
});

test('offline, the file waits for a connection', async () => {
  environment.services.networkStatus.setIsOnline(false);
  await uploadInApp(environment);
  expect(
    await screen.findByRole('heading', { name: 'Waiting for a connection' }),
  ).toBeOnTheScreen();
});

test('a parsed invoice leads to its summary', async () => {
  await uploadInApp(environment);
  await finishExtraction(environment, {
    status: 'parsed',
    invoiceNumber: 'LDS-1',
  });
  expect(
    await screen.findByLabelText('Invoice number: LDS-1'),
  ).toBeOnTheScreen();
});

test('the summary highlights a low-confidence field', async () => {
  await uploadInApp(environment);
  await finishExtraction(environment, {
    status: 'needs_review',
    fieldEvidence: [
      {
        field: 'invoiceDate',
        confidence: 0.5,
        printedText: null,
        location: null,
        alternativeValues: [],
      },
    ],
  });
  expect(
    await screen.findByLabelText(/^Invoice date: .*, please check$/),
  ).toBeOnTheScreen();
});

test('a failed extraction shows its reason', async () => {
  await failExtraction();
  expect(
    await screen.findByText("This doesn't look like an invoice."),
  ).toBeOnTheScreen();
});

test('a failed extraction can be retried', async () => {
  await failExtraction();
  await pressButton('Retry');
  expect(await screen.findByText('Reading your invoice')).toBeOnTheScreen();
});

test('a failed invoice is deleted after a confirmation', async () => {
  await failExtraction();
  await pressButton('Delete');
  await answerDialog(`Delete ${PDF_SAMPLE}?`, 'Delete');
  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('an exhausted quota opens the upgrade sheet', async () => {
  environment.server.data.usage.parsesUsed = 10;
  await uploadInApp(environment);
  expect(
    await screen.findByText('You’ve used all 10 parses'),
  ).toBeOnTheScreen();
});

test('a duplicate can be uploaded anyway', async () => {
  await uploadDuplicate();
  await pressButton('Upload anyway');
  expect(await screen.findByText('Reading your invoice')).toBeOnTheScreen();
});

test('a duplicate opens the existing invoice', async () => {
  await uploadDuplicate();
  await pressButton('Open existing invoice');
  expect(await screen.findByText('Brand workshop')).toBeOnTheScreen();
});

test('a duplicate does not count as queued in the export summary', async () => {
  await uploadDuplicate();
  await screen.findByText('Already uploaded');
  await pressButton('Close');
  fireEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await pressButton('Export for your accountant');
  expect(
    await screen.findByText('Nothing needs review, and nothing is queued.'),
  ).toBeOnTheScreen();
});

test('a batch shows a result for each file', async () => {
  environment.server.data.usage.parsesUsed = 8;
  await uploadInApp(
    environment,
    ['a.pdf', 'b.pdf', 'c.pdf'].map(name =>
      storeSample(environment, PDF_SAMPLE, name),
    ),
  );
  await finishExtraction(environment, { status: 'parsed' }, 'a.pdf');
  await finishExtraction(
    environment,
    { status: 'failed', failureCode: 'damaged' },
    'b.pdf',
  );
  for (const name of [
    /a\.pdf.*Parsed/,
    /b\.pdf.*damaged.*Failed/,
    /c\.pdf.*Paused/,
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});
