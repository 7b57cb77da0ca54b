import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativePurchase = {
  transactionId: string;
  receipt: string;
  accountToken?: string | null;
};

export type NativePurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. */
  status: string;
  purchase?: NativePurchase | null;
};

export interface Spec extends TurboModule {
  getLocalizedPrice(productId: string): Promise<string>;
  /** `accountToken` is a UUID, which the store signs into the receipt. */
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<NativePurchaseResult>;
  getActivePurchases(): Promise<NativePurchase[]>;
  /** Refreshes the purchases from the store. Resolves to false on cancellation. */
  syncPurchases(): Promise<boolean>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts `onPurchaseUpdate`. Repeated calls have no effect. */
  startObserving(): void;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
