import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useCurrentWorkspace,
  useSelectWorkspace,
} from '../../../services/data';
import { Icon, RowGroup, Text, Touchable } from '../../../shared/components/ui';
import { sizes, spacing } from '../../../theme';
import { WorkspacePickerSheet } from '../../workspaces';

/** Uploads go to the current workspace, so that the list shows them afterwards. */
export function WorkspaceRow(): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useCurrentWorkspace();
  const selectWorkspace = useSelectWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Touchable
          aria-label={`${t('upload.workspace')}, ${name}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.row}
        >
          <Text color="textSecondary">{t('upload.workspace')}</Text>
          <Text
            variant="bodyStrong"
            align="right"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={20} />
        </Touchable>
      </RowGroup>
      <WorkspacePickerSheet
        isOpen={isPickerOpen}
        selectedId={id}
        onSelect={selectWorkspace}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1, marginLeft: spacing.sm },
});
