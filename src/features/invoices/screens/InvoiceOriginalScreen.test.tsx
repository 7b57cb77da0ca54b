import { fireEvent, screen } from '@testing-library/react-native';
import {
  createEvidence,
  createInvoice,
  createSignedInEnvironment,
  HttpError,
  pressButton,
  renderScreen,
} from '../../../../test';
import { InvoiceOriginalScreen } from './InvoiceOriginalScreen';

const location = {
  pageIndex: 1,
  bounds: { left: 0.7, top: 0.8, right: 0.9, bottom: 0.82 },
};
const invoice = createInvoice({
  pageCount: 2,
  fieldEvidence: [createEvidence({ field: 'total', location })],
});

test('opens on the page of the highlighted field', async () => {
  const environment = await createSignedInEnvironment({ invoices: [invoice] });

  await renderScreen(environment, InvoiceOriginalScreen, {
    invoiceId: invoice.id,
    highlightedField: 'total',
  });

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

test('a page that cannot be loaded offers a retry', async () => {
  const environment = await createSignedInEnvironment({ invoices: [invoice] });
  environment.server.failWith(
    'GET /invoices/:id/pages/:pageIndex',
    new HttpError(500, 'internal'),
  );

  await renderScreen(environment, InvoiceOriginalScreen, {
    invoiceId: invoice.id,
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('the PDF viewer names the cause when it cannot open the file', async () => {
  await renderScreen(
    await createSignedInEnvironment({ invoices: [invoice] }),
    InvoiceOriginalScreen,
    { invoiceId: invoice.id },
  );

  await pressButton('Show the PDF');
  fireEvent(
    await screen.findByTestId('pdf-viewer'),
    'error',
    'password_protected',
  );

  expect(
    screen.getByText('This PDF is protected by a password.'),
  ).toBeOnTheScreen();
});
