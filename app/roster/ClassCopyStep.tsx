import { useState, type ReactNode } from 'react';

import { ClassesByYear } from '@/components/ClassesByYear';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { convertStudentsToEntries } from '@/domain/rosterPreview';
import type { SchoolClass } from '@/domain/schoolClass';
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

  return (
    <Screen title="Copy from a class" subtitle={`To ${destination.schoolClass.name}`}>
      <Typography variant="secondary" color="textSecondary">
        Only names are copied. Logs and notes stay with the old class.
      </Typography>
      <ClassesByYear classes={classes} onPress={setSourceClass} />
    </Screen>
  );
}
