import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatLogCount, formatTimeSlot } from '@/domain/heatmap';
import { formatCount } from '@/domain/text';

import { HeatmapGrid, type HeatmapGridProps } from './HeatmapGrid';

/** An en dash and a word joiner, which keeps a span of hours on one line. */
const NON_BREAKING_DASH = '–\u2060';

function BusiestSlotRow({ heatmap, polarity, onSelect }: HeatmapGridProps): ReactNode {
  const [busiestCell, ...tiedCells] = heatmap.busiestCells;
  if (!busiestCell) return null;
  const { logCount, ...slot } = busiestCell;
  const tie =
    tiedCells.length > 0 ? `, tied with ${formatCount(tiedCells.length, 'other time')}` : '';
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name="flame-outline" tone={polarity ?? 'primary'} />}
        title={`Most on ${formatTimeSlot(slot).replace('–', NON_BREAKING_DASH)}`}
        subtitle={`${formatLogCount(logCount, polarity)}${tie}`}
        onPress={onSelect && (() => onSelect(slot))}
      />
    </RowGroup>
  );
}

/** The sentence that names the busiest slot, and the grid. */
export function HeatmapCards(props: HeatmapGridProps): ReactNode {
  return (
    <>
      <BusiestSlotRow {...props} />
      <HeatmapGrid {...props} />
    </>
  );
}
