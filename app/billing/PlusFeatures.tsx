import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';

const FEATURES: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'grid-outline', title: 'Heatmaps', detail: 'See when behaviour clusters' },
  { icon: 'stats-chart-outline', title: 'Charts in reports', detail: 'Trends and top behaviours' },
  { icon: 'image-outline', title: 'Your school’s logo', detail: 'And no upgrade footer' },
  { icon: 'list-outline', title: 'Your own behaviours', detail: 'Add, rename and reorder' },
];

export function PlusFeatures(): ReactNode {
  return (
    <Card>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.feature}>
          <IconTile name={icon} tone="premium" size={40} />
          <View style={styles.text}>
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {detail}
            </Typography>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
