import type { Api } from '../../../services/api';
import { useApiMutation } from '../../../services/data';
import { useConfirm, useToast } from '../../../shared/components/ui';
import type { ConfirmOptions } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';

export interface WorkspaceAction {
  label: string;
  confirmation?: Pick<ConfirmOptions, 'title' | 'message'>;
  sendRequest: (api: Api) => Promise<unknown>;
  successMessage?: string;
}

interface WorkspaceActionState {
  startAction(): Promise<void>;
  isRunning: boolean;
}

/** Asks for the action's confirmation, sends its request and reports the outcome in a toast. */
export function useWorkspaceAction(
  action: WorkspaceAction,
  onSuccess: () => void,
): WorkspaceActionState {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  // The request is a variable, so that it targets what was confirmed even if `action` changes.
  const mutation = useApiMutation(
    (api, sendRequest: WorkspaceAction['sendRequest']) => sendRequest(api),
  );

  async function startAction(): Promise<void> {
    const { label, confirmation, sendRequest, successMessage } = action;
    if (
      confirmation &&
      !(await confirm({
        ...confirmation,
        confirmLabel: label,
        isDestructive: true,
      }))
    ) {
      return;
    }
    try {
      await mutation.mutateAsync(sendRequest);
    } catch (error) {
      showError(error);
      return;
    }
    if (successMessage) {
      showToast({ message: successMessage });
    }
    onSuccess();
  }

  return { startAction, isRunning: mutation.isPending };
}
