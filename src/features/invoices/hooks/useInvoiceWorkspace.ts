import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Invoice } from '../../../services/api';
import { useSelectWorkspace } from '../../../services/data';

/**
 * Selects the workspace of `invoice` whenever the screen gains the focus. Tags and deletion act on
 * the current workspace, which Share intake can change while it covers the screen.
 */
export function useInvoiceWorkspace(invoice: Invoice | null | undefined): void {
  const selectWorkspace = useSelectWorkspace();
  const workspaceId = invoice?.workspaceId;
  useFocusEffect(
    useCallback(() => {
      if (workspaceId !== undefined) {
        selectWorkspace(workspaceId);
      }
    }, [selectWorkspace, workspaceId]),
  );
}
