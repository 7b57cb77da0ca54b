export type BillingStore = 'app_store' | 'google_play';
export type PurchasablePlan = 'paid';

export interface StorePurchase {
  store: BillingStore;
  transactionId: string;
  /** What the server verifies: a StoreKit JWS or a Play purchase token. */
  receipt: string;
  /** The workspace that it was bought for; null if bought outside the app. */
  workspaceId: string | null;
}

/** A `pending` purchase awaits approval or payment, and later reaches `subscribe`. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/**
 * The store's monthly subscription. Methods reject when the store fails or is unavailable. The
 * error's `code` is `transient_store_error` if an immediate retry can succeed.
 */
export interface Billing {
  /** The store's page for changing or cancelling subscriptions. */
  manageSubscriptionsUrl: string;
  /** Returns the monthly price, formatted by the store. */
  getLocalizedPrice(plan: PurchasablePlan): Promise<string>;
  purchase(plan: PurchasablePlan, workspaceId: string): Promise<PurchaseResult>;
  /** Returns the active purchases, without a prompt. */
  getStatus(): Promise<StorePurchase[]>;
  /** As `getStatus`, but may prompt for credentials. Resolves to null on cancellation. */
  restore(): Promise<StorePurchase[] | null>;
  /** Call it only after the server accepts `purchase`; until then the store redelivers it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals and approved pending purchases. Returns the unsubscribe function. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
}
