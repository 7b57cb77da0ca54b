import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useWorkspaces } from '../../../services/data';
import { usePurchaseUpdates } from '../hooks/usePurchaseUpdates';
import {
  closeUpgradeSheet,
  useUpgradeSheetStore,
} from '../hooks/useUpgradeSheet';
import { UpgradeSheet } from './UpgradeSheet';

/** Mounted once while signed in: shows the upgrade sheet and redeems the store's updates. */
export function BillingHost(): ReactElement | null {
  const workspaceId = useUpgradeSheetStore(state => state.workspaceId);
  const workspace = useWorkspaces().find(({ id }) => id === workspaceId);

  usePurchaseUpdates();
  // The store outlives the session, so signing out closes the sheet.
  useEffect(() => closeUpgradeSheet, []);

  return workspace ? (
    <UpgradeSheet workspace={workspace} onClose={closeUpgradeSheet} />
  ) : null;
}
