import { Platform } from 'react-native';
import type { Billing, BillingStore, StorePurchase } from '../billing';
import NativeBilling, { type NativePurchase } from './specs/NativeBilling';

const STORE: BillingStore = Platform.OS === 'ios' ? 'app_store' : 'google_play';

const MANAGE_SUBSCRIPTIONS_URLS: Record<BillingStore, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

function convertPurchase(purchase: NativePurchase): StorePurchase {
  return {
    store: STORE,
    transactionId: purchase.transactionId,
    receipt: purchase.receipt,
    // StoreKit prints UUIDs in uppercase.
    workspaceId: purchase.accountToken?.toLowerCase() ?? null,
  };
}

async function getStatus(): Promise<StorePurchase[]> {
  return (await NativeBilling.getActivePurchases()).map(convertPurchase);
}

/** `productId` is the paid plan's subscription, the same in both stores. */
export function createBilling(productId: string): Billing {
  return {
    manageSubscriptionsUrl: MANAGE_SUBSCRIPTIONS_URLS[STORE],
    getLocalizedPrice: () => NativeBilling.getLocalizedPrice(productId),
    async purchase(_plan, workspaceId) {
      const { status, purchase } = await NativeBilling.purchase(
        productId,
        workspaceId,
      );
      if (purchase) {
        return { status: 'purchased', purchase: convertPurchase(purchase) };
      }
      return { status: status === 'pending' ? 'pending' : 'cancelled' };
    },
    getStatus,
    restore: async () =>
      (await NativeBilling.syncPurchases()) ? getStatus() : null,
    finishPurchase: purchase =>
      NativeBilling.finishTransaction(purchase.transactionId),
    subscribe(listener) {
      const subscription = NativeBilling.onPurchaseUpdate(purchase =>
        listener(convertPurchase(purchase)),
      );
      NativeBilling.startObserving();
      return () => subscription.remove();
    },
  };
}
