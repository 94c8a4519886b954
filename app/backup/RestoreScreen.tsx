import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { readPickedBackup, readStoredBackup } from '@/backup/readBackup';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { useRestoreTarget } from '@/contexts/backup';
import { usePalette } from '@/contexts/palette';
import { useServices } from '@/contexts/services';
import {
  BackupRejectedError,
  MAX_BACKUP_MEGABYTES,
  type BackupDocument,
  type RecordCounts,
} from '@/domain/backupFile';
import { useStoredBackups } from '@/queries/backups';

import type { ScreenProps } from '../navigation';
import { RestoreConfirmation } from './RestoreConfirmation';
import { StoredBackupList } from './StoredBackupList';

const TITLE = 'Restore a backup';

const PROBLEMS = {
  invalid: {
    title: 'This file isn’t a valid backup',
    message: 'Nothing was changed. Choose a backup made by Chalktally.',
  },
  tooNew: {
    title: 'Update Chalktally to restore this backup',
    message: 'It was made by a newer version of the app. Nothing was changed.',
  },
  tooLarge: {
    title: 'This file is too large to restore',
    message: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB. Nothing was changed.`,
  },
  unreadable: {
    title: 'Couldn’t read this file',
    message: 'Nothing was changed. Check that it’s on this phone, then try again.',
  },
};

type Step =
  | { name: 'choose'; problem?: keyof typeof PROBLEMS }
  | { name: 'check' }
  | { name: 'confirm'; document: BackupDocument; currentCounts: RecordCounts | null };

/** Chooses, checks and confirms a backup. Needs no database. `fileName` skips the choice. */
export function RestoreFlow({ fileName }: { fileName?: string }): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { files, documentPicker } = useServices();
  const target = useRestoreTarget();
  const backupsQuery = useStoredBackups();
  const [step, setStep] = useState<Step>(
    fileName === undefined ? { name: 'choose' } : { name: 'check' },
  );

  /** `readDocument` resolves to null if the teacher cancels. */
  async function resolveStep(readDocument: () => Promise<BackupDocument | null>): Promise<Step> {
    try {
      const document = await readDocument();
      if (!document) return { name: 'choose' };
      return { name: 'confirm', document, currentCounts: await target.countRecords() };
    } catch (error) {
      const problem = error instanceof BackupRejectedError ? error.reason : 'unreadable';
      return { name: 'choose', problem };
    }
  }

  function checkBackup(readDocument: () => Promise<BackupDocument | null>): void {
    setStep({ name: 'check' });
    void resolveStep(readDocument).then(setStep);
  }

  async function pickBackup(): Promise<BackupDocument | null> {
    const picked = await documentPicker.pickDocument();
    return picked && readPickedBackup(picked);
  }

  const resolveListedStep = useEffectEvent((name: string) =>
    resolveStep(() => readStoredBackup(files, name)),
  );
  useEffect(() => {
    if (fileName !== undefined) void resolveListedStep(fileName).then(setStep);
  }, [fileName]);

  if (step.name === 'confirm') {
    return (
      <RestoreConfirmation
        document={step.document}
        currentCounts={step.currentCounts}
        onCancel={fileName === undefined ? () => setStep({ name: 'choose' }) : navigation.goBack}
      />
    );
  }

  if (step.name === 'check') {
    return (
      // The key resets the scroll position, so that a problem is in view afterwards.
      <Screen key={step.name} title={TITLE}>
        <StateMessage
          icon="document-text-outline"
          title="Checking the backup"
          message="Nothing changes until you confirm."
        >
          <ActivityIndicator aria-label="Checking" size="large" color={palette.primary} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      {step.problem && <Notice tone="negative" {...PROBLEMS[step.problem]} />}
      <Card title="From a saved copy">
        <Typography variant="secondary" color="textSecondary">
          Look for a file that starts with “chalktally-backup”. You’ll see what’s in it before
          anything changes.
        </Typography>
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          onPress={() => checkBackup(pickBackup)}
        />
      </Card>
      <QueryView query={backupsQuery}>
        {(backups) => (
          <StoredBackupList
            backups={backups}
            onSelect={(name) => checkBackup(() => readStoredBackup(files, name))}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  return <RestoreFlow fileName={route.params?.fileName} />;
}
