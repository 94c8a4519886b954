import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { listBackups } from '@/backup/backupDirectory';
import { isExternalCopyOverdue, recordExternalCopy } from '@/backup/externalCopy';
import { useBackupManager } from '@/contexts/backup';
import { useDatabase } from '@/contexts/database';
import { useServices } from '@/contexts/services';
import { useToday } from '@/contexts/today';
import { addDefaultBehaviours } from '@/database/defaultBehaviours';
import { hasUserData } from '@/database/records';
import { updateSettings } from '@/database/settings';
import type { Polarity } from '@/domain/polarity';
import type { BackupSchedule } from '@/domain/settings';
import type { StoredBackup } from '@/domain/storedBackup';
import type { NotificationPermission } from '@/services/types';

import { refreshQueries, type Resource } from './queryClient';
import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Needs no database, so that the list is available when the database fails to open. */
export function useStoredBackups(): UseQueryResult<StoredBackup[]> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['storedBackups'],
    queryFn: () => listBackups(files),
    meta: { reads: ['backupFiles'] },
  });
}

export function useHasUserData(): UseQueryResult<boolean> {
  return useDatabaseQuery({
    key: ['hasUserData'],
    reads: ['classes', 'categories', 'behaviourTypes', 'settings'],
    load: hasUserData,
  });
}

export function useHasAutomaticBackupFailed(): UseQueryResult<boolean> {
  const manager = useBackupManager();
  return useQuery({
    queryKey: ['hasAutomaticBackupFailed'],
    queryFn: () => manager.hasAutomaticBackupFailed(),
    meta: { reads: ['settings'] },
  });
}

export function useIsExternalCopyOverdue(): UseQueryResult<boolean> {
  const { clock } = useServices();
  return useDatabaseQuery({
    key: ['isExternalCopyOverdue', useToday()],
    // Omits `logs`: a new log cannot be overdue, and saving one must not repeat this scan.
    reads: ['classes', 'students', 'settings'],
    load: (executor) => isExternalCopyOverdue(executor, clock.getNow()),
    keepsPreviousData: true,
  });
}

/** Refreshes with the backup files, which the scheduler marks as changed on each foreground. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notifications } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    meta: { reads: ['backupFiles'] },
  });
}

/** Also refreshes after a rejection, since a file may have changed before the failing step. */
function useBackupMutation<Input, Result>(
  writes: Resource[],
  mutationFn: (input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => refreshQueries(queryClient, writes) });
}

export function useCreateManualBackup(): Mutation<void, StoredBackup> {
  return useBackupMutation(['backupFiles', 'settings'], useBackupManager().createManualBackup);
}

export function useDeleteBackup(): Mutation<StoredBackup> {
  return useBackupMutation(['backupFiles'], useBackupManager().deleteBackup);
}

export function useRunBackupSchedule(): Mutation<void> {
  const manager = useBackupManager();
  const queryClient = useQueryClient();
  return useBackupMutation(['backupFiles'], async () => {
    if ((await manager.runSchedule()) !== 'notDue') await refreshQueries(queryClient, ['settings']);
  });
}

export function useSetBackupSchedule(): Mutation<BackupSchedule> {
  const database = useDatabase();
  const manager = useBackupManager();
  return useBackupMutation(['settings'], async (backupSchedule) => {
    await updateSettings(database, { backupSchedule });
    void manager.updateReminder();
  });
}

export function useRequestNotificationPermission(): Mutation<void> {
  const { notifications } = useServices();
  const manager = useBackupManager();
  return useBackupMutation(['backupFiles'], async () => {
    await notifications.requestPermission();
    void manager.updateReminder();
  });
}

export function useRecordExternalCopy(): Mutation<StoredBackup> {
  const { clock } = useServices();
  return useDatabaseMutation(['settings'], (transaction, backup) =>
    recordExternalCopy(transaction, backup, clock.getNow()),
  );
}

export function useAddDefaultBehaviours(): Mutation<Polarity> {
  const { createId } = useServices();
  return useDatabaseMutation(['categories', 'behaviourTypes'], (transaction, polarity) =>
    addDefaultBehaviours(transaction, createId, polarity),
  );
}
