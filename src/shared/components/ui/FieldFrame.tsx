import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and error message around a form control. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <Text variant="captionStrong">{label}</Text>}
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
