import type { ReactNode } from 'react';

import { formatGrade, type SchoolClass } from '@/domain/schoolClass';
import { joinDetails } from '@/domain/text';

import { ListRow } from './ui/ListRow';
import { RowGroup } from './ui/RowGroup';

interface ClassesByYearProps {
  classes: SchoolClass[];
  onPress(schoolClass: SchoolClass): void;
}

export function ClassesByYear({ classes, onPress }: ClassesByYearProps): ReactNode {
  const schoolYears = [...new Set(classes.map(({ schoolYear }) => schoolYear))];
  return schoolYears.map((year) => (
    <RowGroup key={year} title={year}>
      {classes
        .filter(({ schoolYear }) => schoolYear === year)
        .map((schoolClass) => (
          <ListRow
            key={schoolClass.id}
            title={schoolClass.name}
            value={joinDetails([
              formatGrade(schoolClass.grade),
              schoolClass.archived && 'Archived',
            ])}
            onPress={() => onPress(schoolClass)}
          />
        ))}
    </RowGroup>
  ));
}
