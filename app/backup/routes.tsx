export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
};

export const backupScreens = <></>;
