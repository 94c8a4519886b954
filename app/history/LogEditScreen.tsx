import { useState, type ReactNode } from 'react';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { NoteField } from '@/components/NoteField';
import { OccurredAtFields } from '@/components/OccurredAtFields';
import { QueryScreen } from '@/components/QueryView';
import { SaveFooter } from '@/components/SaveFooter';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';
import { useShowToast } from '@/contexts/toast';
import type { LogWithBatch } from '@/database/logEntries';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { buildLogEdit, type LogDraft } from '@/domain/logEdit';
import { formatStudentName } from '@/domain/student';
import { formatCount, joinDetails } from '@/domain/text';
import { formatCalendarDate, getCalendarDate, getTimeOfDay, toWallClock } from '@/domain/wallClock';
import { useBehaviourLibrary } from '@/queries/behaviours';
import { combineQueries } from '@/queries/combineQueries';
import { useLogWithBatch } from '@/queries/logEntries';
import { useDeleteLogs, useEditLogs } from '@/queries/logs';

import type { ScreenProps } from '../navigation';
import { BehaviourField } from './BehaviourField';
import { useLogEditDialogs } from './useLogEditDialogs';

const TITLE = 'Edit log';

function formatEditedAt(editedAt: string): string {
  const wallClock = toWallClock(new Date(editedAt));
  const date = formatCalendarDate(getCalendarDate(wallClock), 'dayMonthYear');
  return `Last edited ${date} at ${getTimeOfDay(wallClock)}`;
}

function LogEditForm({
  log,
  batchLogs,
  library,
}: LogWithBatch & { library: CategoryWithBehaviours[] }): ReactNode {
  const { clock } = useServices();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const editLogs = useEditLogs();
  const deleteLogs = useDeleteLogs();
  const { selectLogsToEdit, selectLogsToDelete } = useLogEditDialogs({ log, batchLogs });
  const [draft, setDraft] = useState<LogDraft>({
    behaviour: { id: log.behaviourTypeId, name: log.behaviourName, polarity: log.polarity },
    occurredAt: log.occurredAt,
    noteText: log.note ?? '',
  });
  const { edit, noteError, timeError } = buildLogEdit(log, draft, clock.getNow());
  const hasChanges = Object.keys(edit).length > 0;
  const closeForm = useDiscardGuard(hasChanges || !!noteError);
  const name = formatStudentName(log);

  function updateDraft(changes: Partial<LogDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function closeWithToast(title: string, logCount: number): void {
    closeForm();
    showToast({ title, detail: logCount === 1 ? name : formatCount(logCount, 'student') });
  }

  const saveAction = useAsyncAction(async () => {
    if (!hasChanges) return closeForm();
    const logs = await selectLogsToEdit(edit);
    if (!logs) return;
    await editLogs.mutateAsync({ logIds: logs.map(({ id }) => id), edit });
    closeWithToast('Log updated', logs.length);
  });

  const deleteAction = useAsyncAction(async () => {
    const logs = await selectLogsToDelete();
    if (!logs) return;
    await deleteLogs.mutateAsync(logs.map(({ id }) => id));
    closeWithToast('Log deleted', logs.length);
  }, showSaveError);

  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails([name, log.className])}
      footer={
        <SaveFooter
          action={{ ...saveAction, isPending: editLogs.isPending }}
          disabled={!!noteError || !!timeError}
        />
      }
    >
      {batchLogs.length > 1 && (
        <Notice
          icon="people"
          message={`Logged for ${formatCount(batchLogs.length, 'student')} at once. When you save or delete, you choose one or all of them.`}
        />
      )}
      <BehaviourField
        library={library}
        savedId={log.behaviourTypeId}
        value={draft.behaviour}
        onChange={(behaviour) => updateDraft({ behaviour })}
      />
      <NoteField
        value={draft.noteText}
        error={noteError}
        onChangeText={(noteText) => updateDraft({ noteText })}
      />
      <OccurredAtFields
        value={draft.occurredAt}
        error={timeError}
        onChange={(occurredAt) => updateDraft({ occurredAt })}
      />
      <RowGroup title="Manage" footnote={log.editedAt ? formatEditedAt(log.editedAt) : undefined}>
        <DeleteRow title="Delete log" onPress={deleteAction.run} />
      </RowGroup>
    </Screen>
  );
}

export function LogEditScreen({ route }: ScreenProps<'LogEdit'>): ReactNode {
  const query = combineQueries({
    logWithBatch: useLogWithBatch(route.params.logId),
    library: useBehaviourLibrary(),
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ logWithBatch, library }) => (
        <LogEditForm key={logWithBatch.log.id} {...logWithBatch} library={library} />
      )}
    </QueryScreen>
  );
}
