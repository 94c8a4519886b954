import Papa from 'papaparse';

import { isNameHeader, parseHeader } from './rosterHeaders';
import { normalizeRosterText } from './rosterText';

/** Trimmed cells. A blank line has none. */
export type Row = string[];

export interface RosterTable {
  rows: Row[];
  /** True when commas are followed by a space, as in typed text and unlike in a CSV export. */
  hasTypedCommas: boolean;
}

/** In order of precedence: a comma is last because it also occurs inside "Last, First". */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Two words, then three or more spaces before another column. */
const ALIGNED_COLUMNS = /\p{L} \S+ {3,}\S/u;
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[,;\t]*\n/i;
/** A horizontal rule, or the placeholder that an export writes for a missing value. */
const EMPTY_CELL = /^[\s,;|:=_*."-]*$|^NULL$/;
/** Some exports write each value as a formula, so that Excel keeps it as text. */
const TEXT_FORMULA = /^="(.*)"$/;

function splitFields(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unbalanced quote would merge all later lines into one field, so it is read as text.
  if (errors.length === 0) return data;
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

function trimCell(field: string): string {
  const cell = field
    .trim()
    .replace(/[ \n]+/g, ' ')
    .replace(TEXT_FORMULA, '$1');
  return EMPTY_CELL.test(cell) ? '' : cell;
}

function trimRow(fields: string[]): Row {
  const row = fields.map(trimCell);
  return row.some(Boolean) ? row : [];
}

export function isMultiCellRow(row: Row): boolean {
  return row.filter(Boolean).length > 1;
}

function findHeaderRow(rows: string[][]): string[] | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .find((row) => isMultiCellRow(row) && row.some((cell) => isNameHeader(parseHeader(cell))));
}

/** Prefers the delimiter that separates a header, then the first that separates many rows. */
function detectDelimiter(sample: string): string {
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map(
    (delimiter) => {
      const rows = splitFields(sample, delimiter).map(trimRow);
      return { delimiter, rows, rowCount: rows.filter(isMultiCellRow).length };
    },
  );
  const maxRowCount = Math.max(...candidates.map(({ rowCount }) => rowCount));
  const candidate =
    candidates.find(({ rows }) => findHeaderRow(rows)) ??
    candidates.find(({ rowCount }) => rowCount * 2 >= maxRowCount);
  return candidate?.delimiter ?? ',';
}

/** Converts columns that are aligned with spaces. Only a header tells two spaces from a typo. */
function convertAlignedColumns(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT).filter((line) => /\S/.test(line));
  const plainLines = lines.filter((line) => !/[\t;|,]/.test(line));
  const headerRow = findHeaderRow(plainLines.map((line) => line.split(/ {2,}/)));
  const isAligned = headerRow
    ? headerRow.filter(parseHeader).length > 1
    : isMajority(lines, (line) => plainLines.includes(line) && ALIGNED_COLUMNS.test(line));
  return isAligned ? text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t') : text;
}

/** Rejoins an unquoted "Last, First" that made a row longer than the header. */
function rejoinUnquotedNames(rows: string[][]): string[][] {
  const headerLength = findHeaderRow(rows)?.length;
  return rows.map((fields) => {
    const index = fields.findIndex((field, fieldIndex) => fieldIndex > 0 && field.startsWith(' '));
    if (fields.length - 1 !== headerLength || index === -1) return fields;
    const name = fields.slice(index - 1, index + 1).join(',');
    return [...fields.slice(0, index - 1), name, ...fields.slice(index + 1)];
  });
}

export function parseRosterTable(rawText: string): RosterTable {
  const normalized = normalizeRosterText(rawText);
  const text = convertAlignedColumns(normalized.replace(SEPARATOR_DIRECTIVE, ''));
  const sample = text.slice(0, SAMPLE_LENGTH);
  const delimiter = SEPARATOR_DIRECTIVE.exec(normalized)?.[1] ?? detectDelimiter(sample);
  const fields = splitFields(text, delimiter);
  const rows = (delimiter === ',' ? rejoinUnquotedNames(fields) : fields).map(trimRow);
  const separatedFields = fields.flatMap((row) => row.slice(1, 2)).filter(Boolean);
  return {
    // In a list of one cell per line, a leading delimiter is only indentation.
    rows: rows.some(isMultiCellRow) ? rows : rows.map((row) => row.filter(Boolean)),
    hasTypedCommas:
      delimiter === ',' && isMajority(separatedFields, (field) => field.startsWith(' ')),
  };
}

/** True when more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}
