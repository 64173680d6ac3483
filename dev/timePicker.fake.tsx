/** Stands in for the time dialog: the button opens a field that takes `HH:mm`. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../src/components/ui/TextField';
import type { TimePickerProps } from '../src/types/services/reminders';

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function FakeTimePicker({ label, value, onChange, renderButton }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function submitIfComplete(text: string): void {
    if (!CLOCK_TIME_PATTERN.test(text)) return;
    setIsOpen(false);
    onChange(text);
  }

  if (!isOpen) return renderButton(() => setIsOpen(true));
  return (
    <TextField
      autoFocus
      isLabelHidden
      label={label}
      placeholder={value}
      onChangeText={submitIfComplete}
      onBlur={() => setIsOpen(false)}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { width: 104, textAlign: 'center' },
});
