import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import {
  ConnectionError,
  createInvoice,
  createSignedInEnvironment,
  pressButton,
  renderScreen,
} from '../../../../test';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

async function renderDeletedInvoices(handleRequest?: () => Promise<unknown>) {
  const environment = await createSignedInEnvironment({
    invoices: [createInvoice({ deletedAt: new Date().toISOString() })],
  });
  const { server } = environment;
  const purgesAt = addMinutes(new Date(), 330).toISOString();
  const listDeleted = () =>
    server
      .getInvoices()
      .filter(invoice => invoice.deletedAt)
      .map(invoice => ({ invoice, purgesAt }));
  server.on('GET /invoices/deleted', handleRequest ?? listDeleted);
  await renderScreen(environment, RecentlyDeletedScreen);
}

test('shows a skeleton while loading', async () => {
  await renderDeletedInvoices(() => new Promise(() => {}));

  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('explains a missing connection', async () => {
  await renderDeletedInvoices(() => Promise.reject(new ConnectionError()));

  expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
});

test('says how long an invoice can still be restored', async () => {
  await renderDeletedInvoices();

  expect(await screen.findByText('€120.00 · 5 hours left')).toBeOnTheScreen();
});

test('restoring the last invoice leaves the empty state', async () => {
  await renderDeletedInvoices();

  await pressButton('Restore Nordlicht Studio');

  expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen();
});
