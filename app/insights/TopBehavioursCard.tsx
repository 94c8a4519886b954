import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/CountBadges';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { formatSignedCount } from '@/domain/polarity';
import type { BehaviourCount } from '@/domain/summary';
import { spacing } from '@/theme/metrics';

import { CountBar } from './CountBar';

const TOP_BEHAVIOUR_COUNT = 5;

/** `behaviours` is ordered most frequent first. */
export function TopBehavioursCard({ behaviours }: { behaviours: BehaviourCount[] }): ReactNode {
  const maxCount = Math.max(...behaviours.map(({ count }) => count));
  return (
    <Card title="Top behaviours">
      {behaviours
        .slice(0, TOP_BEHAVIOUR_COUNT)
        .map(({ behaviourTypeId, name, polarity, count }, index) => (
          <View
            key={`${behaviourTypeId} ${polarity}`}
            accessible
            role="group"
            aria-label={`${index + 1}. ${name}, ${formatSignedCount(polarity, count)}`}
            style={styles.row}
          >
            <View style={styles.rowText}>
              <Typography variant="secondary" style={styles.name}>
                {name}
              </Typography>
              <CountBadge polarity={polarity} count={count} />
            </View>
            <CountBar counts={{ [polarity]: count }} maxCount={maxCount} />
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  rowText: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
