import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { spacing, useTheme } from '../../../theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export interface SelectOption<Value extends string = string> {
  label: string;
  value: Value;
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  /** What the user sees and taps, such as a `Row` without `onPress`. Defaults to a form field. */
  children?: ReactNode;
}

/** Opens the platform's picker, which lies invisibly over the visible control. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  children,
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  // The iOS wheel reports every value that it passes, so it commits only when it closes.
  const [wheelValue, setWheelValue] = useState<Value>();

  const valueLabel = options.find(option => option.value === value)?.label;

  function commitWheelValue(): void {
    if (wheelValue !== undefined && wheelValue !== value) {
      onChange(wheelValue);
    }
    setWheelValue(undefined);
  }

  return (
    <View>
      <View aria-hidden={error === undefined}>
        {children ?? (
          <FieldFrame label={label} error={error} hint={hint}>
            <View style={styles.fieldContent}>
              <Text numberOfLines={1} style={styles.fieldValue}>
                {valueLabel}
              </Text>
              <Icon name="chevron-down" size={20} color="textSecondary" />
            </View>
          </FieldFrame>
        )}
      </View>
      <PickerSelect
        items={[...options]}
        value={wheelValue ?? value}
        placeholder={{}}
        onValueChange={Platform.OS === 'ios' ? setWheelValue : onChange}
        onClose={commitWheelValue}
        darkTheme={isDark}
        doneText={t('common.done')}
        pickerProps={{ accessibilityLabel: label, prompt: label }}
        touchableWrapperProps={{
          accessibilityLabel: label,
          accessibilityValue: { text: valueLabel },
          role: 'combobox',
          style: styles.fill,
        }}
        textInputProps={{ pointerEvents: 'none' }}
        style={pickerStyles}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fieldContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  fieldValue: { flex: 1 },
});

// Screen readers skip a view whose opacity is exactly 0.
const invisibleInput = {
  width: '100%',
  height: '100%',
  opacity: 0.01,
} as const;

const pickerStyles = StyleSheet.create({
  viewContainer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  inputIOS: invisibleInput,
  inputAndroid: invisibleInput,
  inputWeb: { ...invisibleInput, opacity: 0 },
  chevronContainer: { opacity: 0 },
});
