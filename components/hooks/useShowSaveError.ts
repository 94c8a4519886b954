import { useShowToast } from '@/contexts/toast';

/** Returns the error handler for a write that has no form in which to show the failure. */
export function useShowSaveError(): () => void {
  const showToast = useShowToast();
  return () =>
    showToast({
      kind: 'error',
      title: 'Nothing was changed',
      detail: 'Your phone may be out of storage.',
    });
}
