import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation';
import { EditableLibrary } from './EditableLibrary';
import { ReorderList } from './ReorderList';

export function ReorderScreen({ route }: ScreenProps<'Reorder'>): ReactNode {
  return (
    <EditableLibrary title="Reorder">
      {(library) => {
        const category = library.find(({ id }) => id === route.params.categoryId);
        const rows = (category?.behaviours ?? library).filter(({ archived }) => !archived);
        return (
          <Screen hasOwnList title="Reorder" subtitle={category?.name ?? 'Categories'}>
            <ReorderList table={category ? 'behaviourTypes' : 'categories'} storedRows={rows} />
          </Screen>
        );
      }}
    </EditableLibrary>
  );
}
