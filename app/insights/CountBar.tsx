import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { POLARITIES, type PolarityCounts } from '@/domain/polarity';

const BAR_HEIGHT = 8;

interface CountBarProps {
  counts: Partial<PolarityCounts>;
  /** The total that fills the whole width. */
  maxCount: number;
}

/** Decorative: the counts are in the text beside it. */
export function CountBar({ counts, maxCount }: CountBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.bar}>
      {POLARITIES.map((polarity) => {
        const count = counts[polarity];
        if (!count) return null;
        return (
          <View
            key={polarity}
            style={[
              styles.segment,
              { width: `${(100 * count) / maxCount}%`, backgroundColor: palette[polarity] },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: {
    flexShrink: 1,
    minWidth: BAR_HEIGHT / 2,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
});
