import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { useBehaviourLibrary } from '@/queries/behaviours';
import { useIsPlus } from '@/queries/entitlement';

interface EditableLibraryProps {
  title: string;
  children(library: CategoryWithBehaviours[]): ReactNode;
}

/** Loads the library for a screen that changes it, and locks that screen if Plus lapses. */
export function EditableLibrary({ title, children }: EditableLibraryProps): ReactNode {
  const navigation = useNavigation();
  const libraryQuery = useBehaviourLibrary();
  const isPlus = useIsPlus();
  if (isPlus)
    return (
      <QueryScreen title={title} query={libraryQuery}>
        {children}
      </QueryScreen>
    );
  return (
    <Screen title={title}>
      <StateMessage
        icon="lock-closed-outline"
        tone="premium"
        title="Editing needs Plus"
        message="You can still log every behaviour in your library."
      >
        <Button label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
      </StateMessage>
    </Screen>
  );
}
