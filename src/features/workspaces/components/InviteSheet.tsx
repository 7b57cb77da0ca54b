import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { language } from '../../../i18n';
import { useApiMutation, useCurrentWorkspace } from '../../../services/data';
import { Sheet, useToast } from '../../../shared/components/ui';
import { createEmailSchema } from '../../../shared/utils';
import { SingleFieldForm } from './SingleFieldForm';

export function InviteSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const workspaceId = useCurrentWorkspace().id;
  const invitation = useApiMutation((api, email: string) =>
    api.members.inviteMember(workspaceId, { email, language }),
  );

  async function sendInvitation(address: string): Promise<void> {
    const { email } = await invitation.mutateAsync(address);
    showToast({ message: t('workspaces.invitationSent', { email }) });
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('workspaces.invite')}
      subtitle={t('workspaces.inviteHint')}
    >
      <SingleFieldForm
        schema={createEmailSchema(t('workspaces.emailInvalid'))}
        fieldProps={{
          label: t('workspaces.email'),
          keyboardType: 'email-address',
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        submitLabel={t('workspaces.sendInvitation')}
        onSubmit={sendInvitation}
      />
    </Sheet>
  );
}
