import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useServices } from '@/contexts/services';
import { useToday } from '@/contexts/today';
import { formatCalendarDate, type CalendarDate } from '@/domain/wallClock';
import { spacing } from '@/theme/metrics';

import { Field, useFieldStyles, type FieldText } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DateTimeFieldProps extends FieldText {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, by `mode`. Only a date can be null. */
  value: string | null;
  maximumDate?: CalendarDate;
  onChange(value: string): void;
}

function formatValue(mode: 'date' | 'time', value: string | null): string {
  if (value === null) return 'Choose a date';
  return mode === 'date' ? formatCalendarDate(value, 'shortWeekdayYear') : value;
}

/** Give it the full row: on iOS the picker expands inline under the field. */
export function DateTimeField({
  mode,
  value,
  maximumDate,
  onChange,
  ...text
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatValue(mode, value);

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports no change for the date that it already shows. Android's dialog does.
    if (value === null && Platform.OS !== 'android') onChange(today);
    setIsOpen(!isOpen);
  }

  return (
    <Field {...text}>
      <Touchable
        label={`${text.label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[
          fieldStyles.control,
          styles.control,
          isOpen && fieldStyles.focused,
          !!text.error && fieldStyles.invalid,
        ]}
      >
        <Typography color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {valueText}
        </Typography>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="primary" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={text.label}
          value={value ?? today}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
