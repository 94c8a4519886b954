import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useShowDialog } from '@/contexts/dialog';

import { useCloseScreen, type CloseScreen } from './useCloseScreen';

/**
 * Asks before any navigation removes the screen while `isDirty`. Returns a function that
 * closes the screen without asking: call it after a successful write.
 */
export function useDiscardGuard(isDirty: boolean): CloseScreen {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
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

  return (action) => {
    isDisabledRef.current = true;
    closeScreen(action);
  };
}
