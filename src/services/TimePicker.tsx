/** The system's time picker: a compact control on iOS, and a dialog on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../types/services/reminders';

export function TimePicker({
  label,
  value,
  onChange,
  uses24HourClock,
  renderButton,
}: TimePickerProps) {
  // The picker edits an instant. In UTC every clock time exists, whatever the phone's zone.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock ?? undefined }),
    );
  }
  return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
}
