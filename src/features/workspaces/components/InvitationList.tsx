import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invitation } from '../../../services/api';
import { useInvitations } from '../../../services/data';
import { Button, Notice } from '../../../shared/components/ui';
import { spacing } from '../../../theme';
import { useInvitationReply } from '../hooks/useInvitationReply';

interface InvitationListProps {
  onJoined?: () => void;
}

/** The invitations that the user has received; nothing if there are none. */
export function InvitationList({
  onJoined,
}: InvitationListProps): ReactElement[] {
  const { data: invitations = [] } = useInvitations();
  return invitations.map(invitation => (
    <InvitationNotice
      key={invitation.id}
      invitation={invitation}
      onJoined={onJoined}
    />
  ));
}

function InvitationNotice({
  invitation,
  onJoined,
}: InvitationListProps & { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const reply = useInvitationReply(invitation.id, onJoined);
  const isReplying = reply.isAccepting || reply.isDeclining;
  return (
    <Notice
      tone="accent"
      icon="email-outline"
      title={t('workspaces.invitationTitle', {
        workspaceName: invitation.workspaceName,
      })}
      message={t('workspaces.invitationMessage', {
        email: invitation.invitedByEmail,
      })}
    >
      <View style={styles.buttons}>
        <Button
          label={t('workspaces.decline')}
          variant="secondary"
          isCompact
          isLoading={reply.isDeclining}
          isDisabled={isReplying}
          onPress={reply.declineInvitation}
          style={styles.button}
        />
        <Button
          label={t('workspaces.accept')}
          isCompact
          isLoading={reply.isAccepting}
          isDisabled={isReplying}
          onPress={reply.acceptInvitation}
          style={styles.button}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
