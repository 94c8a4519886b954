import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatLogCount, formatTimeSlot, type Heatmap, type TimeSlot } from '@/domain/heatmap';
import type { Polarity } from '@/domain/polarity';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme/metrics';

import { HeatmapGrid } from './HeatmapGrid';

interface HeatmapCardsProps {
  heatmap: Heatmap;
  polarity: Polarity | null;
  onSelect?(slot: TimeSlot): void;
}

function BusiestSlotRow({ heatmap, polarity, onSelect }: HeatmapCardsProps): ReactNode {
  const [busiestCell, ...tiedCells] = heatmap.busiestCells;
  if (!busiestCell) return null;
  const { logCount, ...slot } = busiestCell;
  const tie =
    tiedCells.length > 0 ? `, tied with ${formatCount(tiedCells.length, 'other time')}` : '';
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name="flame-outline" tone={polarity ?? 'primary'} />}
        title={`Most on ${formatTimeSlot(slot)}`}
        subtitle={`${formatLogCount(logCount, polarity)}${tie}`}
        onPress={onSelect && (() => onSelect(slot))}
      />
    </RowGroup>
  );
}

/** The sentence that names the busiest slot, and the grid. */
export function HeatmapCards(props: HeatmapCardsProps): ReactNode {
  return (
    <>
      <BusiestSlotRow {...props} />
      <Card style={styles.gridCard}>
        <HeatmapGrid {...props} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  gridCard: { paddingVertical: spacing.md, paddingHorizontal: 10 },
});
