import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentWorkspace, useInvitations } from '../../../services/data';
import { ColorDot, Icon, Text, Touchable } from '../../../shared/components/ui';
import { joinDetails } from '../../../shared/utils';
import { sizes, spacing, useTheme } from '../../../theme';
import { SwitchWorkspaceSheet } from './SwitchWorkspaceSheet';

/** The current workspace's name on the brand-colored header. A dot marks waiting invitations. */
export function WorkspaceSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = useCurrentWorkspace();
  const invitationCount = useInvitations().data?.length ?? 0;
  const [isOpen, setIsOpen] = useState(false);
  const label = joinDetails([
    t('workspaces.switchLabel', { name }),
    invitationCount > 0 &&
      t('workspaces.invitationCount', { count: invitationCount }),
  ]);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="cardTitle"
          color="onHeader"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={20} color="onHeader" />
        {invitationCount > 0 && <ColorDot color={colors.highlightBorder} />}
      </Touchable>
      {isOpen && <SwitchWorkspaceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
