import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './createStyles';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { alignSelf: 'stretch', borderRadius: 4, backgroundColor: palette.outline },
  bar: { height: 8, borderRadius: 4, backgroundColor: palette.primary },
}));
