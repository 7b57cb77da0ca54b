import '../../../../test/nativeLibraries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

const props = {
  value: '2026-03-01',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const calendar = Platform.select({
  ios: {
    getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirmDate(date) {
      fireEvent(
        screen.UNSAFE_getByType('DateTimePicker'),
        'valueChange',
        {},
        date,
      );
      fireEvent.press(screen.getByText('Done'));
    },
    cancelDialog: () => fireEvent.press(screen.getByText('Cancel')),
  },
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: date => calendar.getProps().onValueChange({}, date),
    cancelDialog: () => calendar.getProps().onDismiss(),
  },
});

test('dates reach the calendar as local midnights', () => {
  render(<DatePicker {...props} minimumDate="2026-02-01" />);
  expect(calendar.getProps()).toMatchObject({
    value: new Date(2026, 2, 1),
    minimumDate: new Date(2026, 1, 1),
  });
});

test('a date confirmed late in the day keeps its calendar date', () => {
  render(<DatePicker {...props} />);
  calendar.confirmDate(new Date(2026, 2, 31, 23, 59));
  expect(props.onConfirm).toHaveBeenCalledWith('2026-03-31');
});

test('cancellation confirms nothing', () => {
  render(<DatePicker {...props} />);
  calendar.cancelDialog();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
