import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadges } from '@/components/CountBadges';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Typography } from '@/components/ui/Typography';
import {
  getPositivePercent,
  getTotalCount,
  sumCounts,
  type PolarityCounts,
} from '@/domain/polarity';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme/metrics';

export function TodayCard({ countsByClass }: { countsByClass: PolarityCounts[] }): ReactNode {
  const counts = sumCounts(countsByClass);
  const logCount = getTotalCount(counts);
  const classCount = countsByClass.filter((classCounts) => getTotalCount(classCounts) > 0).length;
  return (
    <Card style={styles.card}>
      <ProgressRing size="large" percent={getPositivePercent(counts)} />
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {logCount > 0 ? 'Positive today' : 'Nothing logged today'}
        </Typography>
        {logCount > 0 && <CountBadges counts={counts} />}
        <Typography variant="secondary" color="textSecondary">
          {logCount > 0
            ? `${formatCount(logCount, 'log')} in ${formatCount(classCount, 'class', 'classes')}`
            : 'Open a class and swipe a student to start.'}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  text: { flex: 1, gap: 6 },
});
