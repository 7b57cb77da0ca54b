import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createInvoice,
  createLineItem,
  createSignedInEnvironment,
  HttpError,
  pressButton,
  renderApp,
} from '../../../../test';
import type { Invoice } from '../../../services/api';

/** Opens the form through the list and the details, so that leaving it has somewhere to go. */
async function openForm(overrides: Partial<Invoice> = {}) {
  const invoice = createInvoice(overrides);
  const environment = await createSignedInEnvironment({ invoices: [invoice] });
  const { server } = environment;
  server.on('PATCH /invoices/:id', ({ body }) =>
    body.version === server.getInvoices()[0].version
      ? server.changeInvoice(invoice.id, { status: 'parsed' })
      : Promise.reject(new HttpError(409, 'version_conflict')),
  );
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await pressButton(/^(Nordlicht Studio|invoice\.pdf), .*(Parsed|Failed)$/);
  await pressButton(/^(Edit|Enter details myself)$/);
  await screen.findByRole('button', { name: 'Save' });

  async function saveAndGetPatch() {
    await pressButton('Save');
    await screen.findByText('Changes saved');
    return server.getRequests('PATCH /invoices/:id').at(-1)!.body;
  }
  return { ...environment, invoice, saveAndGetPatch };
}

function typeText(label: string, text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

test.each(['1.234,50', '1,234.50'])(
  'saves only the changed total, typed as %s',
  async text => {
    const { saveAndGetPatch } = await openForm();

    await typeText('Total', text);

    expect(await saveAndGetPatch()).toEqual({ version: 1, total: '1234.50' });
  },
);

test('saving without a change confirms the invoice', async () => {
  const { saveAndGetPatch } = await openForm();

  expect(await saveAndGetPatch()).toEqual({ version: 1, confirm: true });
});

test.each([
  ['', 'Enter an amount.'],
  ['12.3456', 'Use a number with up to 2 decimals.'],
  ['1000000000000', 'This number is too large.'],
])('the total "%s" is refused beside its field', async (text, expected) => {
  const { server } = await openForm();

  await typeText('Total', text);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.getRequests('PATCH /invoices/:id')).toEqual([]);
});

test('the sums follow the typing', async () => {
  await openForm();

  await typeText('Line 1, Amount', '100.50');

  expect(
    screen.getByText(
      'The lines add up to €100.50, but the subtotal is €100.00.',
    ),
  ).toBeOnTheScreen();
});

test('a computed total is taken with one tap', async () => {
  await openForm();
  await typeText('Tax', '19');

  await pressButton('Use €119.00 as the total');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('119.00');
});

test('a new line takes its amount from quantity and price', async () => {
  const { saveAndGetPatch } = await openForm();

  await pressButton('Add line');
  await typeText('Line 2, Description', 'Fuel');
  await typeText('Line 2, Quantity', '40');
  await typeText('Line 2, Unit price', '1.789');

  expect((await saveAndGetPatch()).lineItems[1]).toEqual({
    kind: 'item',
    description: 'Fuel',
    quantity: '40',
    unitPrice: '1.789',
    amount: '71.56',
  });
});

test('a removed line is not saved', async () => {
  const { saveAndGetPatch } = await openForm();

  await pressButton('Remove Line 1');

  expect((await saveAndGetPatch()).lineItems).toEqual([]);
});

test('editing a long invoice keeps the lines that are not shown', async () => {
  const { saveAndGetPatch } = await openForm({
    lineItems: Array.from({ length: 20 }, () => createLineItem()),
  });

  await typeText('Line 1, Amount', '90');

  expect((await saveAndGetPatch()).lineItems).toHaveLength(20);
});

test('the tax is the sum of its rates', async () => {
  const { saveAndGetPatch } = await openForm({
    taxLines: [{ rate: '20', netAmount: '100.00', taxAmount: '20.00' }],
  });

  await pressButton('Add tax rate');
  await typeText('Tax rate 2, Tax amount', '-15');

  expect((await saveAndGetPatch()).tax).toBe('5.00');
});

test('manual entry starts with the default currency', async () => {
  const { saveAndGetPatch } = await openForm({
    status: 'failed',
    currency: null,
    total: null,
  });

  await typeText('Total', '9');

  expect(await saveAndGetPatch()).toEqual({
    version: 1,
    currency: 'EUR',
    total: '9.00',
  });
});

describe('after a teammate’s edit', () => {
  async function provokeConflict() {
    const form = await openForm();
    form.server.changeInvoice(form.invoice.id, { invoiceNumber: 'NS-9' });
    await typeText('Vendor', 'Nordlicht GmbH');
    await pressButton('Save');
    await screen.findByText('Someone changed this invoice meanwhile');
    return form;
  }

  test('the form keeps its input and shows what changed', async () => {
    await provokeConflict();

    expect(
      screen.getByText(/Invoice number: NS-2041 → NS-9/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Vendor')).toHaveDisplayValue(
      'Nordlicht GmbH',
    );
  });

  test('saving again does not undo their edit', async () => {
    const { saveAndGetPatch } = await provokeConflict();

    expect(await saveAndGetPatch()).toEqual({
      version: 2,
      vendorName: 'Nordlicht GmbH',
    });
  });
});

test('offline, the form says so and keeps its input', async () => {
  const { services } = await openForm();
  await typeText('Vendor', 'Nordlicht GmbH');

  act(() => services.networkStatus.setIsOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Nordlicht GmbH');
});

test('a refused save shows an error and keeps the input', async () => {
  const { server } = await openForm();
  server.failWith('PATCH /invoices/:id', new HttpError(500, 'internal'));

  await typeText('Vendor', 'Nordlicht GmbH');
  await pressButton('Save');

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Nordlicht GmbH');
});

test('closing with edits asks before discarding them', async () => {
  await openForm();
  await typeText('Vendor', 'Nordlicht GmbH');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Nordlicht GmbH');
});

test('a saved form closes without asking', async () => {
  const { saveAndGetPatch } = await openForm();
  await typeText('Vendor', 'Nordlicht GmbH');

  await saveAndGetPatch();

  await waitFor(() => expect(screen.queryByText('Edit invoice')).toBeNull());
});
