import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../shared/components/ui';
import type { IconName } from '../../shared/components/ui';
import type { TabParamList } from '../../shared/navigation';
import { createStyles, radii, sizes, spacing } from '../../theme';

type TabName = Exclude<keyof TabParamList, 'Add'>;

const TAB_ICONS: Record<TabName, { focused: IconName; unfocused: IconName }> = {
  Dashboard: { focused: 'chart-box', unfocused: 'chart-box-outline' },
  Invoices: { focused: 'file-document', unfocused: 'file-document-outline' },
  Review: { focused: 'check-decagram', unfocused: 'check-decagram-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }
        return route.name === 'Add' ? (
          <AddButton key={route.key} onPress={handlePress} />
        ) : (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isFocused={state.index === index}
            onPress={handlePress}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  badge?: number | string;
  isFocused: boolean;
  onPress: () => void;
}

function TabButton({
  name,
  badge,
  isFocused,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isFocused ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={
        badge === undefined ? label : t('common.tabWithBadge', { label, badge })
      }
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
        size={24}
        color={color}
      />
      <Text
        variant="chip"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="chip" color="surface" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.addRing}>
      <Touchable
        aria-label={t('common.tabs.Add')}
        onPress={onPress}
        style={styles.addButton}
      >
        <Icon name="plus" size={30} color="onAccent" />
      </Touchable>
    </View>
  );
}

const ADD_BUTTON_SIZE = 52;

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  addRing: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xl,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
