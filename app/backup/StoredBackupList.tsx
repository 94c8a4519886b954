import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useToday } from '@/contexts/today';
import type { BackupKind, StoredBackup } from '@/domain/storedBackup';

import { formatBackupDetails, formatBackupTime } from './backupText';

const ICONS: Record<BackupKind, IconName> = {
  automatic: 'sync-outline',
  manual: 'archive-outline',
  'before-restore': 'arrow-undo-outline',
};

interface StoredBackupListProps {
  backups: StoredBackup[];
  footnote?: string;
  onSelect(fileName: string): void;
}

export function StoredBackupList({
  backups,
  footnote,
  onSelect,
}: StoredBackupListProps): ReactNode {
  const today = useToday();
  return (
    <RowGroup title="Backups inside the app" footnote={footnote}>
      {backups.length === 0 && (
        <ListRow icon="file-tray-outline" tone="neutral" title="No backups yet" />
      )}
      {backups.map((backup) => (
        <ListRow
          key={backup.fileName}
          icon={ICONS[backup.kind]}
          title={formatBackupTime(backup.createdAt, today)}
          subtitle={formatBackupDetails(backup)}
          onPress={() => onSelect(backup.fileName)}
        />
      ))}
    </RowGroup>
  );
}
