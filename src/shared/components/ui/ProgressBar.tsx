import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'accent',
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill },
}));
