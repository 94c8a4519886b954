import { findColumns, type RosterColumn, type TableStructure } from './rosterColumns';
import { findRowExclusions, type RowExclusion } from './rosterExclusions';
import { isNameHeader, parseHeader } from './rosterHeaders';
import { CONJUNCTION, type ColumnMapping, type NameColumns } from './rosterMapping';
import {
  extractNameText,
  hasStaffTitle,
  isLabel,
  removeListMarker,
  splitFullName,
} from './rosterNames';
import { isMultiCellRow, type Row } from './rosterTable';
import { formatStudentName, type StudentName } from './student';

export type Exclusion = RowExclusion | 'noFirstName' | 'noName' | 'formerStudent';

/** One line of the source, or one name of a line that has several. */
export interface RosterEntry {
  name: StudentName | null;
  /** The cells that were read, when they hold more than the name. For display only. */
  sourceText: string | null;
  /** Why the entry is not counted as a student. */
  exclusion: Exclusion | null;
}

const NUMBERED_NAME = /^(\D+) (\d{1,4})$/;

function createEntry(name: StudentName | null, cells: string[]): RosterEntry {
  const nonEmptyCells = cells.filter(Boolean);
  const sourceText = nonEmptyCells.map(removeListMarker).join(' ');
  if (!name) return { name, sourceText: nonEmptyCells.join(' '), exclusion: 'noName' };

  const fullName = formatStudentName(name);
  const isShortened = sourceText.replace(/[ ,]/g, '').length > fullName.replace(/ /g, '').length;
  const isRepeatedHeader = nonEmptyCells.every((cell) => isNameHeader(parseHeader(cell)));
  const entry = { name, sourceText: isShortened ? sourceText : null };
  if (isRepeatedHeader || isLabel(fullName)) return { ...entry, exclusion: 'heading' };
  return { ...entry, exclusion: hasStaffTitle(fullName) ? 'notStudent' : null };
}

function readFullName(cell: string): RosterEntry {
  const text = extractNameText(cell);
  return createEntry(text ? splitFullName(text) : null, [cell]);
}

function excludeEntry(entry: RosterEntry, exclusion: Exclusion): RosterEntry {
  return { ...entry, exclusion: entry.exclusion ?? exclusion };
}

/** Returns the indexes to try for one name part: a blank preferred name falls back to the legal. */
function listFallbackIndexes(columns: RosterColumn[], index: number | null): number[] {
  const header = columns.find((column) => column.index === index)?.header;
  if (index === null) return [];
  if (!header || !isNameHeader(header)) return [index];
  const alternatives = header.isNickname
    ? findColumns(columns, 'firstName', 'fullName')
    : findColumns(columns, header.field);
  // A column with the same header belongs to another person, such as a guardian.
  const fallbacks = alternatives.filter((column) => column.header?.priority !== header.priority);
  return [index, ...fallbacks.map((column) => column.index)];
}

function createRowReader(
  { columns, headerRow }: TableStructure,
  { firstNameIndex, lastNameIndex }: NameColumns,
): (row: Row) => RosterEntry {
  const field = columns.find(({ index }) => index === firstNameIndex)?.header?.field;
  const partIndexes = [firstNameIndex, lastNameIndex].map((index) =>
    listFallbackIndexes(columns, index),
  );

  return (row) => {
    const cells = partIndexes.map((indexes) => indexes.map((index) => row[index]).find(Boolean));
    const [firstCell = '', lastCell = ''] = cells;
    const [firstName, lastName] = [firstCell, lastCell].map(extractNameText);
    if (!firstName && !lastName) return createEntry(null, row);
    if (lastNameIndex === null && field !== 'firstName') {
      const name = splitFullName(firstName ?? '', field === 'surnameFirst');
      // Without a header, the rest of a one-word name may be in another cell.
      return createEntry(name, headerRow || name.lastName ? [firstCell] : row);
    }
    if (firstName && (lastName || headerRow))
      return createEntry({ firstName, lastName: lastName || null }, [firstCell, lastCell]);

    const entry = createEntry(splitFullName(firstName || lastName || ''), [firstCell, lastCell]);
    return headerRow ? excludeEntry(entry, 'noFirstName') : entry;
  };
}

function readRows(structure: TableStructure, columnMapping: ColumnMapping): RosterEntry[] {
  const { bodyRows, headerRow, columns } = structure;
  const exclusions = findRowExclusions(structure);
  const readRow = columnMapping === 'everyCell' ? null : createRowReader(structure, columnMapping);

  function readEveryCell(row: Row): RosterEntry[] {
    const cells = headerRow ? columns.map(({ index }) => row[index] ?? '') : row;
    return cells
      .flatMap((cell) => cell.split(CONJUNCTION))
      .filter(Boolean)
      .map((cell) => readFullName(cell));
  }

  // A header without a known name column may be a student's row, so it stays visible.
  const isHeaderUnknown = headerRow && !columns.some(({ header }) => isNameHeader(header));
  if (isHeaderUnknown) exclusions.set(headerRow, 'heading');

  return (isHeaderUnknown ? [headerRow, ...bodyRows] : bodyRows).flatMap((row) => {
    if (row.length === 0) return [];
    const entries = readRow ? [readRow(row)] : readEveryCell(row);
    // With `everyCell`, the cells that follow a label such as "Students:" are names.
    const isLabelled = row[0]?.endsWith(':') && (readRow || !isMultiCellRow(row));
    const exclusion = isLabelled ? 'heading' : exclusions.get(row);
    return exclusion ? entries.map((entry) => excludeEntry(entry, exclusion)) : entries;
  });
}

/** Restores the number in "Sam 2" when it is within the count of Sams, and so is not an id. */
function restoreNamesakeNumbers(entries: RosterEntry[]): RosterEntry[] {
  const countsByName = new Map<string, number>();
  for (const { name } of entries) {
    const fullName = name ? formatStudentName(name) : '';
    countsByName.set(fullName, (countsByName.get(fullName) ?? 0) + 1);
  }
  return entries.map((entry) => {
    const [text, fullName = '', number] = NUMBERED_NAME.exec(entry.sourceText ?? '') ?? [];
    const namesakeCount = countsByName.get(fullName) ?? 0;
    if (!text || namesakeCount < 2 || Number(number) > namesakeCount) return entry;
    return { ...entry, name: splitFullName(text), sourceText: null };
  });
}

/** In a table pasted as one cell per line, a single word among full names is another field. */
function excludeInterleavedFields(entries: RosterEntry[]): RosterEntry[] {
  const dataLineCount = entries.filter(({ name }) => name === null).length;
  const fullNameCount = entries.filter(({ name }) => name?.lastName).length;
  if (fullNameCount < 2 || dataLineCount < fullNameCount) return entries;
  return entries.map((entry) => (entry.name?.lastName ? entry : excludeEntry(entry, 'uncertain')));
}

/** Accounts for each non-blank row but a known header, so that no student is dropped unseen. */
export function readEntries(
  structure: TableStructure,
  columnMapping: ColumnMapping,
): RosterEntry[] {
  const titleEntries = structure.titleRows
    .filter((row) => row.length > 0)
    .map((row): RosterEntry => {
      const text = row.filter(Boolean).join(' ');
      const name = isMultiCellRow(row) ? null : readFullName(text).name;
      return { name, sourceText: text, exclusion: 'heading' };
    });
  const entries = restoreNamesakeNumbers(readRows(structure, columnMapping));
  const hasColumns = structure.bodyRows.some(isMultiCellRow);
  return [...titleEntries, ...(hasColumns ? entries : excludeInterleavedFields(entries))];
}
