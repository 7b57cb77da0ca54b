import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../services/api';
import {
  useCurrentWorkspace,
  useMembers,
  useSync,
  useUser,
} from '../../../services/data';
import {
  Avatar,
  ErrorState,
  Icon,
  Row,
  RowGroup,
  SkeletonRows,
} from '../../../shared/components/ui';
import { joinDetails } from '../../../shared/utils';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

/** The members and pending invitations of the current workspace, which its owner can manage. */
export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const { data: members = [] } = useMembers();
  const { hasFailed, refresh } = useSync();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const isOwner = workspace.role === 'owner';

  // A workspace always has a member, so an empty list has not been synced yet.
  if (members.length === 0) {
    return hasFailed ? (
      <ErrorState onRetry={refresh} />
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }
  return (
    <>
      <RowGroup>
        {members.map(member => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={
              isOwner && member.role !== 'owner'
                ? () => setSelectedMember(member)
                : undefined
            }
          />
        ))}
        {isOwner && (
          <Row
            leading={<Avatar icon="plus" isRound />}
            title={t('workspaces.invite')}
            onPress={() => setIsInviting(true)}
          />
        )}
      </RowGroup>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isInvited = member.status === 'invited';
  const [localPart] = member.email.split('@');
  return (
    <Row
      leading={
        isInvited ? (
          <Avatar icon="email-outline" tone="warning" isRound />
        ) : (
          <Avatar name={localPart} isRound />
        )
      }
      title={member.email}
      isTruncated
      subtitle={joinDetails([
        t(isInvited ? 'workspaces.invited' : `workspaces.roles.${member.role}`),
        member.userId === user.id && t('workspaces.you'),
      ])}
      trailing={
        onPress && <Icon name="dots-horizontal" color="textSecondary" />
      }
      onPress={onPress}
    />
  );
}
