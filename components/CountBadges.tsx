import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeCounts,
  formatSignedCount,
  POLARITIES,
  type Polarity,
  type PolarityCounts,
} from '@/domain/polarity';
import { spacing } from '@/theme/metrics';

import { Badge } from './ui/Badge';

export function CountBadge({ polarity, count }: { polarity: Polarity; count: number }): ReactNode {
  return (
    <Badge label={formatSignedCount(polarity, count)} tone={count > 0 ? polarity : 'neutral'} />
  );
}

export function CountBadges({ counts }: { counts: PolarityCounts }): ReactNode {
  return (
    <View accessible role="img" aria-label={describeCounts(counts)} style={styles.row}>
      {POLARITIES.map((polarity) => (
        <CountBadge key={polarity} polarity={polarity} count={counts[polarity]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
