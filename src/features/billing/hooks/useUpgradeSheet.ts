import { useCallback } from 'react';
import { create } from 'zustand';
import { useCurrentWorkspace } from '../../../services/data';

/** `workspaceId` is null while the sheet is closed. */
export const useUpgradeSheetStore = create<{ workspaceId: string | null }>(
  () => ({ workspaceId: null }),
);

export function closeUpgradeSheet(): void {
  useUpgradeSheetStore.setState({ workspaceId: null });
}

interface UpgradeSheetControls {
  /** `workspaceId` defaults to the current workspace. */
  openUpgradeSheet(workspaceId?: string): void;
}

export function useUpgradeSheet(): UpgradeSheetControls {
  const currentWorkspaceId = useCurrentWorkspace().id;
  const openUpgradeSheet = useCallback(
    (workspaceId = currentWorkspaceId) =>
      useUpgradeSheetStore.setState({ workspaceId }),
    [currentWorkspaceId],
  );
  return { openUpgradeSheet };
}
