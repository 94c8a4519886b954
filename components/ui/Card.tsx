import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Typography } from './Typography';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title, such as a legend. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Typography role="heading" variant="bodyStrong">
            {title}
          </Typography>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
