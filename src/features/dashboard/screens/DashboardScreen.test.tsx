import { fireEvent, screen } from '@testing-library/react-native';
import {
  ConnectionError,
  createEnvironment,
  createInvoice,
  createSignedInEnvironment,
  createUsage,
  pressButton,
  renderApp,
  renderScreen,
} from '../../../../test';
import { DashboardScreen } from './DashboardScreen';

const YEAR = new Date().getFullYear();
const INVOICES = [
  createInvoice({
    vendorName: 'Railnet',
    invoiceDate: `${YEAR}-03-14`,
    total: '120.00',
    tax: '20.00',
  }),
  createInvoice({
    vendorName: 'Werkhof',
    invoiceDate: `${YEAR}-04-02`,
    total: '30.00',
    tax: '5.00',
  }),
  createInvoice({
    vendorName: 'Cloudbase',
    invoiceDate: `${YEAR}-03-20`,
    total: '80.00',
    currency: 'USD',
  }),
];

async function renderDashboard(data = { invoices: INVOICES } as object) {
  return renderScreen(await createSignedInEnvironment(data), DashboardScreen);
}

async function signInWith(prepareServer) {
  const environment = await createEnvironment({ invoices: INVOICES });
  const result = prepareServer(environment.server);
  await renderApp(environment);
  await pressButton('Continue with Apple');
  return result;
}

test('a new account is invited to upload', async () => {
  const navigationActions = await renderDashboard({});
  await pressButton('Upload');
  expect(navigationActions).toMatchObject([{ payload: { name: 'Upload' } }]);
});

test('the first sync shows a skeleton, not the empty state', async () => {
  await signInWith(server =>
    server.on('GET /invoices', () => new Promise(() => undefined)),
  );
  await screen.findByText('0 of 10 parses used');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed first sync can be repeated', async () => {
  const restoreServer = await signInWith(server =>
    server.failWith('GET /invoices', new ConnectionError()),
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  restoreServer();
  fireEvent.press(retryButton);
  expect(await screen.findByText('Top vendors')).toBeOnTheScreen();
});

test('each currency has its own total', async () => {
  await renderDashboard();
  expect(
    await screen.findByRole('radio', { name: 'EUR · 2 invoices, €150.00' }),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', { name: 'USD · 1 invoice, $80.00' }),
  ).toBeOnTheScreen();
});

test('the selected currency drives the vendors', async () => {
  await renderDashboard();
  fireEvent.press(await screen.findByRole('radio', { name: /^USD/ }));
  expect(screen.getByText('Cloudbase')).toBeOnTheScreen();
  expect(screen.queryByText('Railnet')).toBeNull();
});

test('the tax paid is summed for the period', async () => {
  await renderDashboard();
  expect(await screen.findByText('Tax paid €25.00')).toBeOnTheScreen();
});

test('a bar opens the list for its month', async () => {
  const navigationActions = await renderDashboard();
  await pressButton(`March ${YEAR}, €120.00`);
  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'Invoices',
        params: { range: { from: `${YEAR}-03-01`, to: `${YEAR}-03-31` } },
      },
    },
  ]);
});

test('the month view has a bar for every day', async () => {
  await renderDashboard({
    invoices: [createInvoice({ invoiceDate: '2024-02-10' })],
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Month' }));
  await screen.findByRole('button', { name: 'February 10, 2024, €120.00' });
  expect(
    screen.getAllByRole('button', { name: /^February \d+, 2024, / }),
  ).toHaveLength(29);
});

describe('a narrow bar', () => {
  async function openMonthView() {
    const navigationActions = await renderDashboard({
      invoices: [
        createInvoice({ invoiceDate: '2024-02-10', total: '120.00' }),
        createInvoice({ invoiceDate: '2024-02-11', total: '-5.00' }),
        createInvoice({ invoiceDate: '2024-02-20', total: '30.00' }),
      ],
    });
    fireEvent.press(await screen.findByRole('radio', { name: 'Month' }));
    return navigationActions;
  }

  test('can be opened with the full-size buttons under the chart', async () => {
    const navigationActions = await openMonthView();
    await pressButton('Next day with invoices');
    await pressButton('Next day with invoices');
    await pressButton('See invoices: February 20, 2024, €30.00');
    expect(navigationActions).toMatchObject([
      {
        payload: {
          params: { range: { from: '2024-02-20', to: '2024-02-20' } },
        },
      },
    ]);
  });

  test('takes the touches on the empty days beside it, but not on its neighbor', async () => {
    await openMonthView();
    expect(
      await screen.findByRole('button', { name: 'February 10, 2024, €120.00' }),
    ).toHaveProp('hitSlop', { left: 18, right: 0 });
  });
});

test('without an invoice this year, the latest year with one opens', async () => {
  await renderDashboard({
    invoices: [createInvoice({ invoiceDate: '2024-02-10' })],
  });
  expect(await screen.findByText('Spent in 2024')).toBeOnTheScreen();
});

test('an empty period leads back to the latest spending', async () => {
  await renderDashboard({
    invoices: [createInvoice({ invoiceDate: '2024-02-10' })],
  });
  await pressButton('Next year');
  await pressButton('Show latest spending');
  expect(await screen.findByText('Spent in 2024')).toBeOnTheScreen();
});

test('a queued parse counts as used', async () => {
  await renderDashboard({
    usage: createUsage({ parsesUsed: 7, parsesQueued: 2 }),
  });
  expect(await screen.findByText('9 of 10 parses used')).toBeOnTheScreen();
});

test('paging stops at the earliest invoice', async () => {
  await renderDashboard({
    invoices: [createInvoice({ invoiceDate: `${YEAR - 1}-06-01` })],
  });
  await screen.findByText(`Spent in ${YEAR - 1}`);
  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});

test('a period with only a credit note shows its negative total', async () => {
  await renderDashboard({
    invoices: [
      createInvoice({ invoiceDate: `${YEAR}-01-01`, total: '-24.50' }),
    ],
  });
  expect(
    await screen.findByRole('radio', { name: 'EUR · 1 invoice, −€24.50' }),
  ).toBeOnTheScreen();
});

test('a paid plan is not offered an upgrade', async () => {
  await renderDashboard({
    usage: createUsage({ plan: 'paid', parsesUsed: 7, parseLimit: 500 }),
  });
  await screen.findByText('7 of 500 parses used');
  expect(screen.queryByText('Upgrade')).toBeNull();
});

test('offline, the saved sums are shown under a banner', async () => {
  const environment = await createSignedInEnvironment({ invoices: INVOICES });
  environment.services.networkStatus.setIsOnline(false);
  await renderScreen(environment, DashboardScreen);
  await screen.findByText('Railnet');
  expect(
    screen.getByText('Offline – showing saved invoices.'),
  ).toBeOnTheScreen();
});
