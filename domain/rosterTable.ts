import Papa from 'papaparse';

import { isNameHeader, parseHeader } from './rosterHeaders';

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

const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[,;\t]*\n/i;
const LINE_END = /\r\n?|[\v\f\u2028\u2029]/g;
/** Excludes the zero-width joiner and non-joiner, which Persian and Indic names contain. */
const INVISIBLE_CHARACTERS =
  /[\0-\b\u001A\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const UNICODE_SPACE = /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
/** Excel can export a million rows that hold only delimiters. */
const BLANK_ROWS = /\n[\s,;]*\n/g;
const SUFFIX_COMMA = /, (?=(?:Jr|Sr|II|III|IV)\b)/g;
const INLINE_MARKER = / (?=\d{1,3}[.)] \D|• )/g;
const PUNCTUATION_ONLY = /^[\s,;|:=_*."-]*$/;

function normalizeText(text: string): string {
  const normalized = text
    .replace(LINE_END, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_SPACE, ' ')
    .replace(BLANK_ROWS, '\n\n')
    .replace(/[，、،]/g, ', ')
    .replace(SUFFIX_COMMA, ' ')
    .replace(/([,;]) +"/g, '$1"');
  // "1. Aisha 2. Ben" is a list that lost its line ends.
  return normalized.replace(/^(?:\d{1,3}[.)]|•) .*/gm, (line) => line.replace(INLINE_MARKER, '\n'));
}

function splitFields(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unbalanced quote would merge all later lines into one field, so it is read as text.
  if (errors.length === 0) return data;
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

function trimCell(field: string): string {
  return PUNCTUATION_ONLY.test(field) ? '' : field.trim().replace(/[ \n]+/g, ' ');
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

/** Converts columns that are aligned with spaces, which only a header tells from stray spaces. */
function convertAlignedColumns(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT).filter((line) => !/[\t;|,]/.test(line));
  const headerRow = findHeaderRow(lines.map((line) => line.split(/ {2,}/)));
  if (!headerRow || headerRow.filter(parseHeader).length < 2) return text;
  return text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t');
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
  const normalized = normalizeText(rawText);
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
