import { SHEET_OPTIONS, Stack } from '../navigation';
import { BackupFileSheet } from './BackupFileSheet';
import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = {
  Backup: undefined;
  /** `isNew` marks the backup that "Back up now" has just made. */
  BackupFile: { fileName: string; isNew: boolean };
  /** `fileName` selects a listed backup. */
  Restore: { fileName: string } | undefined;
};

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="BackupFile" component={BackupFileSheet} options={SHEET_OPTIONS} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
