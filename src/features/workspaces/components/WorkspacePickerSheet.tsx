import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspaces } from '../../../services/data';
import { Avatar, OptionRow, Sheet } from '../../../shared/components/ui';
import { joinDetails } from '../../../shared/utils';

interface WorkspacePickerSheetProps {
  isOpen: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  selectedId: string;
  onSelect: (workspaceId: string) => void;
  /** Shown under the list. */
  children?: ReactNode;
}

/** Asks for one of the user's workspaces, without changing the current one. */
export function WorkspacePickerSheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
  children,
}: WorkspacePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('workspaces.listTitle')}>
      <View role="radiogroup" aria-label={t('workspaces.listTitle')}>
        {workspaces.map(workspace => (
          <OptionRow
            key={workspace.id}
            role="radio"
            label={workspace.name}
            description={joinDetails([
              t(`workspaces.roles.${workspace.role}`),
              t('workspaces.memberCount', { count: workspace.memberCount }),
            ])}
            leading={<Avatar name={workspace.name} isRound />}
            isChecked={workspace.id === selectedId}
            onPress={() => {
              onSelect(workspace.id);
              onClose();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
