import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import TimePicker from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Renders the control and returns the options that the native picker receives. */
function openPicker(props) {
  render(<TimePicker time="18:30" is24HourFormat {...props} />);
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.lastCall[0];
  }
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each(['00:00', '09:05', '23:59'])('shows %s in the picker', time => {
  const { value, timeZoneName } = openPicker({ time });

  expect(
    value.toLocaleTimeString('en-GB', {
      timeZone: timeZoneName,
      timeStyle: 'short',
    }),
  ).toBe(time);
});

test('never passes the timestamp 0, which iOS ignores', () => {
  expect(openPicker({ time: '00:00' }).value.getTime()).not.toBe(0);
});

test('reports the chosen time whatever its date', () => {
  const onChange = jest.fn();

  openPicker({ onChange }).onValueChange({}, new Date('2027-03-28T02:30:15Z'));

  expect(onChange.mock.calls).toEqual([['02:30']]);
});

if (Platform.OS === 'android') {
  test.each([
    ['Time, 18:30', true],
    ['Time, 6:30 PM', false],
  ])('labels the button "%s"', (name, is24HourFormat) => {
    openPicker({ is24HourFormat });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([true, false])('opens the dialog with is24Hour %s', is24Hour => {
    expect(openPicker({ is24HourFormat: is24Hour })).toMatchObject({
      is24Hour,
    });
  });
}
