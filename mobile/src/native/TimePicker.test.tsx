import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date('2027-01-08T16:00:00');

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <TimePicker
      uses24HourClock
      label="Time"
      value={value}
      formattedValue="16:00"
      onChange={onChange}
    />,
  );
  return onChange;
}

test('on Android a press opens the dialog in the clock format of the device', () => {
  renderPicker('android');
  fireEvent.press(screen.getByRole('button', { name: 'Time, 16:00' }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', value, is24Hour: true }),
  );
});

test('on iOS the inline control reports the chosen time', () => {
  const onChange = renderPicker('ios');
  const chosenTime = new Date('2027-01-08T17:30:00');
  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, chosenTime);
  expect(onChange).toHaveBeenCalledWith(chosenTime);
});
