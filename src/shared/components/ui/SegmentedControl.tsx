import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import type { SelectOption } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  surface: { selected: 'onAccent', unselected: 'textSecondary' },
  header: { selected: 'header', unselected: 'onHeader' },
} as const;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The background under the control: a card, or the brand-colored header. */
  variant?: keyof typeof LABEL_COLORS;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.control}
    >
      <View style={[styles.track, styles[`${variant}Track`]]} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && styles[`${variant}Selected`],
              ]}
            >
              <Text
                variant="captionStrong"
                align="center"
                color={
                  LABEL_COLORS[variant][isSelected ? 'selected' : 'unselected']
                }
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  surfaceTrack: { backgroundColor: colors.background },
  headerTrack: { backgroundColor: colors.headerTile },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 2 * TRACK_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  surfaceSelected: { backgroundColor: colors.accent },
  headerSelected: { backgroundColor: colors.onHeader },
}));
