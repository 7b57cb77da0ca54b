import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useApiMutation,
  useCurrentWorkspace,
  useSelectWorkspace,
} from '../../../services/data';
import { Button, Sheet } from '../../../shared/components/ui';
import { InvitationList } from './InvitationList';
import { WorkspaceNameForm } from './WorkspaceNameForm';
import { WorkspacePickerSheet } from './WorkspacePickerSheet';

/** Changes the current workspace to an existing, a joined or a new one. */
export function SwitchWorkspaceSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const currentWorkspace = useCurrentWorkspace();
  const selectWorkspace = useSelectWorkspace();
  const creation = useApiMutation((api, name: string) =>
    api.workspaces.createWorkspace(name),
  );
  const [isCreating, setIsCreating] = useState(false);

  async function createWorkspace(name: string): Promise<void> {
    const workspace = await creation.mutateAsync(name);
    selectWorkspace(workspace.id);
    onClose();
  }

  if (isCreating) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t('workspaces.newWorkspace')}
        subtitle={t('workspaces.newWorkspaceHint')}
      >
        <WorkspaceNameForm
          submitLabel={t('workspaces.create')}
          onSubmit={createWorkspace}
        />
      </Sheet>
    );
  }
  return (
    <WorkspacePickerSheet
      isOpen
      onClose={onClose}
      selectedId={currentWorkspace.id}
      onSelect={selectWorkspace}
    >
      <InvitationList onJoined={onClose} />
      <Button
        label={t('workspaces.newWorkspace')}
        icon="plus"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
    </WorkspacePickerSheet>
  );
}
