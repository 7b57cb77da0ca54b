import { i18n } from '../../i18n';
import type { Member, Workspace } from '../../services/api';
import type { WorkspaceAction } from './hooks/useWorkspaceAction';

export function createLeaveAction({ id, name }: Workspace): WorkspaceAction {
  return {
    label: i18n.t('workspaces.leave'),
    confirmation: {
      title: i18n.t('workspaces.leaveTitle', { name }),
      message: i18n.t('workspaces.leaveMessage'),
    },
    sendRequest: api => api.workspaces.leaveWorkspace(id),
    successMessage: i18n.t('workspaces.left', { name }),
  };
}

export function createDeleteAction({
  id,
  name,
  plan,
}: Workspace): WorkspaceAction {
  const warning = i18n.t('workspaces.deleteMessage');
  return {
    label: i18n.t('workspaces.delete'),
    confirmation: {
      title: i18n.t('workspaces.deleteTitle', { name }),
      message:
        plan === 'paid'
          ? `${warning}\n\n${i18n.t('workspaces.subscriptionContinues')}`
          : warning,
    },
    sendRequest: api => api.workspaces.deleteWorkspace(id),
    successMessage: i18n.t('workspaces.deleted', { name }),
  };
}

export function createTransferAction(
  workspaceId: string,
  userId: string,
  email: string,
): WorkspaceAction {
  return {
    label: i18n.t('workspaces.transfer'),
    confirmation: {
      title: i18n.t('workspaces.transferTitle', { email }),
      message: i18n.t('workspaces.transferMessage'),
    },
    sendRequest: api => api.workspaces.transferWorkspace(workspaceId, userId),
    successMessage: i18n.t('workspaces.transferred', { email }),
  };
}

/** Removes an active member after a confirmation, or revokes an invitation without one. */
export function createRemoveAction(
  workspaceId: string,
  { id, email, status }: Member,
): WorkspaceAction {
  const sendRequest: WorkspaceAction['sendRequest'] = api =>
    api.members.removeMember(workspaceId, id);
  if (status === 'invited') {
    return { label: i18n.t('workspaces.revoke'), sendRequest };
  }
  return {
    label: i18n.t('workspaces.remove'),
    confirmation: {
      title: i18n.t('workspaces.removeTitle', { email }),
      message: i18n.t('workspaces.removeMessage'),
    },
    sendRequest,
  };
}
