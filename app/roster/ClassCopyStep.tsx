import { useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { convertStudentsToEntries } from '@/domain/rosterPreview';
import { formatGrade, type SchoolClass } from '@/domain/schoolClass';
import { joinDetails } from '@/domain/text';
import { useStudents } from '@/queries/students';

import { NoNamesScreen } from './NoNamesScreen';
import { PREVIEW_TITLE, RosterPreview, type Destination } from './RosterPreview';
import { useBackOverride } from './useBackOverride';

interface ClassPreviewProps {
  sourceClass: SchoolClass;
  destination: Destination;
}

function ClassPreview({ sourceClass, destination }: ClassPreviewProps): ReactNode {
  return (
    <QueryScreen title={PREVIEW_TITLE} query={useStudents(sourceClass.id)}>
      {(students) =>
        students.length === 0 ? (
          <NoNamesScreen
            title="No students to copy"
            message={`${sourceClass.name} has no students yet.`}
            backLabel="Choose another class"
          />
        ) : (
          <RosterPreview
            entries={convertStudentsToEntries(students)}
            sourceName={sourceClass.name}
            destination={destination}
          />
        )
      }
    </QueryScreen>
  );
}

interface ClassCopyStepProps {
  classes: SchoolClass[];
  destination: Destination;
  onBack(): void;
}

export function ClassCopyStep({ classes, destination, onBack }: ClassCopyStepProps): ReactNode {
  const [sourceClass, setSourceClass] = useState<SchoolClass | null>(null);
  useBackOverride(sourceClass ? () => setSourceClass(null) : onBack);
  if (sourceClass) return <ClassPreview sourceClass={sourceClass} destination={destination} />;

  const schoolYears = [...new Set(classes.map(({ schoolYear }) => schoolYear))];
  return (
    <Screen title="Copy from a class" subtitle={`To ${destination.schoolClass.name}`}>
      <Typography variant="secondary" color="textSecondary">
        Only names are copied. Logs and notes stay with the old class.
      </Typography>
      {schoolYears.map((year) => (
        <RowGroup key={year} title={year}>
          {classes
            .filter(({ schoolYear }) => schoolYear === year)
            .map((option) => (
              <ListRow
                key={option.id}
                title={option.name}
                value={joinDetails([formatGrade(option.grade), option.archived && 'Archived'])}
                onPress={() => setSourceClass(option)}
              />
            ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
