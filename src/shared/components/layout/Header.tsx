import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { IconButton, Text } from '../ui';

interface TabHeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

interface HeaderProps extends TabHeaderProps {
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
}

/** The bar of a pushed screen, with a centered title. */
export function Header({
  title,
  actions,
  leading = 'back',
  onLeadingPress,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'close'}
          size={leading === 'back' ? 28 : 24}
          accessibilityLabel={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      </View>
      <Text
        role="heading"
        variant="cardTitle"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={[
          styles.side,
          styles.trailing,
          actions ? styles.withActions : null,
        ]}
      >
        {actions}
      </View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  withActions: { minWidth: 2 * sizes.touchTarget },
  title: { flexShrink: 1 },
  tabBar: { paddingLeft: spacing.lg },
  tabTitle: { flex: 1 },
});
