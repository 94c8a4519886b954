import type { ReactNode } from 'react';

import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { useRestoreBehaviour, useSetCategoryArchived } from '@/queries/behaviours';

import type { ScreenProps } from '../navigation';
import { BehaviourRow } from './BehaviourRow';
import { EditableLibrary } from './EditableLibrary';

function ArchivedRows({ category }: { category: CategoryWithBehaviours }): ReactNode {
  const onError = useShowSaveError();
  const restoreBehaviour = useRestoreBehaviour();
  const restoreCategory = useSetCategoryArchived(false);
  const rowProps = {
    hasChevron: false,
    value: 'Bring back',
    trailing: <Icon name="arrow-undo-outline" color="primary" size={20} />,
  };
  return (
    <RowGroup title={category.name}>
      {category.archived && (
        <ListRow
          {...rowProps}
          title="Whole category"
          aria-label={`Whole category, Bring back ${category.name}`}
          onPress={() => restoreCategory.mutate(category, { onError })}
        />
      )}
      {category.behaviours
        .filter(({ archived }) => archived)
        .map((behaviour) => (
          <BehaviourRow
            {...rowProps}
            key={behaviour.id}
            title={behaviour.name}
            polarity={behaviour.polarity}
            aria-label={`${behaviour.name}, Bring back`}
            onPress={() => restoreBehaviour.mutate(behaviour, { onError })}
          />
        ))}
    </RowGroup>
  );
}

export function ArchivedBehavioursScreen({
  navigation,
}: ScreenProps<'ArchivedBehaviours'>): ReactNode {
  return (
    <EditableLibrary title="Archived">
      {(library) => {
        const categories = library.filter(
          (category) => category.archived || category.behaviours.some(({ archived }) => archived),
        );
        return (
          <Screen title="Archived" subtitle="Still in summaries and reports">
            {categories.map((category) => (
              <ArchivedRows key={category.id} category={category} />
            ))}
            {categories.length === 0 && (
              <StateMessage
                icon="archive-outline"
                title="Nothing archived"
                message="A deleted behaviour that has logs waits here until you want it back."
              >
                <Button label="Back to the library" onPress={navigation.goBack} />
              </StateMessage>
            )}
          </Screen>
        );
      }}
    </EditableLibrary>
  );
}
