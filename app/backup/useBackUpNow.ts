import { useNavigation } from '@react-navigation/native';

import { useAsyncAction, type AsyncAction } from '@/components/hooks/useAsyncAction';
import { useShowDialog } from '@/contexts/dialog';
import { useShowToast } from '@/contexts/toast';
import { useCreateManualBackup } from '@/queries/backups';

const FAILURE_TITLE = 'The backup didn’t finish';
const FAILURE_MESSAGE =
  'Your records and earlier backups are safe. Free up some storage, then try again.';

/** Makes a manual backup, then offers Save and Share unless the teacher has left the screen. */
export function useBackUpNow(): AsyncAction<[]> {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const createBackup = useCreateManualBackup();

  return useAsyncAction(
    async () => {
      const { fileName } = await createBackup.mutateAsync();
      if (navigation.isFocused()) navigation.navigate('BackupFile', { fileName, isNew: true });
      else showToast({ title: 'Backup made', detail: 'Open Backup to save a copy.' });
    },
    () => {
      if (navigation.isFocused()) {
        const text = { title: FAILURE_TITLE, message: FAILURE_MESSAGE };
        void showDialog({ ...text, actions: [], dismissLabel: 'OK' });
      } else {
        showToast({ kind: 'error', title: FAILURE_TITLE, detail: FAILURE_MESSAGE });
      }
    },
  );
}
