import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SafetyBackupError } from '@/backup/restoreBackup';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { useRestoreTarget } from '@/contexts/backup';
import { useShowDialog } from '@/contexts/dialog';
import type { RecordCounts } from '@/domain/backupFile';
import { formatCount } from '@/domain/text';

import { RecordComparison, type RecordComparisonProps } from './RecordComparison';

function describeOutcome(currentCounts: RecordCounts | null): string {
  if (!currentCounts) {
    return 'The records that wouldn’t open stay on this phone under another name, but the app stops using them.';
  }
  return currentCounts.classCount === 0
    ? 'The backup also brings its behaviours and school settings.'
    : 'This replaces your classes, logs, behaviours and school settings. They’re saved first as a “Before restore” backup, so you can undo it.';
}

function describeLoss({ document, currentCounts }: RecordComparisonProps): string | null {
  if (!currentCounts) return 'Anything logged after this backup will be missing.';
  const missingCount = currentCounts.logCount - document.logs.length;
  if (missingCount <= 0) return null;
  return `This backup has ${formatCount(missingCount, 'fewer log')} than this phone.`;
}

interface RestoreConfirmationProps extends RecordComparisonProps {
  onCancel(): void;
}

export function RestoreConfirmation({
  document,
  currentCounts,
  onCancel,
}: RestoreConfirmationProps): ReactNode {
  const target = useRestoreTarget();
  const showDialog = useShowDialog();
  const [progress, setProgress] = useState<number | null>(null);
  usePreventRemove(progress !== null, () => undefined);

  async function runRestore(skipsSafetyBackup: boolean): Promise<void> {
    setProgress(0);
    try {
      await target.restore(document, { skipsSafetyBackup, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  const restoreAction = useAsyncAction(async () => {
    try {
      await runRestore(false);
    } catch (error) {
      if (!(error instanceof SafetyBackupError)) throw error;
      const isConfirmed = await showDialog({
        title: 'Restore without a way back?',
        message:
          'What’s on this phone couldn’t be backed up first, perhaps because storage is full. If you go on, you can’t undo the restore.',
        actions: [{ label: 'Restore anyway', value: true, variant: 'destructive' }],
      });
      if (isConfirmed) await runRestore(true);
    }
  });

  if (progress !== null) {
    return (
      <Screen>
        <StateMessage
          icon="refresh-outline"
          title="Restoring your backup"
          message="Keep Chalktally open until this finishes."
        >
          <ProgressBar label="Restoring" fraction={progress} />
        </StateMessage>
      </Screen>
    );
  }

  const isReplacing = currentCounts?.classCount !== 0;
  const lossWarning = describeLoss({ document, currentCounts });
  return (
    <Screen
      title="Check and restore"
      footer={
        <>
          <Button
            label={isReplacing ? 'Replace and restore' : 'Restore'}
            variant={isReplacing ? 'destructive' : 'primary'}
            onPress={restoreAction.run}
          />
          <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
        </>
      }
    >
      {restoreAction.hasFailed && (
        <Notice
          tone="negative"
          title="The backup wasn’t restored"
          message="Nothing has been deleted. Free up some storage, then try again."
        />
      )}
      <RecordComparison document={document} currentCounts={currentCounts} />
      {lossWarning && <Notice tone="premium" icon="warning" message={lossWarning} />}
      <Typography variant="secondary" color="textSecondary">
        {describeOutcome(currentCounts)}
      </Typography>
    </Screen>
  );
}
