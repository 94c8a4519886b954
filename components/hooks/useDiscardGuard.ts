import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useShowDialog } from '@/contexts/dialog';

/**
 * Asks before any navigation removes the screen while `isDirty`. Returns the function that
 * disables the guard: call it after a successful write, before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldRemove =
      isDisabledRef.current ||
      (await showDialog({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        actions: [{ label: 'Discard', value: true, variant: 'destructive' }],
        dismissLabel: 'Keep editing',
      }));
    if (shouldRemove) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
