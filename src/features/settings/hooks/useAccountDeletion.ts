import { useTranslation } from 'react-i18next';
import { translateError } from '../../../i18n';
import type { Workspace } from '../../../services/api';
import { useDeleteAccount, useWorkspaces } from '../../../services/data';
import { useConfirm } from '../../../shared/components/ui';

interface AccountDeletion {
  /** Owned, with other members. They block the deletion. */
  sharedWorkspaces: Workspace[];
  /** Owned, without other members. They are deleted with the account. */
  personalWorkspaces: Workspace[];
  joinedWorkspaces: Workspace[];
  hasSubscription: boolean;
  deleteAccount(): Promise<void>;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const workspaces = useWorkspaces();
  const { mutate, isPending, error } = useDeleteAccount();
  const ownedWorkspaces = workspaces.filter(({ role }) => role === 'owner');

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return {
    sharedWorkspaces: ownedWorkspaces.filter(
      ({ memberCount }) => memberCount > 1,
    ),
    personalWorkspaces: ownedWorkspaces.filter(
      ({ memberCount }) => memberCount <= 1,
    ),
    joinedWorkspaces: workspaces.filter(({ role }) => role === 'member'),
    // A subscription stays with a workspace that its buyer has transferred.
    hasSubscription: workspaces.some(({ plan }) => plan === 'paid'),
    deleteAccount,
    isDeleting: isPending,
    errorMessage: error && translateError(error),
  };
}
