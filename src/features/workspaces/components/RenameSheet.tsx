import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useCurrentWorkspace } from '../../../services/data';
import { Sheet } from '../../../shared/components/ui';
import { WorkspaceNameForm } from './WorkspaceNameForm';

export function RenameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const renaming = useApiMutation((api, name: string) =>
    api.workspaces.renameWorkspace(workspace.id, name),
  );
  return (
    <Sheet isOpen onClose={onClose} title={t('workspaces.rename')}>
      <WorkspaceNameForm
        initialValue={workspace.name}
        submitLabel={t('common.save')}
        onSubmit={name => renaming.mutateAsync(name).then(onClose)}
      />
    </Sheet>
  );
}
