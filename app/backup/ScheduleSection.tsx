import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/contexts/services';
import { useShowToast } from '@/contexts/toast';
import type { BackupSchedule } from '@/domain/settings';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
  useSetBackupSchedule,
} from '@/queries/backups';

const SEGMENTS: Segment<BackupSchedule>[] = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

const EXPLANATIONS: Record<BackupSchedule, string> = {
  off: 'A backup is made only when you tap Back up now.',
  daily: 'Made when you open the app, at most once a day.',
  weekly: 'Made when you open the app, at most once a week.',
};

const REMINDER_DELAYS = { daily: '2 days', weekly: '2 weeks' };

function ReminderRow({ schedule }: { schedule: 'daily' | 'weekly' }): ReactNode {
  const { links } = useServices();
  const showToast = useShowToast();
  const permission = useNotificationPermission().data;
  const requestPermission = useRequestNotificationPermission();
  const enableAction = useAsyncAction(
    () => (permission === 'blocked' ? links.openSystemSettings() : requestPermission.mutateAsync()),
    () =>
      showToast({
        kind: 'error',
        title: 'Couldn’t turn on reminders',
        detail: 'Backups still work without them.',
      }),
  );
  if (!permission) return null;

  const isGranted = permission === 'granted';
  return (
    <RowGroup>
      <ListRow
        icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
        title={isGranted ? 'Reminders are on' : 'Turn on reminders'}
        subtitle={
          permission === 'blocked'
            ? 'Allow notifications in your phone’s settings'
            : `After ${REMINDER_DELAYS[schedule]} without a backup`
        }
        onPress={isGranted ? undefined : enableAction.run}
      />
    </RowGroup>
  );
}

export function ScheduleSection({ schedule }: { schedule: BackupSchedule }): ReactNode {
  const setSchedule = useSetBackupSchedule();
  const showSaveError = useShowSaveError();
  return (
    <>
      <SectionLabel>Automatic backups</SectionLabel>
      <SegmentedControl
        label="Automatic backups"
        segments={SEGMENTS}
        value={schedule}
        onChange={(value) => setSchedule.mutate(value, { onError: showSaveError })}
      />
      <Typography variant="secondary" color="textSecondary">
        {EXPLANATIONS[schedule]}
      </Typography>
      {schedule !== 'off' && <ReminderRow schedule={schedule} />}
    </>
  );
}
