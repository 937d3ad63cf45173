import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chip } from '../components/Chip';
import type { TimePickerProps } from '../device/timePicker';
import { useTheme } from '../theme/theme';

/** The compact system control on iOS, and a chip that opens the system dialog on Android. */
export function TimePicker({
  label,
  value,
  formattedValue,
  uses24HourClock,
  onChange,
}: TimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const pickerProps = {
    mode: 'time',
    value,
    onValueChange: (_event: unknown, time: Date) => onChange(time),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Chip
        variant="tinted"
        label={formattedValue}
        aria-label={`${label}, ${formattedValue}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accent}
      themeVariant={scheme}
    />
  );
}
