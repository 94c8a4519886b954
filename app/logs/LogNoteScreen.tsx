import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm } from '@/components/hooks/useForm';
import { NoteField } from '@/components/NoteField';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { noteSchema } from '@/domain/text';
import { useEditLogs } from '@/queries/logs';

import type { ScreenProps } from '../navigation';

const noteFormSchema = z.object({ note: noteSchema });

/** Adds a note to the logs that were just saved. */
export function LogNoteScreen({ route }: ScreenProps<'LogNote'>): ReactNode {
  const { logIds, subject, behaviourName } = route.params;
  const editLogs = useEditLogs();
  const form = useForm(noteFormSchema, { note: '' });
  const closeForm = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const edit = form.validate();
    if (!edit) return;
    if (edit.note !== null) await editLogs.mutateAsync({ logIds, edit });
    closeForm();
  });

  return (
    <Sheet
      heading={<SheetHeading title={subject} subtitle={behaviourName} />}
      footer={<SaveFooter action={saveAction} label="Save note" />}
    >
      <NoteField autoFocus {...form.bindField('note')} />
    </Sheet>
  );
}
