import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Typography } from './Typography';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** An empty, error or locked state. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <Typography role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered style={styles.message}>
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm, maxWidth: '100%' },
  message: { maxWidth: '100%' },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
});
