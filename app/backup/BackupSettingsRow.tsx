import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/today';
import { useSettings } from '@/queries/settings';

import { formatBackupDay } from './backupText';

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const settings = useSettings().data;
  const formatDay = (instant: string | null): string =>
    instant === null ? 'Not yet' : formatBackupDay(new Date(instant), today);

  return (
    <ListRow
      icon="archive-outline"
      title="Backup"
      value={settings && formatDay(settings.lastBackupAt)}
      subtitle={settings && `Copy outside the app: ${formatDay(settings.lastExternalCopyAt)}`}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
