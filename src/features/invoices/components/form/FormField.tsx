import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { TextField } from '../../../../shared/components/ui';
import type { TextFieldProps } from '../../../../shared/components/ui';
import type { FormValues } from '../../utils/formSchema';

/** The iOS decimal pad has no minus sign, which credit notes and discounts need. */
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FormFieldProps extends TextFieldProps {
  name: FieldPathByValue<FormValues, string>;
  /** Tells screen readers which line the field belongs to. */
  groupLabel?: string;
}

/** A text field bound to the invoice form. `onChangeText` runs before the form takes the text. */
export function FormField({
  name,
  label,
  groupLabel,
  onChangeText,
  ...props
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<FormValues, typeof name>({
    name,
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      label={label}
      aria-label={
        groupLabel === undefined
          ? label
          : t('invoices.form.groupedField', { group: groupLabel, field: label })
      }
      value={field.value}
      error={fieldState.error?.message}
      enterKeyHint="done"
      onBlur={field.onBlur}
      onChangeText={text => {
        onChangeText?.(text);
        field.onChange(text);
      }}
    />
  );
}

export function NumberField(props: FormFieldProps): ReactElement {
  return (
    <FormField
      keyboardType={NUMBER_KEYBOARD}
      autoCorrect={false}
      style={styles.number}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
