import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { QueryView } from '@/components/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { Typography } from '@/components/ui/Typography';
import { useShowDialog } from '@/contexts/dialog';
import { useShowToast } from '@/contexts/toast';
import { useToday } from '@/contexts/today';
import { BACKUP_KIND_LABELS, type StoredBackup } from '@/domain/storedBackup';
import { useDeleteBackup, useStoredBackups } from '@/queries/backups';
import { spacing } from '@/theme/metrics';

import type { ScreenProps } from '../navigation';
import { EXTERNAL_COPY_REASON, formatBackupDetails, formatBackupTime } from './backupText';
import { ExternalCopyButtons } from './ExternalCopyButtons';

export function BackupFileSheet({ navigation, route }: ScreenProps<'BackupFile'>): ReactNode {
  const { fileName, isNew } = route.params;
  const closeScreen = useCloseScreen();
  const today = useToday();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const deleteBackup = useDeleteBackup();
  const { data: backups, isError, refetch } = useStoredBackups();
  const match = backups && (backups.find((backup) => backup.fileName === fileName) ?? null);

  function closeWithToast(title: string): void {
    closeScreen();
    showToast({ title });
  }

  const deleteAction = useAsyncAction(async (backup: StoredBackup) => {
    const isConfirmed = await showDialog({
      title: 'Delete this backup?',
      message: `${formatBackupTime(backup.createdAt, today)} · ${BACKUP_KIND_LABELS[backup.kind]}\n\nYour current classes and logs stay as they are.`,
      actions: [{ label: 'Delete', value: true, variant: 'destructive' }],
    });
    if (!isConfirmed) return;
    await deleteBackup.mutateAsync(backup);
    closeWithToast('Backup deleted');
  });

  const timeText = match ? formatBackupTime(match.createdAt, today) : 'Backup';
  const heading = (
    <SheetHeading
      title={isNew ? 'Backup made' : timeText}
      subtitle={match ? formatBackupDetails(match) : undefined}
    />
  );

  return (
    <Sheet heading={heading}>
      <QueryView query={{ data: match, isError, refetch }}>
        {(backup) => (
          <>
            <Typography variant="secondary" color="textSecondary" style={styles.explanation}>
              {EXTERNAL_COPY_REASON} The file holds students’ names and notes, so keep it private.
              {Platform.OS === 'android' &&
                ' Save it in Documents or a new folder: Android doesn’t allow Downloads itself.'}
            </Typography>
            <ExternalCopyButtons backup={backup} onCopied={() => closeWithToast('Copy saved')} />
            {deleteAction.hasFailed && (
              <Notice tone="negative" message="The backup couldn’t be deleted. Try again." />
            )}
            {!isNew && (
              <View style={styles.rows}>
                <ListRow
                  icon="refresh-outline"
                  title="Restore this backup"
                  onPress={() => navigation.replace('Restore', { fileName })}
                />
                <DeleteRow title="Delete this backup" onPress={() => deleteAction.run(backup)} />
              </View>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.xs },
  // Cancels the rows' own padding, so that their icons align with the buttons.
  rows: { marginHorizontal: -spacing.lg },
});
