import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/services';
import { EXTERNAL_COPY_MAX_AGE_DAYS } from '@/domain/backupSchedule';
import { POLARITIES } from '@/domain/polarity';
import { useIsExternalCopyOverdue } from '@/queries/backups';
import { useUpdateSettings } from '@/queries/settings';

import { BackupProblemNotices } from './BackupProblemNotices';
import { MissingBehavioursNotice } from './MissingBehavioursNotice';
import { useBackUpNow } from './useBackUpNow';

function ExternalCopyPrompt(): ReactNode {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const backUpAction = useBackUpNow();
  const dismissAction = useAsyncAction(
    () =>
      updateSettings.mutateAsync({ externalCopyPromptDismissedAt: clock.getNow().toISOString() }),
    useShowSaveError(),
  );

  return (
    <Notice
      icon="shield-half-outline"
      title="Save a copy outside the app"
      message={`Some logs have been only on this phone for ${EXTERNAL_COPY_MAX_AGE_DAYS} days or more.`}
      actions={[
        {
          label: backUpAction.isPending ? 'Backing up…' : 'Save a copy',
          onPress: backUpAction.run,
        },
        { label: 'Not now', onPress: dismissAction.run },
      ]}
    />
  );
}

/** The notices at the top of Home. */
export function BackupNotices(): ReactNode {
  const navigation = useNavigation();
  const isCopyOverdue = useIsExternalCopyOverdue().data;
  return (
    <>
      <BackupProblemNotices onOpen={() => navigation.navigate('Backup')} />
      {POLARITIES.map((polarity) => (
        <MissingBehavioursNotice key={polarity} polarity={polarity} />
      ))}
      {isCopyOverdue && <ExternalCopyPrompt />}
    </>
  );
}
