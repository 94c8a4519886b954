import type { ReactNode } from 'react';

import { ListRow } from './ui/ListRow';

export function DeleteRow({ title, onPress }: { title: string; onPress(): void }): ReactNode {
  return (
    <ListRow
      icon="trash-outline"
      tone="negative"
      title={title}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
