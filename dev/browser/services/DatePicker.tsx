import React, { useState } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../../../src/services/device';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): React.JSX.Element {
  const [date, setDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            type="date"
            aria-label="Date picker"
            value={date}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setDate(event.target.value)}
          />
          <Button
            title={confirmLabel}
            disabled={date === ''}
            onPress={() => onConfirm(date)}
          />
          <Button title={cancelLabel} color="gray" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#0008',
  },
  dialog: { gap: 12, padding: 20, borderRadius: 14, backgroundColor: 'white' },
});
