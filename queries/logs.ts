import { useServices } from '@/contexts/services';
import { createLogs, deleteLogs, editLogs, type LogInput } from '@/database/logs';
import type { BehaviourLog } from '@/domain/behaviourLog';
import type { LogEdit } from '@/domain/logEdit';

import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';

export function useCreateLogs(): Mutation<LogInput, BehaviourLog[]> {
  const services = useServices();
  return useDatabaseMutation(['logs'], (transaction, input) =>
    createLogs(transaction, services, input),
  );
}

export function useEditLogs(): Mutation<{ logIds: string[]; edit: LogEdit }> {
  const services = useServices();
  return useDatabaseMutation(['logs'], (transaction, { logIds, edit }) =>
    editLogs(transaction, services, logIds, edit),
  );
}

export function useDeleteLogs(): Mutation<string[]> {
  return useDatabaseMutation(['logs'], deleteLogs);
}
