import { z } from 'zod';

import type { StudentSort } from './settings';
import { createRequiredNameSchema, nameCollator, noteSchema, optionalNameSchema } from './text';

export interface StudentName {
  firstName: string;
  lastName: string | null;
}

export interface Student extends StudentName {
  id: string;
  classId: string;
  /** Private to the teacher: never part of a report. */
  note: string | null;
  createdAt: string;
  /** True when the student has left the class. Their logs remain. */
  archived: boolean;
}

export const studentInputSchema = z.object({
  firstName: createRequiredNameSchema('Enter a first name.'),
  lastName: optionalNameSchema,
  note: noteSchema,
});

export type StudentInput = z.output<typeof studentInputSchema>;

export function formatStudentName({ firstName, lastName }: StudentName): string {
  return lastName === null ? firstName : `${firstName} ${lastName}`;
}

function getSortKey({ firstName, lastName }: StudentName, sort: StudentSort): string {
  return sort === 'lastName' ? (lastName ?? firstName) : firstName;
}

/** Returns a sorted copy. Students with equal names keep their order. */
export function sortStudents<Row extends StudentName>(students: Row[], sort: StudentSort): Row[] {
  return [...students].sort(
    (left, right) =>
      nameCollator.compare(getSortKey(left, sort), getSortKey(right, sort)) ||
      nameCollator.compare(formatStudentName(left), formatStudentName(right)),
  );
}
