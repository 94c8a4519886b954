import { useState, type ReactNode } from 'react';

import { CustomRangeFields } from '@/components/CustomRangeFields';
import { useRangeSelection, type RangeSelection } from '@/components/hooks/useRangeSelection';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/contexts/today';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Settings } from '@/domain/settings';
import type { Student } from '@/domain/student';
import { useClass } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useIsPlus } from '@/queries/entitlement';
import { useSettings } from '@/queries/settings';
import { useStudents } from '@/queries/students';
import { listPeriods, type PeriodOption } from '@/reports/periods';
import { filterStudentsInScope, restrictOptions, type ReportOptions } from '@/reports/request';

import type { ScreenProps } from '../navigation';
import { BuilderFooter, IncompleteFooter } from './BuilderFooter';
import { PeriodRows } from './PeriodRows';
import { ReportOptionRows } from './ReportOptionRows';
import { ScopeFields, type ScopeSelection } from './ScopeFields';

const TITLE = 'New report';

interface BuilderFormProps {
  schoolClass: SchoolClass;
  students: Student[];
  settings: Settings;
  /** Supplies the initial period, which is that of the summary screens. */
  defaultRange: RangeSelection;
  initialStudentId: string | undefined;
}

function BuilderForm({
  schoolClass,
  students,
  settings,
  defaultRange,
  initialStudentId,
}: BuilderFormProps): ReactNode {
  const today = useToday();
  const isPlus = useIsPlus();
  const [selection, setSelection] = useState<ScopeSelection>({
    scope: initialStudentId ? 'student' : 'class',
    studentId: initialStudentId,
    checkedIds: students.filter(({ archived }) => !archived).map(({ id }) => id),
  });
  const [periodOption, setPeriodOption] = useState<PeriodOption>(
    defaultRange.option === 'allTime' ? 'custom' : defaultRange.option,
  );
  const [customDays, setCustomDays] = useState(defaultRange.customDays);
  const [optionChanges, setOptionChanges] = useState<Partial<ReportOptions>>({});

  const { scope, studentId, checkedIds } = selection;
  const studentIds = filterStudentsInScope(students, {
    scope,
    studentIds: scope === 'student' ? [studentId ?? ''] : checkedIds,
  }).map(({ id }) => id);
  const periods = listPeriods(today, settings, customDays);
  const range = periods.find(({ option }) => option === periodOption)?.range;
  const options = restrictOptions({ ...settings, ...optionChanges }, isPlus);

  function renderFooter(): ReactNode {
    if (studentIds.length === 0) return <IncompleteFooter hint="Choose a student." />;
    if (!range) return <IncompleteFooter hint="Check the dates of the period." />;
    return (
      <BuilderFooter request={{ classId: schoolClass.id, scope, studentIds, range, options }} />
    );
  }

  return (
    <Screen title={TITLE} subtitle={schoolClass.name} footer={renderFooter()}>
      <ScopeFields students={students} value={selection} onChange={setSelection} />
      <PeriodRows
        periods={periods}
        studentIds={studentIds}
        value={periodOption}
        onChange={setPeriodOption}
      />
      {periodOption === 'custom' && (
        <CustomRangeFields value={customDays} onChange={setCustomDays} />
      )}
      <ReportOptionRows
        options={options}
        hasLogo={settings.logoPath !== null}
        onChange={(changes) => setOptionChanges({ ...optionChanges, ...changes })}
      />
    </Screen>
  );
}

export function ReportBuilderScreen({ route }: ScreenProps<'ReportBuilder'>): ReactNode {
  const { classId, studentId } = route.params;
  const query = combineQueries({
    schoolClass: useClass(classId),
    students: useStudents(classId),
    settings: useSettings(),
    defaultRange: useRangeSelection({ classId }),
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(data) => <BuilderForm {...data} initialStudentId={studentId} />}
    </QueryScreen>
  );
}
