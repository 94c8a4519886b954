import { isNameHeader, parseHeader, type Header } from './rosterHeaders';
import {
  extractNameText,
  hasStaffTitle,
  hasTitleWord,
  isCategoryValue,
  isLabel,
  isRole,
} from './rosterNames';
import { HEADER_SEARCH_ROW_COUNT, isMajority, isMultiCellRow, type Row } from './rosterTable';

/** A column that holds text which could be names. */
export interface RosterColumn {
  index: number;
  /** The header's text, or null if there is none. */
  label: string | null;
  header: Header | null;
  /** The name text of the first non-empty cells. */
  samples: string[];
}

export interface TableStructure {
  /** The rows above the header. */
  titleRows: Row[];
  headerRow: Row | null;
  bodyRows: Row[];
  columns: RosterColumn[];
  roleIndex: number | null;
}

const SAMPLE_CELL_COUNT = 30;
const MAX_COLUMN_COUNT = 200;

function sampleCells(rows: Row[], index: number): string[] {
  const cells = [];
  for (const row of rows) {
    if (row[index]) cells.push(row[index]);
    if (cells.length === SAMPLE_CELL_COUNT) break;
  }
  return cells;
}

/** True for a title or total row, which says nothing about the content of the columns. */
export function isLabelRow(row: Row): boolean {
  const [firstCell = '', secondCell = ''] = row.filter(Boolean);
  const [firstText, secondText] = [firstCell, secondCell].map(extractNameText).filter(Boolean);
  if (firstCell.endsWith(':')) return true;
  if (!firstText || !isLabel(firstText)) return false;
  return !secondText || isLabel(secondText) || hasStaffTitle(secondText);
}

function isNameCell(cell: string): boolean {
  const text = extractNameText(cell);
  // "Page" is a surname, whereas "Room 12" is not.
  const isLabelCell = text === cell ? hasTitleWord(text) : isLabel(text);
  return text !== '' && !isLabelCell && !isCategoryValue(cell);
}

function hasNamesBelow(rows: Row[], rowIndex: number, columnIndex: number): boolean {
  const cells = sampleCells(rows.slice(rowIndex + 1), columnIndex);
  return cells.some(isNameCell) && !isMajority(cells, isRole);
}

/** Counts the known headers in a row that has a name header above names; otherwise returns 0. */
function scoreNameHeaderRow(rows: Row[], rowIndex: number): number {
  const headers = (rows[rowIndex] ?? []).slice(0, MAX_COLUMN_COUNT).map(parseHeader);
  const hasNameColumn = headers.some(
    (header, index) => isNameHeader(header) && hasNamesBelow(rows, rowIndex, index),
  );
  return hasNameColumn ? headers.filter(Boolean).length : 0;
}

/** True for a row of words that has a private header, or a word above a column of data. */
function isUnknownHeaderRow(row: Row, laterRows: Row[]): boolean {
  const cells = row.slice(0, MAX_COLUMN_COUNT);
  return cells.some((cell, index) => {
    if (/[\d@]/.test(cell)) return false;
    if (parseHeader(cell)?.field === 'private') return true;
    if (cell !== '#' && extractNameText(cell) === '') return false;
    const cellsBelow = sampleCells(laterRows, index);
    return cellsBelow.length > 0 && cellsBelow.every((below) => extractNameText(below) === '');
  });
}

function findHeaderIndex(rows: Row[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasColumns = rows.some(isMultiCellRow);
  // A lone "Students" above several columns is a title.
  const scores = firstRows.map((row, index) =>
    isMultiCellRow(row) === hasColumns ? scoreNameHeaderRow(rows, index) : 0,
  );
  const maxScore = Math.max(0, ...scores);
  if (maxScore > 0) return scores.indexOf(maxScore);

  const index = firstRows.findIndex((row) => isMultiCellRow(row) && !row[0]?.endsWith(':'));
  return isUnknownHeaderRow(rows[index] ?? [], rows.slice(index + 1)) ? index : -1;
}

/** Under a name header one name suffices: "M" is then an initial, not a gender. */
function containsNames(cells: string[], header: Header | null): boolean {
  if (header?.field === 'private' || header?.field === 'role') return false;
  if (isNameHeader(header)) return cells.some((cell) => extractNameText(cell) !== '');
  return cells.length > 0 && !isMajority(cells, (cell) => !isNameCell(cell));
}

export function analyzeTable(rows: Row[]): TableStructure {
  const headerIndex = findHeaderIndex(rows);
  const headerRow = rows[headerIndex] ?? null;
  const bodyRows = rows.slice(headerIndex + 1);
  const dataRows = bodyRows.filter((row) => row.length > 0 && !isLabelRow(row));
  const columnCount = dataRows.reduce((count, row) => Math.max(count, row.length), 0);

  const allColumns = Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const label = headerRow?.[index] || null;
    return { index, label, header: parseHeader(label ?? ''), cells: sampleCells(dataRows, index) };
  });
  const roleColumn = allColumns.find(
    ({ header, cells }) => header?.field === 'role' || (!header && isMajority(cells, isRole)),
  );
  return {
    titleRows: rows.slice(0, Math.max(0, headerIndex)),
    headerRow,
    bodyRows,
    columns: allColumns
      .filter(({ cells, header }) => containsNames(cells, header))
      .map(({ cells, ...column }) => ({
        ...column,
        samples: cells.map(extractNameText).filter(Boolean),
      })),
    roleIndex: roleColumn?.index ?? null,
  };
}

/** Returns the columns whose header has one of `fields`, in the order in which they are read. */
export function findColumns(columns: RosterColumn[], ...fields: Header['field'][]): RosterColumn[] {
  return columns
    .filter(({ header }) => header && fields.includes(header.field))
    .sort((left, right) => (left.header?.priority ?? 0) - (right.header?.priority ?? 0));
}
