import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, format, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import { combineDateAndTime, parseCalendarDate, toCalendarDate } from '@/domain/wallClock';
import { darkPalette, lightPalette } from '@/theme/palette';

import type { DateTimePickerProps } from './types';

type Mode = DateTimePickerProps['mode'];

/** Carries a time of day in a `Date`. No zone changes its clocks on this date. */
const REFERENCE_DATE = '2020-01-15';
const MONDAY = 1;

function getNativeProps({ mode, value, maximumDate }: DateTimePickerProps): {
  mode: Mode;
  value: Date;
  maximumDate?: Date;
} {
  if (mode === 'time') return { mode, value: parseISO(combineDateAndTime(REFERENCE_DATE, value)) };
  return {
    mode,
    value: parseCalendarDate(value),
    maximumDate: maximumDate ? endOfDay(parseCalendarDate(maximumDate)) : undefined,
  };
}

function formatValue(date: Date, mode: Mode): string {
  return mode === 'date' ? toCalendarDate(date) : format(date, 'HH:mm');
}

function InlinePicker(props: DateTimePickerProps): ReactNode {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return (
    <NativePicker
      {...getNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={palette.primary}
      accessibilityLabel={props.label}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => props.onChange(formatValue(date, props.mode))}
    />
  );
}

/** The library's Android component reopens whenever a callback changes, so this calls `open`. */
function DialogPicker(props: DateTimePickerProps): ReactNode {
  const closeDialog = useEffectEvent((date?: Date) => {
    if (date) props.onChange(formatValue(date, props.mode));
    props.onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
