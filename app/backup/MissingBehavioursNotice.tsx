import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/contexts/toast';
import { getLoggableBehaviours } from '@/domain/behaviour';
import { POLARITY_LABELS, type Polarity } from '@/domain/polarity';
import { useAddDefaultBehaviours } from '@/queries/backups';
import { useBehaviourLibrary } from '@/queries/behaviours';

/** A restore adds no records, and only Plus can edit the library, so this action is free. */
export function MissingBehavioursNotice({ polarity }: { polarity: Polarity }): ReactNode {
  const library = useBehaviourLibrary().data;
  const addBehaviours = useAddDefaultBehaviours();
  const showToast = useShowToast();
  const addAction = useAsyncAction(async () => {
    await addBehaviours.mutateAsync(polarity);
    showToast({ title: `${POLARITY_LABELS[polarity]} behaviours added` });
  }, useShowSaveError());

  if (!library || getLoggableBehaviours(library, polarity).length > 0) return null;
  return (
    <Notice
      title={`No ${polarity} behaviours to log`}
      message="The backup you restored had none in use. You can add the default ones."
      actions={[{ label: 'Add defaults', onPress: addAction.run }]}
    />
  );
}
