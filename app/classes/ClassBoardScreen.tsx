import { useCallback, type ReactNode } from 'react';

import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Polarity } from '@/domain/polarity';
import { formatGrade } from '@/domain/schoolClass';
import type { Settings } from '@/domain/settings';
import { formatStudentName } from '@/domain/student';
import { formatCount, joinDetails } from '@/domain/text';
import { useBehaviourLibrary } from '@/queries/behaviours';
import { useClassBoard } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useSettings, useUpdateSettings } from '@/queries/settings';

import type { ScreenProps } from '../navigation';
import { BoardActions } from './BoardActions';
import { BoardListHeader } from './BoardListHeader';
import { StudentGrid } from './StudentGrid';

export function ClassBoardScreen({ navigation, route }: ScreenProps<'ClassBoard'>): ReactNode {
  const { classId } = route.params;
  const showSaveError = useShowSaveError();
  const { mutate: updateSettings } = useUpdateSettings();
  const query = combineQueries({ board: useClassBoard(classId), settings: useSettings() });
  const swipeHintSeen = query.data?.settings.swipeHintSeen;
  // Keeps the library cached, so that the Log Sheet opens without waiting for a query.
  useBehaviourLibrary();

  const openLogSheet = useCallback(
    (studentId: string, polarity: Polarity | null) => {
      navigation.navigate('LogSheet', { classId, studentId, polarity });
      if (polarity && !swipeHintSeen) updateSettings({ swipeHintSeen: true });
    },
    [navigation, classId, swipeHintSeen, updateSettings],
  );
  const openStudent = useCallback(
    (studentId: string) => navigation.navigate('StudentDetail', { studentId }),
    [navigation],
  );
  const changeSettings = (changes: Partial<Settings>): void =>
    updateSettings(changes, { onError: showSaveError });

  return (
    <QueryScreen title="Class" query={query}>
      {({ board: { schoolClass, students, formerStudents }, settings }) => (
        <Screen
          hasOwnList
          isFullWidth
          title={schoolClass.name}
          subtitle={joinDetails([
            schoolClass.archived && 'Archived',
            formatGrade(schoolClass.grade),
            formatCount(students.length, 'student'),
          ])}
          actions={
            <>
              <IconButton
                icon={settings.hideCounts ? 'eye-off-outline' : 'eye-outline'}
                label={settings.hideCounts ? 'Show counts' : 'Hide counts'}
                onPress={() => changeSettings({ hideCounts: !settings.hideCounts })}
              />
              <IconButton
                icon="create-outline"
                label="Edit class"
                onPress={() => navigation.navigate('EditClass', { classId })}
              />
            </>
          }
        >
          {students.length + formerStudents.length > 0 && (
            <BoardActions classId={classId} hasStudents={students.length > 0} />
          )}
          <StudentGrid
            students={students}
            hideCounts={settings.hideCounts}
            onSelect={openLogSheet}
            onLongPress={openStudent}
            header={
              students.length > 0 && (
                <BoardListHeader settings={settings} onChangeSettings={changeSettings} />
              )
            }
            emptyState={
              <StateMessage
                icon="people-outline"
                title={formerStudents.length > 0 ? 'Everyone has left' : 'No students yet'}
                message="Paste your class list, pick a file or copy another class."
              >
                <Button
                  label="Add students"
                  onPress={() => navigation.navigate('AddStudents', { classId })}
                />
                <Button
                  label="Add one student"
                  variant="plain"
                  onPress={() => navigation.navigate('NewStudent', { classId })}
                />
              </StateMessage>
            }
            footer={
              formerStudents.length > 0 && (
                <RowGroup title="Left this class">
                  {formerStudents.map((student) => (
                    <ListRow
                      key={student.id}
                      title={formatStudentName(student)}
                      onPress={() => openStudent(student.id)}
                    />
                  ))}
                </RowGroup>
              )
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
