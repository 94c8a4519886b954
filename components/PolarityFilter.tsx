import type { ReactNode } from 'react';

import { POLARITIES, POLARITY_LABELS, type Polarity } from '@/domain/polarity';

import { SegmentedControl, type Segment } from './ui/SegmentedControl';

const SEGMENTS: Segment<Polarity | null>[] = [
  { value: null, label: 'All' },
  ...POLARITIES.map((polarity) => ({ value: polarity, label: POLARITY_LABELS[polarity] })),
];

interface PolarityFilterProps {
  /** Null selects both polarities. */
  value: Polarity | null;
  onChange(polarity: Polarity | null): void;
}

export function PolarityFilter(props: PolarityFilterProps): ReactNode {
  return <SegmentedControl label="Kind of behaviour" segments={SEGMENTS} {...props} />;
}
