import { extractNameText, isFullName, isLabel } from './rosterNames';

const LINE_END = /\r\n?|[\v\f\u2028\u2029]/g;
/** Excludes the zero-width joiner and non-joiner, which Persian and Indic names contain. */
const INVISIBLE_CHARACTERS =
  /[\0-\b\u001A\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const UNICODE_SPACE = /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
/** Excel can export a million rows that hold only delimiters. */
const BLANK_ROWS = /\n[\s,;]*\n/g;
const SUFFIX_COMMA = /, (?=(?:Jr|Sr|II|III|IV)\b)/g;

const NUMBERED_LINE = /^(?:\d{1,3}[.)]|•) /;
const INLINE_MARKER = / (?=\d{1,3}[.)] \D|• )/;
/** "Tutor group: Oak, Mrs Ward" is a title, not a list of members. */
const GROUP_LINE =
  /^(?!tutor|year|form|class)((?:\w+ )?(?:table|group|team|boys|girls)(?: \w+)?:) ([^\t;"]+)$/i;
const NAME_SEPARATOR = / (?:and|&|\/) /;

/**
 * Splits "1. Aisha 2. Ben", "Table 1: Aisha, Ben" and "Aisha Khan & Ben Carter" into one line per
 * student.
 */
function splitInlineList(line: string): string[] {
  if (NUMBERED_LINE.test(line)) return line.split(INLINE_MARKER);

  const [, label, members] = GROUP_LINE.exec(line) ?? [];
  if (label && members?.includes(', '))
    return [label, ...members.split(', ').flatMap((member) => member.split(NAME_SEPARATOR))];

  const parts = line.split(NAME_SEPARATOR).map((part) => part.trim());
  const isStudent = (part: string): boolean =>
    !part.includes(',') && isFullName(part) && extractNameText(part) === part && !isLabel(part);
  return parts.length > 1 && parts.every(isStudent) ? parts : [line];
}

/** Unifies line ends, spaces and commas, and removes invisible characters. */
export function normalizeRosterText(text: string): string {
  return text
    .replace(LINE_END, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_SPACE, ' ')
    .replace(BLANK_ROWS, '\n\n')
    .replace(/[，、،]/g, ', ')
    .replace(SUFFIX_COMMA, ' ')
    .replace(/([,;]) +"/g, '$1"')
    .split('\n')
    .flatMap(splitInlineList)
    .join('\n');
}
