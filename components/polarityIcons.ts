import type { Polarity } from '@/domain/polarity';

import type { IconName } from './ui/Icon';

export const POLARITY_ICONS: Record<Polarity, IconName> = {
  positive: 'add-circle',
  negative: 'remove-circle',
};
