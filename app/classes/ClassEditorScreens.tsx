import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm, type Form } from '@/components/hooks/useForm';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { QueryScreen } from '@/components/QueryView';
import { SaveFooter } from '@/components/SaveFooter';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useShowDialog } from '@/contexts/dialog';
import { useShowToast } from '@/contexts/toast';
import { useToday } from '@/contexts/today';
import type { ClassContents } from '@/database/classes';
import { formatSchoolYear } from '@/domain/dateRange';
import { classInputSchema, type ClassInput, type SchoolClass } from '@/domain/schoolClass';
import { formatCount } from '@/domain/text';
import { parseCalendarDate } from '@/domain/wallClock';
import {
  useClass,
  useClassContents,
  useCreateClass,
  useDeleteClass,
  useUpdateClass,
} from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useSettings } from '@/queries/settings';

import type { ScreenProps } from '../navigation';

type ClassForm = Form<Record<keyof ClassInput, string>, ClassInput>;

function ClassFields({ form, autoFocus }: { form: ClassForm; autoFocus?: boolean }): ReactNode {
  return (
    <>
      <TextField
        label="Class name"
        placeholder="e.g. 7B Science"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        {...form.bindField('name')}
      />
      <TextField
        label="Grade"
        placeholder="e.g. 7, Year 7 or Reception"
        hint="Optional. Every student in the class takes this grade."
        autoCapitalize="words"
        {...form.bindField('grade')}
      />
      <TextField label="School year" autoCorrect={false} {...form.bindField('schoolYear')} />
    </>
  );
}

function NewClassForm({ schoolYear }: { schoolYear: string }): ReactNode {
  const createClass = useCreateClass();
  const form = useForm(classInputSchema, { name: '', grade: '', schoolYear });
  const closeForm = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await createClass.mutateAsync(input);
    closeForm();
  });

  return (
    <Screen title="New class" footer={<SaveFooter action={saveAction} />}>
      <ClassFields form={form} autoFocus />
    </Screen>
  );
}

export function NewClassScreen(): ReactNode {
  const today = parseCalendarDate(useToday());
  return (
    <QueryScreen title="New class" query={useSettings()}>
      {(settings) => (
        <NewClassForm schoolYear={formatSchoolYear(today, settings.schoolYearStartMonth)} />
      )}
    </QueryScreen>
  );
}

interface EditClassFormProps {
  schoolClass: SchoolClass;
  contents: ClassContents;
}

function EditClassForm({ schoolClass, contents }: EditClassFormProps): ReactNode {
  const { id, name, grade, schoolYear, archived } = schoolClass;
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const updateClass = useUpdateClass(id);
  const deleteClass = useDeleteClass();
  const form = useForm(classInputSchema, { name, grade: grade ?? '', schoolYear });
  const closeForm = useDiscardGuard(form.isDirty);

  function returnHome(toastTitle: string): void {
    closeForm(StackActions.popToTop());
    showToast({ title: toastTitle });
  }

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await updateClass.mutateAsync(input);
    closeForm();
  });

  const archiveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await updateClass.mutateAsync({ ...input, archived: !archived });
    returnHome(`${input.name} ${archived ? 'is back in your classes' : 'archived'}`);
  }, showSaveError);

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      title: `Delete ${name}?`,
      message: `This removes ${formatCount(contents.studentCount, 'student')} and ${formatCount(contents.logCount, 'log')}.`,
      actions: [{ label: 'Delete', value: true, variant: 'destructive' }],
    });
    if (!isConfirmed) return;
    await deleteClass.mutateAsync(id);
    returnHome(`${name} deleted`);
  }, showSaveError);

  return (
    <Screen title="Edit class" footer={<SaveFooter action={saveAction} />}>
      <ClassFields form={form} />
      <RowGroup title="Manage">
        <ListRow
          icon="archive-outline"
          title={archived ? 'Unarchive class' : 'Archive class'}
          subtitle={archived ? 'Put it back in your classes' : 'Put it away and keep its logs'}
          hasChevron={false}
          onPress={archiveAction.run}
        />
        <DeleteRow title="Delete class" onPress={deleteAction.run} />
      </RowGroup>
    </Screen>
  );
}

export function EditClassScreen({ route }: ScreenProps<'EditClass'>): ReactNode {
  const { classId } = route.params;
  const query = combineQueries({
    schoolClass: useClass(classId),
    contents: useClassContents(classId),
  });
  return (
    <QueryScreen title="Edit class" query={query}>
      {(data) => <EditClassForm {...data} />}
    </QueryScreen>
  );
}
