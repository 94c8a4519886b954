import { useState, type ReactNode } from 'react';

import { StudentChecklist } from '@/components/StudentChecklist';
import { Chip } from '@/components/ui/Chip';
import { SheetHeading } from '@/components/ui/SheetHeading';
import type { ClassBoard } from '@/database/todayCounts';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { formatCount } from '@/domain/text';

import type { ScreenProps } from '../navigation';
import { LogForm } from './LogForm';
import { LogSheetData } from './LogSheetData';

interface WholeClassFormProps {
  board: ClassBoard;
  library: CategoryWithBehaviours[];
}

function WholeClassForm({
  board: { schoolClass, students },
  library,
}: WholeClassFormProps): ReactNode {
  const [studentIds, setStudentIds] = useState(() => students.map(({ id }) => id));
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  return (
    <LogForm
      library={library}
      studentIds={studentIds}
      subject={formatCount(studentIds.length, 'student')}
      isWholeClass
      hasStudentChanges={studentIds.length < students.length}
      initialPolarity="positive"
      heading={<SheetHeading title="Whole class" subtitle={schoolClass.name} />}
    >
      <Chip
        icon={isChecklistOpen ? 'chevron-up' : 'people-outline'}
        label={
          isChecklistOpen
            ? 'Hide students'
            : `Choose students (${studentIds.length} of ${students.length})`
        }
        onPress={() => setIsChecklistOpen(!isChecklistOpen)}
      />
      {isChecklistOpen && (
        <StudentChecklist students={students} selectedIds={studentIds} onChange={setStudentIds} />
      )}
    </LogForm>
  );
}

export function WholeClassLogScreen({ route }: ScreenProps<'WholeClassLog'>): ReactNode {
  return (
    <LogSheetData classId={route.params.classId}>
      {(data) => <WholeClassForm {...data} />}
    </LogSheetData>
  );
}
