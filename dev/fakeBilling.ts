import type { Billing, StorePurchase } from '../src/services/device';

/**
 * Creates a store that approves every purchase, with receipts that only the
 * development server accepts. It forgets its purchases on restart.
 */
export function createFakeBilling(): Billing {
  const purchases: StorePurchase[] = [];

  return {
    manageSubscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    getLocalizedPrice: async () => '$7.99',
    async purchase(_plan, workspaceId) {
      const purchase: StorePurchase = {
        store: 'app_store',
        transactionId: workspaceId,
        receipt: `dev-receipt:${workspaceId}`,
        workspaceId,
      };
      purchases.push(purchase);
      return { status: 'purchased', purchase };
    },
    getStatus: async () => [...purchases],
    restore: async () => [...purchases],
    finishPurchase: async () => undefined,
    subscribe: () => () => undefined,
  };
}
