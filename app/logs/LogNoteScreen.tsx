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
import { useUpdateLogs } from '@/queries/logs';

import type { ScreenProps } from '../navigation';

const noteFormSchema = z.object({ note: noteSchema });

/** Adds a note to the logs that were just saved. */
export function LogNoteScreen({ navigation, route }: ScreenProps<'LogNote'>): ReactNode {
  const { logIds, subject, behaviourName } = route.params;
  const updateLogs = useUpdateLogs();
  const form = useForm(noteFormSchema, { note: '' });
  const disableDiscardGuard = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const changes = form.validate();
    if (!changes) return;
    if (changes.note !== null) await updateLogs.mutateAsync({ logIds, changes });
    disableDiscardGuard();
    navigation.goBack();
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
