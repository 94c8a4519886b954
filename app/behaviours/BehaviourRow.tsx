import type { ReactNode } from 'react';

import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Polarity } from '@/domain/polarity';

export function BehaviourRow({
  polarity,
  ...props
}: ListRowProps & { polarity: Polarity }): ReactNode {
  return (
    <ListRow
      aria-label={[props.title, props.value, props.subtitle, polarity].filter(Boolean).join(', ')}
      leading={<Icon name={POLARITY_ICONS[polarity]} color={polarity} />}
      {...props}
    />
  );
}
