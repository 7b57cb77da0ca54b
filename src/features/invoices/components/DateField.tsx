import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../services/device';
import {
  FieldFrame,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../shared/components/ui';
import { formatDate, toCalendarDate } from '../../../shared/utils';
import type { CalendarDate } from '../../../shared/utils';
import { spacing } from '../../../theme';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const [isPicking, setIsPicking] = useState(false);
  const text =
    value === null ? t('invoices.form.chooseDate') : formatDate(value);
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame label={label} isFocused={isPicking}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
        style={[styles.value, !isClearable && styles.padded]}
      >
        <Text
          color={value === null ? 'textSecondary' : 'text'}
          style={styles.text}
        >
          {text}
        </Text>
        {!isClearable && (
          <Icon name="calendar-blank-outline" size={18} color="textSecondary" />
        )}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          accessibilityLabel={t('invoices.form.clearDate', { field: label })}
          onPress={onClear}
        />
      )}
      {isPicking && (
        <DatePicker
          value={value ?? toCalendarDate(new Date())}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsPicking(false)}
          onConfirm={date => {
            setIsPicking(false);
            onChange(date);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  padded: { paddingRight: spacing.md },
  text: { flex: 1 },
});
