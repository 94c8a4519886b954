import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm, type Form } from '@/components/hooks/useForm';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { NoteField } from '@/components/NoteField';
import { QueryScreen } from '@/components/QueryView';
import { SaveFooter } from '@/components/SaveFooter';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useShowDialog } from '@/contexts/dialog';
import { useShowToast } from '@/contexts/toast';
import type { StudentInClass } from '@/database/students';
import { formatClassDetails, type SchoolClass } from '@/domain/schoolClass';
import { formatStudentName, studentInputSchema, type StudentInput } from '@/domain/student';
import { formatCount } from '@/domain/text';
import { useClass } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import {
  useCreateStudents,
  useDeleteStudent,
  useStudentInClass,
  useStudentLogCount,
  useUpdateStudent,
} from '@/queries/students';

import type { ScreenProps } from '../navigation';

type StudentForm = Form<Record<keyof StudentInput, string>, StudentInput>;

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

function StudentFields({ form }: { form: StudentForm }): ReactNode {
  return (
    <>
      <TextField label="First name" {...NAME_INPUT_PROPS} {...form.bindField('firstName')} />
      <TextField
        label="Last name"
        placeholder="Optional"
        {...NAME_INPUT_PROPS}
        {...form.bindField('lastName')}
      />
      <NoteField
        label="Private note"
        placeholder="Optional"
        hint="Only for you. It is never printed in a report."
        {...form.bindField('note')}
      />
    </>
  );
}

function NewStudentForm({ schoolClass }: { schoolClass: SchoolClass }): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const createStudents = useCreateStudents(schoolClass.id);
  const form = useForm(studentInputSchema, { firstName: '', lastName: '', note: '' });
  const closeForm = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await createStudents.mutateAsync([input]);
    closeForm();
    showToast({ title: `${formatStudentName(input)} added` });
  });

  return (
    <Screen
      title="Add student"
      subtitle={formatClassDetails(schoolClass)}
      footer={<SaveFooter action={saveAction} />}
    >
      <RowGroup>
        <ListRow
          icon="list-outline"
          title="Add a whole list"
          subtitle="Paste names or pick a file"
          onPress={() =>
            navigation.dispatch(StackActions.replace('AddStudents', { classId: schoolClass.id }))
          }
        />
      </RowGroup>
      <StudentFields form={form} />
    </Screen>
  );
}

export function NewStudentScreen({ route }: ScreenProps<'NewStudent'>): ReactNode {
  return (
    <QueryScreen title="Add student" query={useClass(route.params.classId)}>
      {(schoolClass) => <NewStudentForm schoolClass={schoolClass} />}
    </QueryScreen>
  );
}

function EditStudentForm({
  student,
  schoolClass,
  logCount,
}: StudentInClass & { logCount: number }): ReactNode {
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const updateStudent = useUpdateStudent(student.id);
  const deleteStudent = useDeleteStudent();
  const form = useForm(studentInputSchema, {
    firstName: student.firstName,
    lastName: student.lastName ?? '',
    note: student.note ?? '',
  });
  const closeForm = useDiscardGuard(form.isDirty);

  function returnToBoard(): void {
    closeForm(StackActions.popTo('ClassBoard', { classId: schoolClass.id }));
  }

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await updateStudent.mutateAsync(input);
    closeForm();
  });

  const archiveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    await updateStudent.mutateAsync({ ...input, archived: !student.archived });
    returnToBoard();
    showToast({
      title: formatStudentName(input),
      detail: student.archived ? 'Back in this class' : 'Has left this class',
      actions: [
        {
          label: 'Undo',
          onPress: () =>
            updateStudent.mutateAsync({ archived: student.archived }).catch(showSaveError),
        },
      ],
    });
  }, showSaveError);

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      title: `Delete ${formatStudentName(student)}?`,
      message: `This removes the student and ${formatCount(logCount, 'log')}.`,
      actions: [{ label: 'Delete', value: true, variant: 'destructive' }],
    });
    if (!isConfirmed) return;
    await deleteStudent.mutateAsync(student.id);
    returnToBoard();
    showToast({ title: `${formatStudentName(student)} deleted` });
  }, showSaveError);

  return (
    <Screen
      title="Edit student"
      subtitle={formatClassDetails(schoolClass)}
      footer={<SaveFooter action={saveAction} />}
    >
      <StudentFields form={form} />
      <RowGroup title="Manage">
        <ListRow
          icon={student.archived ? 'enter-outline' : 'exit-outline'}
          title={student.archived ? 'Return to this class' : 'Has left this class'}
          subtitle={
            student.archived
              ? 'Put them back on the board'
              : 'Take them off the board and keep their logs'
          }
          hasChevron={false}
          onPress={archiveAction.run}
        />
        <DeleteRow title="Delete student" onPress={deleteAction.run} />
      </RowGroup>
    </Screen>
  );
}

export function EditStudentScreen({ route }: ScreenProps<'EditStudent'>): ReactNode {
  const { studentId } = route.params;
  const query = combineQueries({
    studentInClass: useStudentInClass(studentId),
    logCount: useStudentLogCount(studentId),
  });
  return (
    <QueryScreen title="Edit student" query={query}>
      {({ studentInClass, logCount }) => (
        <EditStudentForm {...studentInClass} logCount={logCount} />
      )}
    </QueryScreen>
  );
}
