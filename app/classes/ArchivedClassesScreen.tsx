import type { ReactNode } from 'react';

import { ClassesByYear } from '@/components/ClassesByYear';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { SchoolClass } from '@/domain/schoolClass';
import { useClasses } from '@/queries/classes';

import type { ScreenProps } from '../navigation';

export function ArchivedClassesScreen({ navigation }: ScreenProps<'ArchivedClasses'>): ReactNode {
  const classesQuery = useClasses();

  function renderClasses(classes: SchoolClass[]): ReactNode {
    if (classes.length === 0) {
      return (
        <StateMessage
          icon="archive-outline"
          title="No archived classes"
          message="Archive a class at the end of the year to tidy your list and keep its logs."
        >
          <Button label="Back to my classes" onPress={navigation.goBack} />
        </StateMessage>
      );
    }
    return (
      <ClassesByYear
        classes={classes}
        onPress={({ id }) => navigation.navigate('ClassBoard', { classId: id })}
      />
    );
  }

  return (
    <Screen title="Archived classes">
      <QueryView query={classesQuery}>
        {(classes) => renderClasses(classes.filter(({ archived }) => archived))}
      </QueryView>
    </Screen>
  );
}
