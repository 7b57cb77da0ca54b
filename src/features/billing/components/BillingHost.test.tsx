import { act, screen, waitFor } from '@testing-library/react-native';
import {
  ConnectionError,
  HttpError,
  WORKSPACE_ID,
  createSignedInEnvironment,
  createUsage,
  createWorkspace,
  pressButton,
  renderScreen,
} from '../../../../test';
import { BillingHost } from './BillingHost';
import { PlanCard } from './PlanCard';

const UPGRADE_LABEL = 'Upgrade · $7.99 a month';
const purchase = {
  store: 'app_store',
  transactionId: '1',
  receipt: 'signed',
  workspaceId: WORKSPACE_ID,
};

const TRANSIENT_ERROR = Object.assign(new Error('Service unavailable'), {
  code: 'transient_store_error',
});

let environment;
let billing;
let server;

function BillingScreen() {
  return (
    <>
      <PlanCard />
      <BillingHost />
    </>
  );
}

async function prepareEnvironment(data = {}) {
  environment = await createSignedInEnvironment(data);
  ({ server } = environment);
  ({ billing } = environment.services);
  [
    'getLocalizedPrice',
    'purchase',
    'restore',
    'getStatus',
    'finishPurchase',
    'subscribe',
  ].forEach(method => jest.spyOn(billing, method));
  server.on('POST /billing/receipt', () =>
    Object.assign(server.data.workspaces[0], { plan: 'paid' }),
  );
}

async function openSheet() {
  await renderScreen(environment, BillingScreen);
  await pressButton('Upgrade');
}

const getReceiptRequests = () => server.getRequests('POST /billing/receipt');

beforeEach(() => prepareEnvironment());

describe('the upgrade sheet', () => {
  test('a used-up quota is named with its reset date', async () => {
    await prepareEnvironment({
      usage: createUsage({ parsesUsed: 9, parsesQueued: 1 }),
    });
    await openSheet();
    expect(
      await screen.findByText('You’ve used all 10 parses'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Upgrade now, or carry on from April 1.'),
    ).toBeOnTheScreen();
  });

  test('a member is referred to the owner', async () => {
    await prepareEnvironment({
      workspaces: [createWorkspace({ role: 'member' })],
    });
    await openSheet();
    expect(
      await screen.findByText(/Ask the owner of Studio Marlow/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Restore purchases')).toBeNull();
  });

  test('offline, it asks for a connection', async () => {
    environment.services.networkStatus.setIsOnline(false);
    await openSheet();
    expect(
      await screen.findByText('Connect to the internet to upgrade.'),
    ).toBeOnTheScreen();
  });

  test('a price that fails to load can be requested again', async () => {
    billing.getLocalizedPrice.mockRejectedValueOnce(new Error('unavailable'));
    await openSheet();
    await pressButton('Try again');
    expect(await screen.findByText(UPGRADE_LABEL)).toBeOnTheScreen();
  });

  test('the price loads without a tap after a transient store error', async () => {
    billing.getLocalizedPrice.mockRejectedValueOnce(TRANSIENT_ERROR);
    await openSheet();
    expect(await screen.findByText(UPGRADE_LABEL)).toBeOnTheScreen();
  });

  test('a transient store error that persists is shown after three attempts', async () => {
    billing.getLocalizedPrice.mockRejectedValue(TRANSIENT_ERROR);
    await openSheet();
    await screen.findByRole('button', { name: 'Try again' });
    expect(billing.getLocalizedPrice).toHaveBeenCalledTimes(3);
  });
});

describe('buying', () => {
  test('a transient store error needs no second tap', async () => {
    billing.purchase.mockRejectedValueOnce(TRANSIENT_ERROR);
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
  });

  test('an accepted purchase activates the plan and is finished', async () => {
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
    expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('a purchase that the server has not accepted stays unfinished', async () => {
    server.failWith('POST /billing/receipt', new ConnectionError());
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    expect(
      await screen.findByText(/couldn’t confirm your purchase yet/),
    ).toBeOnTheScreen();
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('a cancelled purchase changes nothing', async () => {
    billing.purchase.mockResolvedValue({ status: 'cancelled' });
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    await waitFor(() => expect(billing.purchase).toHaveReturned());
    await screen.findByRole('button', { name: UPGRADE_LABEL, disabled: false });
    expect(getReceiptRequests()).toEqual([]);
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('a pending purchase is explained', async () => {
    billing.purchase.mockResolvedValue({ status: 'pending' });
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test('a store failure says that the plan is unchanged', async () => {
    billing.purchase.mockRejectedValue(new Error('unavailable'));
    await openSheet();
    await pressButton(UPGRADE_LABEL);
    expect(
      await screen.findByText(/Your plan hasn’t changed/),
    ).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('an active subscription activates the plan', async () => {
    billing.restore.mockResolvedValue([purchase]);
    await openSheet();
    await pressButton('Restore purchases');
    expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
  });

  test('another workspace’s subscription is refused with the reason', async () => {
    billing.restore.mockResolvedValue([
      { ...purchase, workspaceId: 'workspace-2' },
    ]);
    server.failWith(
      'POST /billing/receipt',
      new HttpError(409, 'purchase_in_use'),
    );
    await openSheet();
    await pressButton('Restore purchases');
    expect(
      await screen.findByText(/already belongs to another workspace/),
    ).toBeOnTheScreen();
  });

  test('a store account without a subscription is explained', async () => {
    await openSheet();
    await pressButton('Restore purchases');
    expect(
      await screen.findByText(/has no active subscription/),
    ).toBeOnTheScreen();
  });
});

describe('updates from the store', () => {
  const emitUpdate = update =>
    act(() => billing.subscribe.mock.lastCall[0](update));

  test('an approved pending purchase activates the plan', async () => {
    await renderScreen(environment, BillingScreen);
    await screen.findByText('Free plan');
    await emitUpdate(purchase);
    expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
  });

  test('a purchase for a workspace that the user does not own is left alone', async () => {
    await renderScreen(environment, BillingScreen);
    await screen.findByText('Free plan');
    await emitUpdate({
      ...purchase,
      workspaceId: 'workspace-of-another-account',
    });
    expect(getReceiptRequests()).toEqual([]);
  });

  test('a purchase that failed at launch is sent again on reconnection', async () => {
    billing.getStatus.mockResolvedValue([purchase]);
    const stopFailing = server.failWith(
      'POST /billing/receipt',
      new ConnectionError(),
    );
    await renderScreen(environment, BillingScreen);
    await waitFor(() => expect(getReceiptRequests()).toHaveLength(1));
    stopFailing();
    await act(async () =>
      environment.services.networkStatus.setIsOnline(false),
    );
    await act(async () => environment.services.networkStatus.setIsOnline(true));
    expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
  });
});
