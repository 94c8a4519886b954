import { useState, type ReactNode } from 'react';

import { StudentChecklist } from '@/components/StudentChecklist';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Typography } from '@/components/ui/Typography';
import { formatStudentName, type Student } from '@/domain/student';
import { formatCount } from '@/domain/text';
import type { ReportScope } from '@/reports/request';

const SEGMENTS: Segment<ReportScope>[] = [
  { value: 'student', label: 'Student' },
  { value: 'class', label: 'Class' },
  { value: 'eachStudent', label: 'Each student' },
];

const SCOPE_HINTS: Record<ReportScope, string> = {
  student: 'One student’s report, ready for a parent.',
  class: 'One report that names every student.',
  eachStudent:
    'One PDF for parents’ evening. Each student starts on a new page, so print it single-sided.',
};

export interface ScopeSelection {
  scope: ReportScope;
  /** Applies to the `student` scope. */
  studentId: string | undefined;
  /** Applies to the `eachStudent` scope. */
  checkedIds: string[];
}

interface ListToggleProps {
  title: string;
  isOpen: boolean;
  onPress(): void;
}

function ListToggle({ title, isOpen, onPress }: ListToggleProps): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="people-outline"
        title={title}
        value={isOpen ? 'Hide list' : 'Change'}
        hasChevron={false}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={18} />
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

interface ScopeFieldsProps {
  students: Student[];
  value: ScopeSelection;
  onChange(value: ScopeSelection): void;
}

export function ScopeFields({ students, value, onChange }: ScopeFieldsProps): ReactNode {
  const { scope, studentId, checkedIds } = value;
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedStudent = students.find(({ id }) => id === studentId);
  const toggleProps = { isOpen: isListOpen, onPress: () => setIsListOpen(!isListOpen) };

  function changeAndCloseList(changes: Partial<ScopeSelection>): void {
    setIsListOpen(false);
    onChange({ ...value, ...changes });
  }

  return (
    <>
      <SegmentedControl
        label="Report on"
        segments={SEGMENTS}
        value={scope}
        onChange={(newScope) => changeAndCloseList({ scope: newScope })}
      />
      <Typography variant="secondary" color="textSecondary">
        {SCOPE_HINTS[scope]}
      </Typography>
      {scope === 'student' && selectedStudent && (
        <ListToggle title={formatStudentName(selectedStudent)} {...toggleProps} />
      )}
      {scope === 'student' && (isListOpen || !selectedStudent) && (
        <RowGroup>
          {students.map((student) => (
            <RadioRow
              key={student.id}
              title={formatStudentName(student)}
              value={student.archived ? 'Has left' : undefined}
              isChecked={student.id === studentId}
              onSelect={() => changeAndCloseList({ studentId: student.id })}
            />
          ))}
        </RowGroup>
      )}
      {scope === 'eachStudent' && (
        <ListToggle title={formatCount(checkedIds.length, 'student')} {...toggleProps} />
      )}
      {scope === 'eachStudent' && isListOpen && (
        <StudentChecklist
          students={students}
          selectedIds={checkedIds}
          onChange={(newIds) => onChange({ ...value, checkedIds: newIds })}
        />
      )}
    </>
  );
}
