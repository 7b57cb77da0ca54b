import { useTranslation } from 'react-i18next';
import { useApiMutation, useSelectWorkspace } from '../../../services/data';
import { useToast } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';

interface InvitationReply {
  acceptInvitation(): void;
  isAccepting: boolean;
  declineInvitation(): void;
  isDeclining: boolean;
}

/** Accepting also switches to the joined workspace. */
export function useInvitationReply(
  invitationId: string,
  onJoined?: () => void,
): InvitationReply {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const selectWorkspace = useSelectWorkspace();
  const acceptance = useApiMutation(api =>
    api.invitations.acceptInvitation(invitationId),
  );
  const refusal = useApiMutation(api =>
    api.invitations.declineInvitation(invitationId),
  );

  // The sync unmounts the invitation before the mutation ends, which drops `mutate` callbacks.
  async function joinWorkspace(): Promise<void> {
    const { id, name } = await acceptance.mutateAsync();
    selectWorkspace(id);
    showToast({ message: t('workspaces.joined', { name }) });
    onJoined?.();
  }

  return {
    acceptInvitation: () => joinWorkspace().catch(showError),
    isAccepting: acceptance.isPending,
    declineInvitation: () => refusal.mutateAsync().catch(showError),
    isDeclining: refusal.isPending,
  };
}
