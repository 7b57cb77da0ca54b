import '../../../../test/nativeLibraries';
import { Platform } from 'react-native';
import { createBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

const billing = createBilling('paid.monthly');
const nativePurchase = {
  transactionId: '7',
  receipt: 'signed',
  accountToken: 'AB-12',
};
const purchase = {
  store: Platform.select({ ios: 'app_store', android: 'google_play' }),
  transactionId: '7',
  receipt: 'signed',
  workspaceId: 'ab-12',
};

test('a purchase is bound to its workspace and left unfinished', async () => {
  NativeBilling.purchase.mockResolvedValue({
    status: 'purchased',
    purchase: nativePurchase,
  });
  expect(await billing.purchase('paid', 'ab-12')).toEqual({
    status: 'purchased',
    purchase,
  });
  expect(NativeBilling.purchase).toHaveBeenCalledWith('paid.monthly', 'ab-12');
  expect(NativeBilling.finishTransaction).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])(
  'a %s purchase has no receipt',
  async status => {
    NativeBilling.purchase.mockResolvedValue({ status });
    expect(await billing.purchase('paid', 'ab-12')).toEqual({ status });
  },
);

test('a store that denies purchases rejects', async () => {
  NativeBilling.purchase.mockRejectedValue(new Error('Billing unavailable'));
  await expect(billing.purchase('paid', 'ab-12')).rejects.toThrow(
    'unavailable',
  );
});

test('restoring returns the active purchases', async () => {
  NativeBilling.syncPurchases.mockResolvedValue(true);
  NativeBilling.getActivePurchases.mockResolvedValue([nativePurchase]);
  expect(await billing.restore()).toEqual([purchase]);
});

test('a cancelled restore resolves to null', async () => {
  NativeBilling.syncPurchases.mockResolvedValue(false);
  expect(await billing.restore()).toBeNull();
});

test('the status is read without a credentials prompt', async () => {
  NativeBilling.getActivePurchases.mockResolvedValue([nativePurchase]);
  expect(await billing.getStatus()).toEqual([purchase]);
  expect(NativeBilling.syncPurchases).not.toHaveBeenCalled();
});

test('a purchase made outside the app arrives without a workspace', () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  NativeBilling.onPurchaseUpdate.mock.lastCall[0]({
    transactionId: '7',
    receipt: 'signed',
  });
  expect(listener).toHaveBeenCalledWith({ ...purchase, workspaceId: null });
});
