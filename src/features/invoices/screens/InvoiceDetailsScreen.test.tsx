import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ConnectionError,
  createEvidence,
  createInvoice,
  createLineItem,
  createSignedInEnvironment,
  createTag,
  pressButton,
  renderScreen,
} from '../../../../test';
import type { Invoice } from '../../../services/api';
import { InvoiceDetailsScreen } from './InvoiceDetailsScreen';

const officeTag = createTag({ name: 'Office' });
const AMBIGUOUS_DATE: Partial<Invoice> = {
  status: 'needs_review',
  reviewReasons: ['low_confidence'],
  invoiceDate: '2026-04-03',
  fieldEvidence: [
    createEvidence({
      confidence: 0.5,
      printedText: '03/04/2026',
      alternativeValues: ['2026-03-04'],
    }),
  ],
};

async function renderDetails(overrides: Partial<Invoice> = {}) {
  const invoice = createInvoice(overrides);
  const environment = await createSignedInEnvironment({
    invoices: [invoice],
    tags: [officeTag],
  });
  const { server } = environment;
  server.on('PATCH /invoices/:id', ({ path, body }) =>
    server.changeInvoice(path.id, { ...body, status: 'parsed' }),
  );
  const navigationActions = await renderScreen(
    environment,
    InvoiceDetailsScreen,
    { invoiceId: invoice.id },
  );
  await screen.findByRole('button', { name: 'Share' });
  return { ...environment, invoice, navigationActions };
}

test('shows the vendor, the line items and the total', async () => {
  await renderDetails();

  expect(screen.getByText('Nordlicht Studio')).toBeOnTheScreen();
  expect(screen.getByText('1 × €100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, €120.00')).toHaveTextContent(/Adds up/);
});

test('shows the tax of each rate', async () => {
  await renderDetails({
    taxLines: [{ rate: '5.500000', netAmount: '100.00', taxAmount: '5.50' }],
  });

  expect(screen.getByText('5.5% on €100.00')).toBeOnTheScreen();
});

test('tax in the line amounts is shown as included', async () => {
  await renderDetails({ subtotal: null, total: '100.00' });

  expect(screen.getByText('Includes tax of')).toBeOnTheScreen();
});

test('an invoice that no longer exists says so', async () => {
  await renderScreen(await createSignedInEnvironment(), InvoiceDetailsScreen, {
    invoiceId: 'unknown',
  });

  expect(await screen.findByText('This invoice is gone')).toBeOnTheScreen();
});

test('an invoice that is being read cannot be edited', async () => {
  await renderDetails({ status: 'extracting' });

  expect(screen.getByText('Reading your invoice…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('tapping a field highlights it on the page', async () => {
  await renderDetails({ fieldEvidence: [createEvidence({ field: 'total' })] });
  fireEvent(
    screen.getByRole('button', { name: 'Open the original' }),
    'layout',
    { nativeEvent: { layout: { width: 360, height: 180 } } },
  );

  await pressButton('Total, €120.00');

  expect(await screen.findByLabelText('Total on the page')).toBeOnTheScreen();
});

test('a suggested tag is added with one tap', async () => {
  const { server, invoice } = await renderDetails({
    suggestedTagIds: [officeTag.id],
  });
  server.on('POST /invoices/bulk-tag', ({ body }) =>
    server.changeInvoice(invoice.id, { tagIds: body.addTagIds }),
  );

  await pressButton('Add suggested tag Office');

  expect(
    await screen.findByRole('button', { name: 'Change tags: Office' }),
  ).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { server } = await renderDetails();

  await pressButton('Delete invoice');
  await pressButton('Cancel');

  expect(server.getRequests('POST /invoices/bulk-delete')).toEqual([]);
});

describe('review', () => {
  test('an ambiguous date offers both readings', async () => {
    await renderDetails(AMBIGUOUS_DATE);

    expect(screen.getByText('Which date is 03/04/2026?')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Apr 3, 2026' })).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Mar 4, 2026' }),
    ).not.toBeChecked();
  });

  test('"Looks right" saves the chosen alternative', async () => {
    const { server } = await renderDetails(AMBIGUOUS_DATE);

    fireEvent.press(screen.getByRole('radio', { name: 'Mar 4, 2026' }));
    await pressButton('Looks right');

    await screen.findByText('Invoice confirmed');
    expect(server.getRequests('PATCH /invoices/:id')[0].body).toEqual({
      version: 1,
      confirm: true,
      invoiceDate: '2026-03-04',
    });
  });

  test('a failed confirmation keeps the choice', async () => {
    const { server } = await renderDetails(AMBIGUOUS_DATE);
    server.failWith('PATCH /invoices/:id', new ConnectionError());

    fireEvent.press(screen.getByRole('radio', { name: 'Mar 4, 2026' }));
    await pressButton('Looks right');

    await screen.findByText(/Can’t reach Tallyfold/);
    expect(screen.getByRole('radio', { name: 'Mar 4, 2026' })).toBeChecked();
  });

  test('an invoice without a total cannot be confirmed', async () => {
    await renderDetails({ status: 'needs_review', total: null });

    expect(
      screen.getByRole('button', { name: 'Add what’s missing' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Looks right' })).toBeNull();
  });

  test('a mismatch stays visible on a parsed invoice', async () => {
    await renderDetails({ lineItems: [createLineItem({ amount: '100.50' })] });

    expect(
      screen.getByText(
        'The lines add up to €100.50, but the subtotal is €100.00.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('a failed invoice', () => {
  const FAILURE: Partial<Invoice> = {
    status: 'failed',
    failureCode: 'not_an_invoice',
  };

  test('names the cause', async () => {
    await renderDetails(FAILURE);

    expect(
      screen.getByText("This doesn't look like an invoice."),
    ).toBeOnTheScreen();
  });

  test('is read again on Retry', async () => {
    await renderDetails(FAILURE);

    await pressButton('Retry');

    expect(await screen.findByText('Reading your invoice…')).toBeOnTheScreen();
  });

  test('can be entered by hand', async () => {
    const { navigationActions } = await renderDetails(FAILURE);

    await pressButton('Enter details myself');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'InvoiceEdit' } },
    ]);
  });
});

describe('sharing', () => {
  test('the original keeps its name and type', async () => {
    const { services } = await renderDetails();

    await pressButton('Share');
    await pressButton(/^Original file/);

    await waitFor(() =>
      expect(services.share.shareFile).toHaveBeenCalledWith({
        uri: expect.stringMatching(/\/invoice\.pdf$/),
        mimeType: 'application/pdf',
      }),
    );
  });

  test('the text summary has the fields and the lines', async () => {
    const { services } = await renderDetails();

    await pressButton('Share');
    await pressButton(/^Text summary/);

    await waitFor(() =>
      expect(services.share.shareText).toHaveBeenCalledWith(
        'Nordlicht Studio\nInvoice number: NS-2041\nInvoice date: Mar 14, 2026\n\nBrand workshop (1 × €100.00): €100.00\n\nSubtotal: €100.00\nTax: €20.00\nTotal: €120.00',
      ),
    );
  });
});
