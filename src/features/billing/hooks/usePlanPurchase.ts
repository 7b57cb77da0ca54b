import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../../i18n';
import { ApiError } from '../../../services/api';
import type { Workspace } from '../../../services/api';
import { useDeviceServices } from '../../../services/device';
import type { StorePurchase } from '../../../services/device';
import { STORE_RETRY_OPTIONS } from '../storeRetry';
import { useRedeemPurchase } from './useRedeemPurchase';

export interface PurchaseFeedback {
  tone: 'success' | 'info' | 'error';
  message: string;
}

/** After any other API error, `usePurchaseUpdates` can still redeem the purchase. */
const FINAL_ERROR_CODES = [
  'invalid_receipt',
  'not_found',
  'owner_required',
  'purchase_in_use',
];

type PurchaseAction = 'buy' | 'restore';

interface PlanPurchase {
  startAction(action: PurchaseAction): void;
  runningAction: PurchaseAction | null;
}

/** Buys or restores the paid plan. A cancellation gives no feedback. */
export function usePlanPurchase(
  workspace: Workspace,
  onFeedback: (feedback: PurchaseFeedback) => void,
): PlanPurchase {
  const { t } = useTranslation();
  const { billing } = useDeviceServices();
  const redeemPurchase = useRedeemPurchase();
  const nothingToRestore: PurchaseFeedback = {
    tone: 'info',
    message: t('billing.nothingToRestore'),
  };

  async function activatePlan(
    purchase: StorePurchase,
  ): Promise<PurchaseFeedback> {
    const { plan, name } = await redeemPurchase({
      purchase,
      workspaceId: workspace.id,
    });
    return plan === 'paid'
      ? {
          tone: 'success',
          message: t('billing.activated', { workspaceName: name }),
        }
      : nothingToRestore;
  }

  async function buyPlan(): Promise<PurchaseFeedback | null> {
    const result = await billing.purchase('paid', workspace.id);
    switch (result.status) {
      case 'purchased':
        return activatePlan(result.purchase);
      case 'pending':
        return { tone: 'info', message: t('billing.pending') };
      case 'cancelled':
        return null;
    }
  }

  async function restorePlan(): Promise<PurchaseFeedback | null> {
    const purchases = await billing.restore();
    if (purchases === null) {
      return null;
    }
    // The server accepts another workspace's purchase only if that workspace was deleted.
    const purchase =
      purchases.find(({ workspaceId }) => workspaceId === workspace.id) ??
      purchases[0];
    return purchase ? activatePlan(purchase) : nothingToRestore;
  }

  function describeFailure(error: Error): string {
    if (!(error instanceof ApiError)) {
      return t('billing.storeUnavailable');
    }
    return FINAL_ERROR_CODES.includes(error.code)
      ? translateErrorCode(error.code)
      : t('billing.confirmationDelayed');
  }

  const { mutate, isPending, variables } = useMutation({
    ...STORE_RETRY_OPTIONS,
    mutationFn: (action: PurchaseAction) =>
      action === 'buy' ? buyPlan() : restorePlan(),
    onSuccess: feedback => feedback && onFeedback(feedback),
    onError: error =>
      onFeedback({ tone: 'error', message: describeFailure(error) }),
  });

  return { startAction: mutate, runningAction: isPending ? variables : null };
}
