import type { Workspace } from '../../../services/api';
import { useApiMutation } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import type { StorePurchase } from '../../../services/device';

interface Redemption {
  purchase: StorePurchase;
  workspaceId: string;
}

/**
 * Returns a function that sends a purchase to the server and, once it is accepted, finishes it
 * with the store. It resolves to the updated workspace.
 */
export function useRedeemPurchase(): (
  redemption: Redemption,
) => Promise<Workspace> {
  const { billing } = useDeviceServices();
  return useApiMutation(async (api, { purchase, workspaceId }: Redemption) => {
    const { store, receipt } = purchase;
    const workspace = await api.billing.submitReceipt({
      workspaceId,
      store,
      receipt,
    });
    await billing.finishPurchase(purchase);
    return workspace;
  }).mutateAsync;
}
