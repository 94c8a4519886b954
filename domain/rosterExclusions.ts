import type { TableStructure } from './rosterColumns';
import { mentionsCredentials } from './rosterHeaders';
import {
  extractNameText,
  hasListMarker,
  isFullName,
  isStaffRole,
  isStudentRole,
} from './rosterNames';
import { isMajority, isMultiCellRow, type Row } from './rosterTable';

export type RowExclusion = 'heading' | 'notStudent' | 'uncertain';

/** Fewer rows than this below the first do not establish a pattern. */
const MIN_PATTERN_ROW_COUNT = 2;
const UNBRACKETED_DIGIT = /^[^(<[]*\d/;

function isSingleWord(row: Row): boolean {
  const texts = row.map(extractNameText).filter(Boolean);
  return texts.length === 1 && !texts.some(isFullName);
}

function isUnmarked([cell = '']: Row): boolean {
  return !hasListMarker(cell);
}

/** Returns the unmarked first row of a list without a header, if it alone satisfies `predicate`. */
function findDistinctFirstRow(
  { bodyRows, headerRow }: TableStructure,
  predicate: (row: Row, index: number) => boolean,
): Row[] {
  const [first, ...others] = [...bodyRows.entries()].filter(([, row]) => row.length > 0);
  if (headerRow || !first || others.length < MIN_PATTERN_ROW_COUNT) return [];
  const [firstIndex, firstRow] = first;
  if (!isUnmarked(firstRow) || !predicate(firstRow, firstIndex)) return [];
  return others.some(([index, row]) => predicate(row, index)) ? [] : [firstRow];
}

/** "Kingfishers" above a numbered list, or "Oak 7B" above names without a digit. */
function findTitleRows(structure: TableStructure): Row[] {
  const hasDigit = (row: Row): boolean => UNBRACKETED_DIGIT.test(row.join());
  return [isUnmarked, hasDigit].flatMap((predicate) => findDistinctFirstRow(structure, predicate));
}

/** "Oak" above full names or a blank line, which may also be a student with one name. */
function findSingleWordTitleRows(structure: TableStructure): Row[] {
  const { bodyRows } = structure;
  const isDetachedWord = (row: Row, index: number): boolean =>
    bodyRows[index + 1]?.length === 0 && Boolean(bodyRows[index + 2]?.length) && isSingleWord(row);
  return [isSingleWord, isDetachedWord].flatMap((predicate) =>
    findDistinctFirstRow(structure, predicate),
  );
}

/** The one-cell rows that a blank line separates from the top or bottom of a table. */
function findDetachedRows({ bodyRows, headerRow }: TableStructure): Row[] {
  const nonBlankRows = bodyRows.filter((row) => row.length > 0);
  if (!isMajority(nonBlankRows, isMultiCellRow)) return [];
  const isTableRow = bodyRows.map(isMultiCellRow);
  const isBlank = bodyRows.map((row) => row.length === 0);
  const titleEndIndex = headerRow ? -1 : isBlank.lastIndexOf(true, isTableRow.indexOf(true));
  const footerIndex = isBlank.indexOf(true, isTableRow.lastIndexOf(true));
  return bodyRows.filter(
    (_, index) => index < titleEndIndex || (footerIndex !== -1 && index > footerIndex),
  );
}

/** Where the role column names students, any other role is not a student's. */
function findStaffRows({ bodyRows, roleIndex }: TableStructure): Row[] {
  if (roleIndex === null) return [];
  const getRole = (row: Row): string => row[roleIndex] ?? '';
  const hasStudentRoles = bodyRows.map(getRole).some(isStudentRole);
  return bodyRows.filter((row) => {
    const role = getRole(row);
    return hasStudentRoles ? role !== '' && !isStudentRole(role) : isStaffRole(role);
  });
}

/** A missing or extra cell may have moved a password into a name column. */
function findMisalignedRows({ bodyRows, headerRow }: TableStructure): Row[] {
  if (!headerRow?.some(mentionsCredentials)) return [];
  const headerLength = headerRow.map(Boolean).lastIndexOf(true) + 1;
  return bodyRows.filter(
    (row) => row.length < headerLength || row.slice(headerRow.length).some(Boolean),
  );
}

/** In order of precedence. */
const ROW_RULES: [(structure: TableStructure) => Row[], RowExclusion][] = [
  [findTitleRows, 'heading'],
  [findDetachedRows, 'heading'],
  [findStaffRows, 'notStudent'],
  [findSingleWordTitleRows, 'uncertain'],
  [findMisalignedRows, 'uncertain'],
];

/** Maps each row that its position or its other cells exclude to the reason. */
export function findRowExclusions(structure: TableStructure): Map<Row, RowExclusion> {
  const exclusions = new Map<Row, RowExclusion>();
  for (const [findRows, exclusion] of ROW_RULES) {
    for (const row of findRows(structure)) exclusions.set(row, exclusions.get(row) ?? exclusion);
  }
  return exclusions;
}
