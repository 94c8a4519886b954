import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useToday } from '@/contexts/today';
import { RETAINED_COUNTS } from '@/domain/storedBackup';
import { useHasUserData, useStoredBackups } from '@/queries/backups';
import { combineQueries } from '@/queries/combineQueries';
import { useSettings } from '@/queries/settings';
import { spacing } from '@/theme/metrics';

import type { ScreenProps } from '../navigation';
import { BackupProblemNotices } from './BackupProblemNotices';
import { EXTERNAL_COPY_REASON, formatBackupTime } from './backupText';
import { ScheduleSection } from './ScheduleSection';
import { StoredBackupList } from './StoredBackupList';
import { useBackUpNow } from './useBackUpNow';

const TITLE = 'Backup';
const RETENTION_TEXT = `The app keeps the last ${RETAINED_COUNTS.automatic} automatic, ${RETAINED_COUNTS.manual} manual and ${RETAINED_COUNTS['before-restore']} “Before restore” backups.`;

interface StatusLineProps {
  icon: IconName;
  label: string;
  instant: string | null;
}

function StatusLine({ icon, label, instant }: StatusLineProps): ReactNode {
  const today = useToday();
  const value = instant === null ? 'Not yet' : formatBackupTime(new Date(instant), today);
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.statusLine}>
      <IconTile name={icon} tone={instant === null ? 'neutral' : 'primary'} size={44} />
      <View style={styles.statusText}>
        <Typography variant="secondary" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="bodyStrong">{value}</Typography>
      </View>
    </View>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const backUpAction = useBackUpNow();
  const query = combineQueries({
    settings: useSettings(),
    backups: useStoredBackups(),
    hasUserData: useHasUserData(),
  });

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ settings, backups, hasUserData }) => (
        <Screen title={TITLE}>
          <BackupProblemNotices />
          <Card>
            <StatusLine
              icon="phone-portrait-outline"
              label="Last backup"
              instant={settings.lastBackupAt}
            />
            <StatusLine
              icon="shield-checkmark-outline"
              label="Last copy outside the app"
              instant={settings.lastExternalCopyAt}
            />
            <Typography variant="secondary" color="textSecondary">
              {hasUserData
                ? EXTERNAL_COPY_REASON
                : 'There’s nothing to back up yet. Backups start once you have a class.'}
            </Typography>
            <Button
              label="Back up now"
              disabled={!hasUserData}
              isBusy={backUpAction.isPending}
              onPress={backUpAction.run}
            />
          </Card>
          <RowGroup>
            <ListRow
              icon="folder-open-outline"
              title="Restore a backup"
              onPress={() => navigation.navigate('Restore')}
            />
          </RowGroup>
          <ScheduleSection schedule={settings.backupSchedule} />
          <StoredBackupList
            backups={backups}
            footnote={RETENTION_TEXT}
            onSelect={(fileName) => navigation.navigate('BackupFile', { fileName, isNew: false })}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});
