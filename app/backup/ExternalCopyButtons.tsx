import type { ReactNode } from 'react';

import { getBackupPath } from '@/backup/backupDirectory';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useShowDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import type { StoredBackup } from '@/domain/storedBackup';
import { useRecordExternalCopy } from '@/queries/backups';

interface ExternalCopyButtonsProps {
  backup: StoredBackup;
  onCopied(): void;
}

export function ExternalCopyButtons({ backup, onCopied }: ExternalCopyButtonsProps): ReactNode {
  const { sharing } = useServices();
  const showDialog = useShowDialog();
  const recordCopy = useRecordExternalCopy();
  const path = getBackupPath(backup.fileName);

  async function saveCopy(): Promise<boolean> {
    return (await sharing.saveFile(path, 'application/json')) === 'saved';
  }

  /** The share sheet reports no outcome, so the teacher supplies it. */
  async function shareCopy(): Promise<boolean> {
    await sharing.shareFile(path, 'application/json');
    const answer = await showDialog({
      title: 'Did the copy get there?',
      message: 'Chalktally can’t tell whether sharing finished.',
      actions: [{ label: 'Yes, it’s saved', value: true }],
      dismissLabel: 'Not yet',
    });
    return answer === true;
  }

  const copyAction = useAsyncAction(async (createCopy: () => Promise<boolean>) => {
    recordCopy.reset();
    if (!(await createCopy())) return;
    await recordCopy.mutateAsync(backup);
    onCopied();
  });

  return (
    <>
      {copyAction.hasFailed && (
        <Notice
          tone="negative"
          title={recordCopy.isError ? 'Copy saved, but not noted here' : 'The copy wasn’t saved'}
          message={
            recordCopy.isError
              ? 'Your phone may be out of storage.'
              : 'The backup is still inside the app. Try again, or choose another place.'
          }
        />
      )}
      <Button
        label="Save"
        icon="download-outline"
        disabled={copyAction.isPending}
        onPress={() => copyAction.run(saveCopy)}
      />
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        disabled={copyAction.isPending}
        onPress={() => copyAction.run(shareCopy)}
      />
    </>
  );
}
