import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../services/api';
import { useCurrentWorkspace } from '../../../services/data';
import { Button, Sheet } from '../../../shared/components/ui';
import { useWorkspaceAction } from '../hooks/useWorkspaceAction';
import type { WorkspaceAction } from '../hooks/useWorkspaceAction';
import { createRemoveAction, createTransferAction } from '../workspaceActions';

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

/** What the owner can do with a member or an invitation. */
export function MemberSheet({
  member,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useCurrentWorkspace().id;
  const isActive = member.status === 'active';
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(isActive ? 'workspaces.roles.member' : 'workspaces.invited')}
      subtitle={member.email}
    >
      {isActive && member.userId && (
        <ActionButton
          variant="secondary"
          action={createTransferAction(
            workspaceId,
            member.userId,
            member.email,
          )}
          onSuccess={onClose}
        />
      )}
      <ActionButton
        variant="destructive"
        action={createRemoveAction(workspaceId, member)}
        onSuccess={onClose}
      />
    </Sheet>
  );
}

interface ActionButtonProps {
  action: WorkspaceAction;
  variant: 'secondary' | 'destructive';
  onSuccess: () => void;
}

function ActionButton({
  action,
  variant,
  onSuccess,
}: ActionButtonProps): ReactElement {
  const { startAction, isRunning } = useWorkspaceAction(action, onSuccess);
  return (
    <Button
      label={action.label}
      variant={variant}
      isLoading={isRunning}
      onPress={startAction}
    />
  );
}
