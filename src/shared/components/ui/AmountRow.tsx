import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { StatusChip } from './StatusChip';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface AmountRowProps extends TouchableProps {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  subtitleLineCount?: number;
  amount?: string | null;
  chipLabel: string;
  chipTone: Tone;
}

/** An invoice or an upload in a list. Its height does not depend on whether it has an amount. */
export function AmountRow({
  leading,
  title,
  subtitle,
  subtitleLineCount = 1,
  amount,
  chipLabel,
  chipTone,
  style,
  ...props
}: AmountRowProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      aria-label={[title, subtitle, amount, chipLabel]
        .filter(Boolean)
        .join(', ')}
      {...props}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.fill}>
        <View style={[styles.line, styles.wrapping]}>
          <Text
            variant="bodyStrong"
            numberOfLines={isCompactLayout ? 2 : 1}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isCompactLayout ? 2 : subtitleLineCount}
            style={styles.fill}
          >
            {subtitle}
          </Text>
          <StatusChip label={chipLabel} tone={chipTone} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  // A very long amount moves under the title instead of squeezing it.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 0 },
  fill: { flex: 1, minWidth: 0 },
});
