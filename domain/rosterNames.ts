import type { StudentName } from './student';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?,? )?';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';

/** Matches "4 March 2015" and "March 4, 2015" anywhere, and a partial date as the whole text. */
const WRITTEN_DATE = new RegExp(
  `\\b${WEEKDAY}(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}),? \\d{2,4}\\b` +
    `|^(?:${WEEKDAY}(?:${DAY} ${MONTH}|${MONTH} (?:${DAY}|\\d{4}))|${DAY}\\.? \\S+ \\d{4})$` +
    `| ${MONTH} ${DAY}$`,
  'i',
);

/** Punctuation, a symbol or emoji, or Word's private-use bullet, with an optional checkbox. */
const BULLET =
  /(?:[-–—*+>•·‣⁃\u2190-\u2BFF\uF0A7\uF0B7]|[\uD83C-\uD83E].)\uFE0F? ?(?:\[[ xX]?\] )?/;
/** "1.", "(1)", "#1", "a)" or "iv.". An initial such as "A." is not an ordinal. */
const ORDINAL = /[(#]?\d+(?:[.):] ?| ?[-–—] |-(?=[^\d-]+$)| )|(?:[a-z]|[ivx]+)\. |\(?[a-zA-Z]\) /;
const LIST_MARKER = new RegExp(`^(?:${BULLET.source}|${ORDINAL.source})`);
const LEADING_LABEL = /^(?:name|student|pupil)s?: /i;
const LEADING_ID = /^\S{0,12}\d{3}\S{0,12} (?:[-–—] )?/;
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]|[*†]/g;
const DETAIL_SEPARATOR =
  /[\t;:|<(]|\b(?:password|username|e-?mail)\b|\b(?:dob|born|id) [\d;]| (?:year|grade) \d/i;
/** The full stop of an initial or of "Jr." is part of the name. */
const FINAL_PUNCTUATION = /,$|(?<=\p{L}{2})(?<!\b[JS]n?r)\.$/u;
const LETTER = /[\p{L}\uFFFD?]/u;

/** Digits, symbols and "a.khan" mark a date, an id, an email address, a login or a password. */
const NON_NAME_CHARACTERS = /[\d@_=+>/\\#$%&^~{}!]|\.[a-z]{2}|```/;

/** A replacement or control character, a lost letter ("Mu?oz"), or UTF-8 read as Windows-1252. */
const GARBLED_TEXT = /[\uFFFD\u0080-\u009F?]|[ÂÃÄÅ][\u00A1-\u00BF‚„…†‡ˆ‰‹–—˜™›]|â€|ï¿½/;

const SURNAME_PARTICLES = /^(?:(?:van|von|der|den|de|del|della|di|da|dos|du|la|le|ter|st\.?) )+/i;

/** Words that mark a title wherever they occur. */
const TITLE_WORDS =
  /(?:^| )(?:class|classes|classlist|list|register|roster|school|academy|college|report|export|exported|printed|generated|created|updated|confidential|total|totals|average|score|points|guardian|teacher|tutor|students|pupils|year|grade|group|period|term|semester|homeroom|summary|attendance|team|science|maths?|mathematics|history|geography)(?: |$)/i;

/** Words that are also names, so they mark a label only when the text has no other word. */
const LABEL_WORDS = new Set(
  `date possible maximum out of count number no page mean median sum end table set room
  form subject course section boys girls name names first last surname forename gender absent present
  note notes source highest lowest male female staff`.split(/\s+/),
);

const STAFF_TITLE = /^(?:Mr|Mrs|Ms|Miss|Mx|Dr|Prof)\.? /i;
const STAFF_ROLE =
  /^(?:(?:co-?|class |head ?|lead )?teacher|teaching assistant|ta|aide|admin|administrator|staff|faculty|instructor|tutor|proctor|observer|designer|owner|organi[sz]er|parent|guardian|relative)(?:s|enrollment)?$/i;
const STUDENT_ROLE = /^(?:student|pupil|learner|member|attendee)(?:s|enrollment)?$/i;
const CATEGORY_VALUE =
  /^(?:male|female|boy|girl|yes|no|true|false|active|present|absent|[fmnouxy])$/i;

export function hasListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

export function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER, '');
}

function isNameWord(word: string): boolean {
  return LETTER.test(word) && !NON_NAME_CHARACTERS.test(word);
}

/**
 * Returns the words of `cell` from after a list marker or an id up to the first word that cannot
 * be part of a name: "1. Aisha Khan 04/03/2015" gives "Aisha Khan". Returns '' if there are none.
 */
export function extractNameText(cell: string): string {
  const [text = ''] = removeListMarker(cell.replace(WRITTEN_DATE, ';'))
    .replace(LEADING_LABEL, '')
    .replace(LEADING_ID, '')
    .replace(BRACKETED_TEXT, ' ')
    .split(DETAIL_SEPARATOR, 1);
  const words = text.replace(/ ?, ?/g, ', ').split(' ').filter(Boolean);
  const endIndex = words.findIndex((word) => !isNameWord(word));
  return (endIndex === -1 ? words : words.slice(0, endIndex))
    .join(' ')
    .replace(FINAL_PUNCTUATION, '')
    .replace(/^["“]([^"“”]*)["”]?$|^([^"“”]*)"$/, '$1$2')
    .trim();
}

function splitAtSpace(text: string, startIndex: number): [string, string | null] {
  const spaceIndex = text.indexOf(' ', startIndex);
  return spaceIndex === -1 ? [text, null] : [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function getParticleLength(text: string): number {
  return SURNAME_PARTICLES.exec(text)?.[0].length ?? 0;
}

/** Splits "Last, First" at its comma and any other full name at its first space. */
export function splitFullName(text: string, isSurnameFirst = false): StudentName {
  const [beforeComma = '', afterComma] = text.split(', ');
  if (beforeComma && afterComma) return { firstName: afterComma, lastName: beforeComma };
  const [head, tail] = splitAtSpace(text, isSurnameFirst ? getParticleLength(text) : 0);
  return isSurnameFirst && tail !== null
    ? { firstName: tail, lastName: head }
    : { firstName: head, lastName: tail };
}

/** True for "Aisha Khan" and "Khan, Aisha"; false for "Khan" and "van der Berg". */
export function isFullName(text: string): boolean {
  return text.includes(' ', getParticleLength(text));
}

export function isGarbled(text: string): boolean {
  return GARBLED_TEXT.test(text);
}

export function hasTitleWord(text: string): boolean {
  return TITLE_WORDS.test(text);
}

/** True for the text of a title, total or points row. */
export function isLabel(text: string): boolean {
  if (hasTitleWord(text) || /^test student$/i.test(text)) return true;
  return text.split(' ').every((word) => LABEL_WORDS.has(word.toLowerCase()));
}

export function hasStaffTitle(text: string): boolean {
  return STAFF_TITLE.test(text);
}

export function isStaffRole(cell: string): boolean {
  return STAFF_ROLE.test(cell);
}

export function isStudentRole(cell: string): boolean {
  return STUDENT_ROLE.test(cell);
}

export function isRole(cell: string): boolean {
  return isStaffRole(cell) || isStudentRole(cell);
}

/** True for a role, a gender or a yes or no, which fill a column with words that are not names. */
export function isCategoryValue(cell: string): boolean {
  return isRole(cell) || CATEGORY_VALUE.test(cell);
}
