import { useNavigation } from '@react-navigation/native';

import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { useShowToast } from '@/contexts/toast';
import type { LogInput } from '@/database/logs';
import type { BehaviourType } from '@/domain/behaviour';
import { useCreateLogs, useDeleteLogs } from '@/queries/logs';

type SaveLog = (input: LogInput & { behaviour: BehaviourType }, subject: string) => Promise<void>;

/** Returns a function that writes the logs and shows the toast with Add note and Undo. */
export function useSaveLog(): SaveLog {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const createLogs = useCreateLogs();
  const deleteLogs = useDeleteLogs();

  return async (input, subject) => {
    const logIds = (await createLogs.mutateAsync(input)).map(({ id }) => id);
    const behaviourName = input.behaviour.name;
    const addNote = {
      label: 'Add note',
      onPress: () => navigation.navigate('LogNote', { logIds, subject, behaviourName }),
    };
    const undo = {
      label: 'Undo',
      onPress: () => deleteLogs.mutateAsync(logIds).catch(showSaveError),
    };
    showToast({
      title: subject,
      detail: behaviourName,
      kind: input.behaviour.polarity === 'positive' ? 'success' : 'negative',
      actions: input.note === null ? [addNote, undo] : [undo],
    });
  };
}
