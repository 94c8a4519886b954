import { findColumns, isLabelRow, type RosterColumn, type TableStructure } from './rosterColumns';
import { isNameHeader, mentionsCredentials } from './rosterHeaders';
import { extractNameText, isFullName } from './rosterNames';
import { isMajority, isMultiCellRow, type Row } from './rosterTable';

export interface NameColumns {
  /** Holds the full name when `lastNameIndex` is null. */
  firstNameIndex: number;
  lastNameIndex: number | null;
}

/** `everyCell` reads each cell as one student's full name. */
export type ColumnMapping = NameColumns | 'everyCell';

export type Ambiguity =
  | 'unknownHeader'
  | 'unknownColumns'
  | 'unseparatedCredentials'
  | 'nameOrder'
  | 'studentsPerLine'
  | 'severalNameColumns';

export interface InferredMapping {
  /** Null when no reading is safe until the teacher selects the columns. */
  columnMapping: ColumnMapping | null;
  ambiguity: Ambiguity | null;
}

export const CONJUNCTION = /(?:^| )(?:and|&) /;

/** Up to this many single words in one spreadsheet row may all describe one student. */
const MAX_RECORD_LENGTH = 4;

function mapColumns(first: RosterColumn, last?: RosterColumn): NameColumns {
  return { firstNameIndex: first.index, lastNameIndex: last?.index ?? null };
}

function requireSelection(ambiguity: Ambiguity): InferredMapping {
  return { columnMapping: null, ambiguity };
}

/** Tells "Name" beside "Surname" as a full name from "Name" as the other half of one. */
function containsColumn(rows: Row[], outer: RosterColumn, inner: RosterColumn): boolean {
  return isMajority(rows.filter(isMultiCellRow), (row) =>
    (row[outer.index] ?? '').toLowerCase().includes((row[inner.index] ?? '').toLowerCase()),
  );
}

function mapNameHeaders({ columns, bodyRows }: TableStructure): NameColumns | null {
  const [first] = findColumns(columns, 'firstName');
  const [last] = findColumns(columns, 'lastName');
  const [full] = findColumns(columns, 'fullName', 'surnameFirst');
  const part = first ?? last;
  if (first && last) return mapColumns(first, last);
  if (!part) return full ? mapColumns(full) : null;
  if (full && containsColumn(bodyRows, full, part)) return mapColumns(full);
  if (full && last) return mapColumns(full, last);
  // A preferred first name need not occur in the full name.
  if (full) return isMajority(full.samples, isFullName) ? mapColumns(full) : mapColumns(part, full);
  // The other half of the name may be under a header that is not in the alias table.
  return columns.some(({ header }) => header === null) ? null : mapColumns(part);
}

/** True for "Khan,Aisha,7B" under "Name,Class", where the surplus cell may be half of the name. */
function hasSplitNames(
  { headerRow, bodyRows }: TableStructure,
  { firstNameIndex, lastNameIndex }: NameColumns,
): boolean {
  const isSplit = (row: Row): boolean =>
    row.slice(headerRow?.length).some(Boolean) && !isFullName(row[firstNameIndex] ?? '');
  return lastNameIndex === null && isMajority(bodyRows.filter(isMultiCellRow), isSplit);
}

function inferFromHeader(structure: TableStructure): InferredMapping {
  const columnMapping = mapNameHeaders(structure);
  if (!columnMapping || hasSplitNames(structure, columnMapping))
    return requireSelection('unknownHeader');
  const nameColumns = structure.columns.filter(({ header }) => isNameHeader(header));
  const fields = nameColumns.map(({ header }) => header?.field);
  const hasAlternative =
    new Set(fields).size < fields.length || nameColumns.some(({ header }) => header?.isNickname);
  return {
    columnMapping,
    ambiguity: hasAlternative && nameColumns.length > 1 ? 'severalNameColumns' : null,
  };
}

function isLowerCase(text: string): boolean {
  return text === text.toLowerCase() && text !== text.toUpperCase();
}

/** Returns null unless `row` is a run of students: "Aisha Khan, Ben Carter and Suki". */
function inferFromSingleRow(row: Row, hasTypedCommas: boolean): InferredMapping | null {
  const cells = row.filter(Boolean);
  const texts = cells
    .flatMap((cell) => cell.split(CONJUNCTION))
    .filter(Boolean)
    .map(extractNameText);
  const hasMixedCase = texts.some(isLowerCase) && !texts.every(isLowerCase);
  if (texts.length < 2 || texts.includes('') || hasMixedCase) return null;
  const areFullNames = texts.every(isFullName);
  const mayBeOneStudent = hasTypedCommas ? texts.length === 2 : texts.length <= MAX_RECORD_LENGTH;
  if (mayBeOneStudent && !areFullNames && texts.length === cells.length) return null;
  const isCertain = areFullNames && texts.length > 2;
  return { columnMapping: 'everyCell', ambiguity: isCertain ? null : 'studentsPerLine' };
}

/** A full name beside another word may be a student beside a house, a guardian or a password. */
function inferFromColumnPair(
  rows: Row[],
  [left, right]: [RosterColumn, RosterColumn],
  hasTypedCommas: boolean,
): InferredMapping {
  const completeRows = rows.filter((row) => row[left.index] && row[right.index]);
  const containsFullNames = ({ index }: RosterColumn): boolean =>
    isMajority(completeRows, (row) => isFullName(extractNameText(row[index] ?? '')));
  const isCaseDifferent =
    isMajority(left.samples, isLowerCase) !== isMajority(right.samples, isLowerCase);

  if (right.index !== left.index + 1 || isCaseDifferent || containsFullNames(left))
    return requireSelection('unknownColumns');
  if (hasTypedCommas && left.index === 0) {
    const hasFurtherCells = completeRows.some((row) => row.filter(Boolean).length > 2);
    return {
      columnMapping: mapColumns(right, left),
      ambiguity: hasFurtherCells ? 'nameOrder' : null,
    };
  }
  if (containsFullNames(right)) return requireSelection('unknownColumns');
  return { columnMapping: mapColumns(left, right), ambiguity: 'nameOrder' };
}

function inferFromContent(
  { bodyRows, columns }: TableStructure,
  hasTypedCommas: boolean,
): InferredMapping {
  const rows = bodyRows.filter((row) => row.some(extractNameText) && !isLabelRow(row));
  const singleRowMapping =
    rows.length === 1 && rows[0] ? inferFromSingleRow(rows[0], hasTypedCommas) : null;
  if (singleRowMapping) return singleRowMapping;

  const [left, right, ...otherColumns] = columns;
  if (!left || otherColumns.length > 0) return requireSelection('unknownColumns');
  if (right) return inferFromColumnPair(rows, [left, right], hasTypedCommas);
  const resemblesLogins =
    rows.some(isMultiCellRow) &&
    isMajority(left.samples, (text) => isLowerCase(text) && !isFullName(text));
  return resemblesLogins
    ? requireSelection('unknownColumns')
    : { columnMapping: mapColumns(left), ambiguity: null };
}

/** True for text such as "Name Password" above lines in which only a space follows the name. */
export function hasUnseparatedCredentials({ headerRow, bodyRows }: TableStructure): boolean {
  if (headerRow !== null || bodyRows.some(isMultiCellRow)) return false;
  return bodyRows.some(
    ([cell = '']) =>
      /^[^:]*(?:name|student|pupil)\b[^:]*$/i.test(cell) && mentionsCredentials(cell),
  );
}

export function inferMapping(structure: TableStructure, hasTypedCommas: boolean): InferredMapping {
  if (structure.columns.length === 0) return { columnMapping: null, ambiguity: null };
  return structure.headerRow
    ? inferFromHeader(structure)
    : inferFromContent(structure, hasTypedCommas);
}
