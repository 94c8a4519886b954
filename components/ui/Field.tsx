import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export interface FieldText {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

/** Lays out a form control between its label and its hint or error. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography variant="secondaryStrong" color="textSecondary">
        {label}
      </Typography>
      {children}
      {error ? (
        <Typography role="alert" variant="secondary" color="negative">
          {error}
        </Typography>
      ) : (
        !!hint && (
          <Typography variant="secondary" color="textSecondary">
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

export const useFieldStyles = createStyles((palette) => ({
  field: { gap: 6 },
  control: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.negative },
}));
