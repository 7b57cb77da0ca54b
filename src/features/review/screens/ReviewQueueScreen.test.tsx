import { fireEvent, screen } from '@testing-library/react-native';
import {
  createInvoice,
  createSignedInEnvironment,
  pressButton,
  renderApp,
} from '../../../../test';
import type { Invoice } from '../../../services/api';

const DOUBT: Partial<Invoice> = {
  status: 'needs_review',
  reviewReasons: ['low_confidence'],
};
const railnet = createInvoice({
  ...DOUBT,
  vendorName: 'Railnet',
  invoiceDate: '2026-03-02',
});
const cloudbase = createInvoice({
  ...DOUBT,
  vendorName: 'Cloudbase',
  invoiceDate: '2026-03-01',
});
const original = createInvoice({ fileName: 'original.pdf' });
const copy = createInvoice({
  status: 'needs_review',
  reviewReasons: ['possible_duplicate'],
  fileName: 'photo.jpg',
  duplicateOfId: original.id,
});

async function openReviewTab(invoices: Invoice[]) {
  const environment = await createSignedInEnvironment({ invoices });
  const { server } = environment;
  const resolveInvoice = ({ path }) =>
    server.changeInvoice(path.id, {
      status: 'parsed',
      reviewReasons: [],
      duplicateOfId: null,
    });
  server.on('PATCH /invoices/:id', resolveInvoice);
  server.on('POST /invoices/:id/keep-duplicate', resolveInvoice);
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: /^Review/ }));
  return environment;
}

async function deleteFromComparison(label: string) {
  await pressButton(label);
  fireEvent.press(
    (await screen.findAllByRole('button', { name: 'Delete' })).at(-1)!,
  );
  await screen.findByText('Invoice deleted');
}

test('an empty queue says so', async () => {
  await openReviewTab([original]);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('the tab’s badge counts the invoices that need review', async () => {
  await openReviewTab([railnet, cloudbase, original]);

  expect(
    await screen.findByRole('tab', { name: 'Review, 2 waiting' }),
  ).toBeOnTheScreen();
});

test('"Looks right" moves on to the next invoice', async () => {
  await openReviewTab([railnet, cloudbase]);
  await pressButton('Start reviewing');

  await pressButton('Looks right');

  expect(await screen.findByLabelText('Vendor, Cloudbase')).toBeOnTheScreen();
});

test('Skip moves on without confirming', async () => {
  const { server } = await openReviewTab([railnet, cloudbase]);
  await pressButton('Start reviewing');

  await pressButton('Skip');

  await screen.findByLabelText('Vendor, Cloudbase');
  expect(server.getRequests('PATCH /invoices/:id')).toEqual([]);
});

test('confirming the last invoice returns to the empty queue', async () => {
  await openReviewTab([railnet]);
  await pressButton('Start reviewing');

  await pressButton('Looks right');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

describe('a possible duplicate', () => {
  test('is shown beside its original', async () => {
    await openReviewTab([original, copy]);

    await pressButton('Start reviewing');

    expect(await screen.findByText('original.pdf')).toBeOnTheScreen();
    expect(screen.getByText('photo.jpg')).toBeOnTheScreen();
  });

  test('"Keep both" deletes nothing', async () => {
    const { server } = await openReviewTab([original, copy]);
    await pressButton('Start reviewing');

    await pressButton('Keep both');

    await screen.findByText('All caught up');
    expect(server.getRequests('POST /invoices/bulk-delete')).toEqual([]);
  });

  test.each([
    ['Delete the earlier invoice', original.id],
    ['Delete the new invoice', copy.id],
  ])('"%s" deletes only that one', async (label, expectedId) => {
    const { server } = await openReviewTab([original, copy]);
    await pressButton('Start reviewing');

    await deleteFromComparison(label);

    expect(
      server.getRequests('POST /invoices/bulk-delete')[0].body.invoiceIds,
    ).toEqual([expectedId]);
  });
});

describe('a correction that creates a duplicate', () => {
  const laterUpload = createInvoice({
    fileName: 'later.pdf',
    createdAt: '2030-01-01T00:00:00Z',
  });

  async function startReview() {
    const { server } = await openReviewTab([railnet, laterUpload]);
    server.on('PATCH /invoices/:id', ({ path }) =>
      server.changeInvoice(path.id, {
        editedByUser: true,
        reviewReasons: ['total_mismatch', 'possible_duplicate'],
        duplicateOfId: laterUpload.id,
      }),
    );
    await pressButton('Start reviewing');
    return server;
  }

  test('opens the comparison after Save', async () => {
    await startReview();
    await pressButton('Edit');

    await pressButton('Save');

    expect(await screen.findByText('later.pdf')).toBeOnTheScreen();
  });

  test('opens the comparison after "Looks right"', async () => {
    await startReview();

    await pressButton('Looks right');

    expect(await screen.findByText('later.pdf')).toBeOnTheScreen();
  });

  test('is the earlier invoice if it was uploaded first', async () => {
    const server = await startReview();
    await pressButton('Looks right');

    await deleteFromComparison('Delete the earlier invoice');

    expect(
      server.getRequests('POST /invoices/bulk-delete')[0].body.invoiceIds,
    ).toEqual([railnet.id]);
  });

  test('needs no second review once the other invoice is deleted', async () => {
    await startReview();
    await pressButton('Looks right');

    await deleteFromComparison('Delete the new invoice');

    expect(
      await screen.findByRole('button', { name: 'Start reviewing' }),
    ).toBeOnTheScreen();
  });
});
