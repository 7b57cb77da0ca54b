import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean | 'mixed';
  onPress: () => void;
  leading?: ReactNode;
}

function getIndicatorIcon(
  role: OptionRowProps['role'],
  isChecked: OptionRowProps['isChecked'],
): IconName {
  if (role === 'radio') {
    return isChecked ? 'radiobox-marked' : 'radiobox-blank';
  }
  if (isChecked === 'mixed') {
    return 'minus-box';
  }
  return isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

/** One choice of a list in a sheet. */
export function OptionRow({
  label,
  description,
  role,
  isChecked,
  onPress,
  leading,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.label}>
        <Text variant={isChecked ? 'bodyStrong' : 'body'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <Icon
        name={getIndicatorIcon(role, isChecked)}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
});
