import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { formatStudentName } from '@/domain/student';
import { joinDetails } from '@/domain/text';
import { useClass } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useIsPlus } from '@/queries/entitlement';
import { useStudents } from '@/queries/students';

import type { ScreenProps } from '../navigation';
import { LockedHeatmap } from './LockedHeatmap';
import { UnlockedHeatmap } from './UnlockedHeatmap';

export function HeatmapScreen({ route: { params: scope } }: ScreenProps<'Heatmap'>): ReactNode {
  const isPlus = useIsPlus();
  const query = combineQueries({
    schoolClass: useClass(scope.classId),
    students: useStudents(scope.classId),
  });
  return (
    <QueryScreen title="Heatmap" query={query}>
      {({ schoolClass, students }) => {
        const student = students.find(({ id }) => id === scope.studentId);
        const subject = joinDetails([student && formatStudentName(student), schoolClass.name]);
        return isPlus ? (
          <UnlockedHeatmap scope={scope} subject={subject} />
        ) : (
          <LockedHeatmap subject={subject} />
        );
      }}
    </QueryScreen>
  );
}
