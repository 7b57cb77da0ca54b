import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useCurrentWorkspace,
  useIsForeground,
  useIsOnline,
  useWorkspaces,
} from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import type { StorePurchase } from '../../../services/device';
import { useRedeemPurchase } from './useRedeemPurchase';

/**
 * Redeems renewals, approved pending purchases and purchases that an earlier failure left
 * unconfirmed. A failure shows nothing: the next foreground or reconnection repeats the attempt.
 */
export function usePurchaseUpdates(): void {
  const { billing } = useDeviceServices();
  const workspaces = useWorkspaces();
  const currentWorkspace = useCurrentWorkspace();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const redeemPurchase = useRedeemPurchase();
  const submittedIds = useRef(new Set<string>());

  const handlePurchase = useEffectEvent(async (purchase: StorePurchase) => {
    const workspaceId = purchase.workspaceId ?? currentWorkspace.id;
    const isOwned = workspaces.some(
      ({ id, role }) => id === workspaceId && role === 'owner',
    );
    if (!isOwned || submittedIds.current.has(purchase.transactionId)) {
      return;
    }
    submittedIds.current.add(purchase.transactionId);
    try {
      await redeemPurchase({ purchase, workspaceId });
    } catch {
      submittedIds.current.delete(purchase.transactionId);
    }
  });

  useEffect(
    () => billing.subscribe(purchase => handlePurchase(purchase)),
    [billing],
  );

  useEffect(() => {
    if (isOnline && isForeground) {
      billing.getStatus().then(
        purchases => purchases.forEach(purchase => handlePurchase(purchase)),
        () => undefined,
      );
    }
  }, [billing, isOnline, isForeground]);
}
