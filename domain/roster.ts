import { analyzeTable, type RosterColumn } from './rosterColumns';
import { readEntries, type RosterEntry } from './rosterEntries';
import {
  hasUnseparatedCredentials,
  inferMapping,
  type ColumnMapping,
  type InferredMapping,
} from './rosterMapping';
import { parseRosterTable } from './rosterTable';
import type { StudentName } from './student';

export const MAX_IMPORT_NAME_COUNT = 2000;

/** Leaves room for four staff or guardian rows per student. */
const MAX_LINE_COUNT = MAX_IMPORT_NAME_COUNT * 5;
const NON_BLANK_LINE = /[^\s,;"][^\r\n]*/g;
const NON_BLANK_CELL_START = /[,;\t|] *[^\s,;|]/;

export interface Roster extends InferredMapping {
  students: StudentName[];
  /** The students and the excluded lines, in source order. */
  entries: RosterEntry[];
  /** The columns that a `ColumnMapping` can refer to. */
  columns: RosterColumn[];
}

/**
 * Reads the names in a pasted list or in the text of a file. Without `columnMapping`, it infers one
 * from the header or the content, and `ambiguity` gives the cause if another reading is plausible.
 */
export function parseRoster(text: string, columnMapping?: ColumnMapping): Roster {
  const { rows, hasTypedCommas } = parseRosterTable(text);
  const structure = analyzeTable(rows);
  if (hasUnseparatedCredentials(structure)) {
    const ambiguity = 'unseparatedCredentials';
    return { students: [], entries: [], columns: [], columnMapping: null, ambiguity };
  }

  const mapping = columnMapping
    ? { columnMapping, ambiguity: null }
    : inferMapping(structure, hasTypedCommas);
  const entries = mapping.columnMapping ? readEntries(structure, mapping.columnMapping) : [];
  const students = entries.flatMap(({ name, exclusion }) => (name && !exclusion ? [name] : []));
  return { ...mapping, students, entries, columns: structure.columns };
}

function hasTooManyCells(line: string): boolean {
  return line.split(NON_BLANK_CELL_START, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT;
}

/** Counts lines and cells first, so that a whole district's export is refused without parsing it. */
export function exceedsNameLimit(text: string): boolean {
  const lines = text.match(NON_BLANK_LINE) ?? [];
  if (lines.length > MAX_LINE_COUNT || lines.some(hasTooManyCells)) return true;
  const { students, ambiguity, columnMapping } = parseRoster(text);
  const isUnmapped = ambiguity !== null && columnMapping === null;
  return (isUnmapped ? lines.length - 1 : students.length) > MAX_IMPORT_NAME_COUNT;
}
