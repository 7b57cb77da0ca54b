import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  ConnectionError,
  createEnvironment,
  createInvoice,
  createLineItem,
  createSession,
  createSignedInEnvironment,
  createTag,
  HttpError,
  pressButton,
  renderScreen,
  startRuntime,
  USER_ID,
} from '../../../../test';
import { InvoiceListScreen } from './InvoiceListScreen';

const travelTag = createTag({ name: 'Travel' });
const railnet = createInvoice({
  vendorName: 'Railnet',
  invoiceDate: '2025-03-14',
  tagIds: [travelTag.id],
  lineItems: [createLineItem({ description: 'Night train' })],
});
const cloudbase = createInvoice({
  vendorName: 'Cloudbase',
  invoiceDate: '2025-02-02',
  currency: 'USD',
  status: 'needs_review',
  uploadedBy: 'user-2',
});

async function renderList(data = {}, params?: object) {
  const environment = await createSignedInEnvironment({
    invoices: [railnet, cloudbase],
    tags: [travelTag],
    ...data,
  });
  const navigationActions = await renderScreen(
    environment,
    InvoiceListScreen,
    params,
  );
  return { ...environment, navigationActions };
}

/** Renders the list on a device that has never synced; `handleSync` answers its first request. */
async function renderUnsyncedList(handleSync: () => Promise<unknown>) {
  const environment = await createEnvironment();
  environment.server.on('GET /invoices', handleSync);
  const runtime = await startRuntime(environment);
  await runtime.signIn(createSession());
  runtime.stop();
  await renderScreen(environment, InvoiceListScreen);
}

function waitForVendors(...expected: string[]) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Railnet|Cloudbase)$/)
        .map(text => text.props.children),
    ).toEqual(expected),
  );
}

async function selectRailnet() {
  fireEvent(
    await screen.findByRole('button', { name: /^Railnet/ }),
    'longPress',
  );
  await screen.findByText('1 selected');
}

describe('states', () => {
  test('shows a skeleton until the first sync ends', async () => {
    await renderUnsyncedList(() => new Promise(() => {}));

    expect(
      await screen.findByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('offers a retry when the first sync fails', async () => {
    await renderUnsyncedList(() =>
      Promise.reject(new HttpError(500, 'internal')),
    );

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });

  test('invites an upload when there are no invoices', async () => {
    await renderList({ invoices: [] });

    expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  });

  test('shows the saved invoices and a banner while offline', async () => {
    const { services } = await renderList();
    await waitForVendors('Railnet', 'Cloudbase');

    act(() => services.networkStatus.setIsOnline(false));

    expect(
      screen.getByText('Offline – showing saved invoices.'),
    ).toBeOnTheScreen();
    await waitForVendors('Railnet', 'Cloudbase');
  });

  test('a failed invoice shows its file name and reason', async () => {
    await renderList({
      invoices: [
        createInvoice({
          status: 'failed',
          failureCode: 'password_protected',
          fileName: 'scan.pdf',
          total: null,
        }),
      ],
    });

    expect(
      await screen.findByRole('button', {
        name: 'scan.pdf, This PDF is protected by a password., Failed',
      }),
    ).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('totals and tax are given per currency', async () => {
    await renderList();

    expect(await screen.findByText('Tax €20.00')).toBeOnTheScreen();
    expect(screen.getByText('Tax $20.00')).toBeOnTheScreen();
  });

  test('a tagged invoice names its tags', async () => {
    await renderList();

    expect(await screen.findByText('Mar 14 · Travel')).toBeOnTheScreen();
  });

  test('sorted by date, they are grouped by month', async () => {
    await renderList();

    expect(await screen.findByText('March 2025')).toBeOnTheScreen();
    expect(screen.getByText('February 2025')).toBeOnTheScreen();
  });

  test('sorted by vendor, they have no month sections', async () => {
    await renderList();
    await waitForVendors('Railnet', 'Cloudbase');

    const [picker] = screen.UNSAFE_getAllByProps({ doneText: 'Done' });
    act(() => picker.props.onValueChange('vendorAscending'));
    act(() => picker.props.onClose());

    await waitForVendors('Cloudbase', 'Railnet');
    expect(screen.queryByText('March 2025')).toBeNull();
  });

  test('reaching the end loads the next page', async () => {
    await renderList({
      invoices: Array.from({ length: 60 }, () => createInvoice()),
    });
    const countRows = () =>
      screen
        .UNSAFE_getByType(FlatList)
        .props.data.filter(entry => entry.type === 'invoice').length;
    await waitFor(() => expect(countRows()).toBe(50));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    await waitFor(() => expect(countRows()).toBe(60));
  });

  test('tapping one opens its details', async () => {
    const { navigationActions } = await renderList();

    await pressButton(/^Railnet/);

    expect(navigationActions).toMatchObject([
      {
        payload: { name: 'InvoiceDetails', params: { invoiceId: railnet.id } },
      },
    ]);
  });
});

describe('filters', () => {
  test('search matches a line description', async () => {
    await renderList();

    fireEvent.changeText(
      await screen.findByLabelText('Search invoices'),
      'NIGHT',
    );

    await waitForVendors('Railnet');
  });

  test('a search without results can be cleared', async () => {
    await renderList();
    fireEvent.changeText(
      await screen.findByLabelText('Search invoices'),
      'zebra',
    );

    await pressButton('Clear filters');

    await waitForVendors('Railnet', 'Cloudbase');
  });

  test('a tag chip keeps the tagged invoices', async () => {
    await renderList();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Travel' }));

    await waitForVendors('Railnet');
  });

  test('the status filter keeps that status', async () => {
    await renderList();

    await pressButton('Status: Any status');
    fireEvent.press(screen.getByRole('radio', { name: 'Needs review' }));

    await waitForVendors('Cloudbase');
  });

  test('a team can filter by uploader', async () => {
    await renderList({
      members: [
        {
          id: 'member-1',
          userId: USER_ID,
          email: 'hello@example.com',
          role: 'owner',
          status: 'active',
        },
        {
          id: 'member-2',
          userId: 'user-2',
          email: 'sam@example.com',
          role: 'member',
          status: 'active',
        },
      ],
    });

    await pressButton('Uploaded by: Anyone');
    fireEvent.press(screen.getByRole('radio', { name: 'sam@example.com' }));

    await waitForVendors('Cloudbase');
  });

  test('a range from the dashboard becomes the period', async () => {
    await renderList({}, { range: { from: '2025-02-01', to: '2025-02-28' } });

    await waitForVendors('Cloudbase');
    expect(
      screen.getByRole('button', { name: 'Period: February 2025' }),
    ).toBeOnTheScreen();
  });

  test('a custom range that ends before its start moves the start', async () => {
    await renderList();
    await pressButton('Period: All time');
    fireEvent.press(screen.getByRole('radio', { name: 'Custom range' }));

    await pressButton(/^To, /);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', '2025-03-14');
    await pressButton('Show invoices');

    await waitForVendors('Railnet');
  });
});

describe('selection', () => {
  test('Undo brings deleted invoices back', async () => {
    await renderList();
    await selectRailnet();
    await pressButton('Delete selected invoices');
    await pressButton('Delete');
    await waitForVendors('Cloudbase');

    await pressButton('Undo');

    await waitForVendors('Railnet', 'Cloudbase');
  });

  test('a failed deletion says so and keeps the selection', async () => {
    const { server } = await renderList();
    server.failWith('POST /invoices/bulk-delete', new ConnectionError());
    await selectRailnet();

    await pressButton('Delete selected invoices');
    await pressButton('Delete');

    expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('a row that a filter hides is no longer selected', async () => {
    await renderList();
    await selectRailnet();

    fireEvent.changeText(screen.getByLabelText('Search invoices'), 'cloud');

    await waitForVendors('Cloudbase');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  test('a tag that only some rows have is added to all', async () => {
    const { server } = await renderList();
    server.on('POST /invoices/bulk-tag', () => undefined);
    await selectRailnet();
    await pressButton('Select all');

    await pressButton('Tag selected invoices');
    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Travel', checked: 'mixed' }),
    );
    await pressButton('Save');

    await screen.findByRole('button', { name: 'More actions' });
    expect(server.getRequests('POST /invoices/bulk-tag')[0].body).toMatchObject(
      {
        invoiceIds: expect.arrayContaining([railnet.id, cloudbase.id]),
        addTagIds: [travelTag.id],
        removeTagIds: [],
      },
    );
  });
});

describe('accountant export', () => {
  test('first says how many invoices still need review', async () => {
    await renderList();

    await pressButton('Export for your accountant');

    expect(await screen.findByText('1 still needs review.')).toBeOnTheScreen();
  });

  test('requests the listed invoices and shares the ZIP', async () => {
    const { services } = await renderList(
      {},
      { range: { from: '2025-03-01', to: '2025-03-31' } },
    );

    await pressButton('Export for your accountant');
    await pressButton('Export 1 invoice');

    await waitFor(() =>
      expect(services.share.shareFile).toHaveBeenCalledWith({
        uri: expect.stringMatching(/\.zip$/),
        mimeType: 'application/zip',
      }),
    );
    expect(
      JSON.parse(services.fileSystem.downloadFile.mock.calls[0][0].body)
        .invoiceIds,
    ).toEqual([railnet.id]);
  });
});
