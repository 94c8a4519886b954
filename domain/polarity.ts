import { formatNumber } from './text';

export const POLARITIES = ['positive', 'negative'] as const;
export type Polarity = (typeof POLARITIES)[number];

export type PolarityCounts = Record<Polarity, number>;

export const POLARITY_LABELS: Record<Polarity, string> = {
  positive: 'Positive',
  negative: 'Negative',
};

export const POLARITY_SIGNS: Record<Polarity, string> = { positive: '+', negative: '−' };

export function getTotalCount(counts: PolarityCounts): number {
  return counts.positive + counts.negative;
}

export function sumCounts(countsList: PolarityCounts[]): PolarityCounts {
  return {
    positive: countsList.reduce((sum, counts) => sum + counts.positive, 0),
    negative: countsList.reduce((sum, counts) => sum + counts.negative, 0),
  };
}

/** Returns a whole percentage, or null without logs. 0 and 100 mean exactly none and all. */
export function getPositivePercent(counts: PolarityCounts): number | null {
  if (getTotalCount(counts) === 0) return null;
  if (counts.positive === 0) return 0;
  if (counts.negative === 0) return 100;
  const percent = Math.round((100 * counts.positive) / getTotalCount(counts));
  return Math.min(99, Math.max(1, percent));
}

/** Formats a count with its sign: "+3", "−1". */
export function formatSignedCount(polarity: Polarity, count: number): string {
  return `${POLARITY_SIGNS[polarity]}${formatNumber(count)}`;
}

/** Formats counts for an accessibility label, in the order of the visible badges: "+3, −1". */
export function describeCounts(counts: PolarityCounts): string {
  return POLARITIES.map((polarity) => formatSignedCount(polarity, counts[polarity])).join(', ');
}
