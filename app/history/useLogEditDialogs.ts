import { useShowDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import type { LogWithBatch } from '@/database/logEntries';
import type { BehaviourLog } from '@/domain/behaviourLog';
import { validateEditedTime, type LogEdit } from '@/domain/logEdit';
import { formatStudentName } from '@/domain/student';
import { formatCount } from '@/domain/text';

/** Each function resolves to the logs that the action applies to, or to null to cancel it. */
interface LogEditDialogs {
  selectLogsToEdit(edit: LogEdit): Promise<BehaviourLog[] | null>;
  selectLogsToDelete(): Promise<BehaviourLog[] | null>;
}

export function useLogEditDialogs({ log, batchLogs }: LogWithBatch): LogEditDialogs {
  const showDialog = useShowDialog();
  const { clock } = useServices();
  const name = formatStudentName(log);
  const isBatch = batchLogs.length > 1;
  const batchLabel = `all ${formatCount(batchLogs.length, 'student')}`;

  async function selectLogsToEdit(edit: LogEdit): Promise<BehaviourLog[] | null> {
    if (!isBatch) return [log];
    const ownNoteCount = batchLogs.filter(({ note }) => note !== null && note !== log.note).length;
    const noteWarning =
      edit.note !== undefined && ownNoteCount > 0
        ? ` Changing it for everyone replaces ${formatCount(ownNoteCount, 'other student’s own note', 'other students’ own notes')}.`
        : '';
    const logs = await showDialog<BehaviourLog[]>({
      title: 'Who is this change for?',
      message: `This was a whole-class log. Change it only for ${name}, or for everyone in it?${noteWarning}`,
      actions: [
        { label: 'Change for this student', value: [log] },
        {
          label: `Change for ${batchLabel}`,
          value: batchLogs,
          variant: noteWarning ? 'destructive' : 'primary',
        },
      ],
    });
    // A log that was moved on its own combines the new date with another time, or the reverse.
    if (!logs?.some(({ occurredAt }) => validateEditedTime(occurredAt, edit, clock.getNow())))
      return logs;
    await showDialog({
      title: 'Nothing was changed',
      message:
        'Another student’s log has a different date or time, and this would move it into the future. Change that log first.',
      actions: [],
      dismissLabel: 'OK',
    });
    return null;
  }

  function selectLogsToDelete(): Promise<BehaviourLog[] | null> {
    const subject = `This removes “${log.behaviourName}” for ${name}`;
    return showDialog<BehaviourLog[]>({
      title: isBatch ? 'Delete this whole-class log?' : 'Delete this log?',
      message: isBatch ? `${subject}, or the whole log for everyone in it.` : `${subject}.`,
      actions: isBatch
        ? [
            { label: 'Delete for this student', value: [log], variant: 'destructive' },
            { label: `Delete for ${batchLabel}`, value: batchLogs, variant: 'destructive' },
          ]
        : [{ label: 'Delete', value: [log], variant: 'destructive' }],
    });
  }

  return { selectLogsToEdit, selectLogsToDelete };
}
