import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import React, { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import type { DatePickerProps } from '../datePicker';

interface DateLimits {
  minimumDate?: Date;
  maximumDate?: Date;
}

function parseLimits({
  minimumDate,
  maximumDate,
}: DatePickerProps): DateLimits {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Opens the system dialog once; the component form would reopen it on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      ...parseLimits(props),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) =>
        props.onConfirm(formatCalendarDate(date)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

/** iOS has only an inline calendar, so this adds the dialog around it. */
function IosDatePicker(props: DatePickerProps): React.JSX.Element {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseISO(props.value));
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          onPress={props.onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            {...parseLimits(props)}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.buttons}>
            <Button
              label={props.cancelLabel}
              variant="secondary"
              onPress={props.onCancel}
              style={styles.button}
            />
            <Button
              label={props.confirmLabel}
              onPress={() => props.onConfirm(formatCalendarDate(date))}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    borderRadius: radii.sheet,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  button: { flex: 1 },
}));
