import type { Exclusion, RosterEntry } from './rosterEntries';
import { isGarbled } from './rosterNames';
import {
  formatStudentName,
  studentInputSchema,
  type Student,
  type StudentInput,
  type StudentName,
} from './student';

export type PreviewFlag =
  Exclusion | 'garbled' | 'tooLong' | 'alreadyInClass' | 'leftThisClass' | 'sharedName';

export interface PreviewRow extends RosterEntry {
  /** The index of the entry. */
  index: number;
  /** What saving writes, or null if the row cannot be saved. */
  input: StudentInput | null;
  flag: PreviewFlag | null;
  isCheckedByDefault: boolean;
}

/** Ignores letter case, Unicode composition and the style of apostrophe. */
function getComparisonKey(name: StudentName): string {
  return formatStudentName(name).normalize('NFC').toLowerCase().replace(/[’‘ʼ]/g, "'");
}

/** Leaves a single name as the first name, which is required. */
export function swapNames(entries: RosterEntry[]): RosterEntry[] {
  return entries.map((entry) =>
    entry.name?.lastName
      ? { ...entry, name: { firstName: entry.name.lastName, lastName: entry.name.firstName } }
      : entry,
  );
}

/** Takes the names alone: notes and logs stay with the source class. */
export function convertStudentsToEntries(students: Student[]): RosterEntry[] {
  return students.map(({ firstName, lastName, archived }) => ({
    name: { firstName, lastName },
    sourceText: null,
    exclusion: archived ? 'formerStudent' : null,
  }));
}

/** Flags each entry against `classStudents`. The excluded entries come last. */
export function buildPreviewRows(entries: RosterEntry[], classStudents: Student[]): PreviewRow[] {
  const currentKeys = new Set(classStudents.filter((row) => !row.archived).map(getComparisonKey));
  const formerKeys = new Set(classStudents.filter((row) => row.archived).map(getComparisonKey));
  const countsByKey = new Map<string, number>();
  for (const { name, exclusion } of entries) {
    if (!name || exclusion) continue;
    const key = getComparisonKey(name);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }

  function checkEntry({ name, exclusion }: RosterEntry): Pick<PreviewRow, 'input' | 'flag'> {
    if (!name) return { input: null, flag: exclusion };
    if (isGarbled(formatStudentName(name))) return { input: null, flag: exclusion ?? 'garbled' };
    const { data: input = null } = studentInputSchema.safeParse({
      firstName: name.firstName,
      lastName: name.lastName ?? '',
      note: '',
    });
    if (exclusion || !input) return { input, flag: exclusion ?? 'tooLong' };

    const key = getComparisonKey(name);
    if (currentKeys.has(key)) return { input, flag: 'alreadyInClass' };
    if (formerKeys.has(key)) return { input, flag: 'leftThisClass' };
    return { input, flag: countsByKey.get(key) === 1 ? null : 'sharedName' };
  }

  const rows = entries.map((entry, index) => {
    const { input, flag } = checkEntry(entry);
    const isCheckedByDefault = flag === null || flag === 'sharedName';
    return { ...entry, index, input, flag, isCheckedByDefault };
  });
  return [...rows.filter((row) => !row.exclusion), ...rows.filter((row) => row.exclusion)];
}
