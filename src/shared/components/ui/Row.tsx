import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Keeps each text on one line and elides its middle, as suits an e-mail address. */
  isTruncated?: boolean;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`, usually with an `Avatar`. The title is then emphasized. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  isTruncated = false,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled,
  accessibilityLabel,
}: RowProps): ReactElement {
  const ellipsizeMode = isTruncated ? 'middle' : 'tail';
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      )}
      <View style={styles.titles}>
        <Text
          variant={leading ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={isTruncated ? 1 : 2}
          ellipsizeMode={ellipsizeMode}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isTruncated ? 1 : undefined}
            ellipsizeMode={ellipsizeMode}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing ??
        (hasChevron && (
          <Icon name="chevron-right" size={20} color="textSecondary" />
        ))}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={
        accessibilityLabel ??
        [title, subtitle, value].filter(Boolean).join(', ')
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
});
