import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePalette } from '@/contexts/palette';
import type { DateTimePickerProps } from '@/services/types';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? (maximumDate ?? '9999-12-31') : undefined}
      required
      // A native picker never reports an incomplete or out-of-range value.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: MIN_TOUCH_SIZE,
        padding: `0 ${spacing.lg}px`,
        border: `1px solid ${palette.primary}`,
        borderRadius: radius.control,
        backgroundColor: palette.surface,
        color: palette.text,
        colorScheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
