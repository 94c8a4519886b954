import { useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryView';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Student } from '@/domain/student';
import { useClass, useClasses } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useStudents } from '@/queries/students';

import type { ScreenProps } from '../navigation';
import { ClassCopyStep } from './ClassCopyStep';
import type { RosterSource } from './rosterSource';
import { SourceStep } from './SourceStep';
import { TextImportStep } from './TextImportStep';

/** Steps are state, not routes, so that a file's content never enters the navigation state. */
type Step = { name: 'source' } | { name: 'classCopy' } | { name: 'import'; source: RosterSource };

interface AddStudentsFlowProps {
  schoolClass: SchoolClass;
  classStudents: Student[];
  classes: SchoolClass[];
}

function AddStudentsFlow({ schoolClass, classStudents, classes }: AddStudentsFlowProps): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [pastedText, setPastedText] = useState('');
  const otherClasses = classes.filter(({ id }) => id !== schoolClass.id);
  const stepProps = {
    destination: { schoolClass, students: classStudents },
    onBack: () => setStep({ name: 'source' }),
  };

  if (step.name === 'import') return <TextImportStep source={step.source} {...stepProps} />;
  if (step.name === 'classCopy') return <ClassCopyStep classes={otherClasses} {...stepProps} />;
  return (
    <SourceStep
      schoolClass={schoolClass}
      pastedText={pastedText}
      onChangeText={setPastedText}
      onSubmit={(source) => setStep({ name: 'import', source })}
      onCopyClass={otherClasses.length > 0 ? () => setStep({ name: 'classCopy' }) : undefined}
    />
  );
}

export function AddStudentsScreen({ route }: ScreenProps<'AddStudents'>): ReactNode {
  const { classId } = route.params;
  const query = combineQueries({
    schoolClass: useClass(classId),
    classStudents: useStudents(classId),
    classes: useClasses(),
  });
  return (
    <QueryScreen title="Add students" query={query}>
      {(data) => <AddStudentsFlow {...data} />}
    </QueryScreen>
  );
}
