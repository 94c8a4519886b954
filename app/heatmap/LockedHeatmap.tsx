import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlusBadge } from '@/components/PlusBadge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { buildHeatmap } from '@/domain/heatmap';
import { spacing } from '@/theme/metrics';

import { HeatmapCards } from './HeatmapCards';

/** Maps each hour to its counts from Monday to Friday. */
const EXAMPLE_COUNTS = {
  8: [1, 0, 1, 0, 0],
  9: [2, 4, 1, 2, 1],
  10: [1, 2, 2, 5, 2],
  11: [4, 1, 0, 2, 4],
  12: [0, 1, 1, 0, 1],
  13: [5, 4, 6, 5, 9],
  14: [4, 8, 3, 6, 14],
  15: [1, 2, 0, 1, 3],
};

const EXAMPLE_HEATMAP = buildHeatmap(
  Object.entries(EXAMPLE_COUNTS).flatMap(([hour, counts]) =>
    counts.map((logCount, weekday) => ({ weekday, hour: Number(hour), logCount })),
  ),
);

export function LockedHeatmap({ subject }: { subject: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Heatmap"
      subtitle={subject}
      actions={<PlusBadge />}
      footer={
        <Button label="Upgrade" icon="sparkles" onPress={() => navigation.navigate('Paywall')} />
      }
    >
      <Notice
        tone="premium"
        icon="lock-closed"
        title="Heatmaps are part of Plus"
        message="See which days and times behaviour clusters, from the logs you already have."
      />
      <SectionLabel>Example, not your logs</SectionLabel>
      <View
        accessible
        role="img"
        aria-label="Example heatmap of negative logs by weekday and hour"
        style={styles.example}
      >
        <HeatmapCards heatmap={EXAMPLE_HEATMAP} polarity="negative" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ example: { gap: spacing.md } });
