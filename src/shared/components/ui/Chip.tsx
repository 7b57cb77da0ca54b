import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** With `checkbox` and `radio`, `isSelected` is announced as the checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Colors the label as a link, as in "Add tag". */
  isAction?: boolean;
  isDisabled?: boolean;
  dotColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isAction = false,
  isDisabled,
  dotColor,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isAction ? 'accent' : 'text';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />
        )}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
