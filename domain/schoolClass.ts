import { z } from 'zod';

import { createRequiredNameSchema, joinDetails, optionalNameSchema } from './text';

export interface SchoolClass {
  id: string;
  name: string;
  grade: string | null;
  schoolYear: string;
  createdAt: string;
  archived: boolean;
}

export const classInputSchema = z.object({
  name: createRequiredNameSchema('Enter a class name.'),
  grade: optionalNameSchema,
  // A typed "2026-27" becomes the prefilled "2026–27", so that both are one year on Home.
  schoolYear: createRequiredNameSchema('Enter a school year.').transform((year) =>
    year.replace(/^(\d{4}) ?- ?(\d+)$/, '$1–$2'),
  ),
});

export type ClassInput = z.output<typeof classInputSchema>;

/** Prefixes a bare number with "Grade". Any other grade stays as typed. */
export function formatGrade(grade: string | null): string | null {
  return grade !== null && /^\d+$/.test(grade) ? `Grade ${grade}` : grade;
}

/** Formats what a student inherits from the class: "7B Science · Grade 7 · 2026–27". */
export function formatClassDetails({ name, grade, schoolYear }: SchoolClass): string {
  return joinDetails([name, formatGrade(grade), schoolYear]);
}
