import type { ColorToken } from '@/theme/palette';

/** Pairs of a content colour and the container colour behind it. */
export const TONES = {
  primary: { content: 'primary', container: 'surfaceVariant' },
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  positive: { content: 'positive', container: 'positiveContainer' },
  negative: { content: 'negative', container: 'negativeContainer' },
  premium: { content: 'premium', container: 'premiumContainer' },
} satisfies Record<string, { content: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof TONES;
