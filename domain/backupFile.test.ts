import { SPEC_BACKUP_TEXT } from '@/tests/support/backups';

import { countDocumentRecords, parseBackup } from './backupFile';

const UNKNOWN_ID = '00000000-0000-4000-8000-0000000000ff';

function editBackup(edit: (document) => unknown): string {
  const document = JSON.parse(SPEC_BACKUP_TEXT);
  edit(document);
  return JSON.stringify(document);
}

function getRejectionReason(text: string): string | null {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error.reason;
  }
}

test('a document with only the required fields parses to the same values', () => {
  const document = parseBackup(SPEC_BACKUP_TEXT);

  expect(document).toMatchObject(JSON.parse(SPEC_BACKUP_TEXT));
  expect(countDocumentRecords(document)).toEqual({ classCount: 1, studentCount: 2, logCount: 2 });
});

test.each([
  ['a byte-order mark', `\uFEFF${SPEC_BACKUP_TEXT}`],
  ['CRLF line ends', SPEC_BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', SPEC_BACKUP_TEXT.replaceAll('\n', '\r')],
  ['tab indentation', JSON.stringify(JSON.parse(SPEC_BACKUP_TEXT), null, '\t')],
  ['a UTC offset', editBackup((file) => (file.exportedAt = '2027-01-08T21:30:00+05:30'))],
  ['an unknown top-level field', editBackup((file) => (file.entitlement = { plus: true }))],
  ['an unknown record field', editBackup((file) => (file.logs[0].colour = 'red'))],
  ['an unknown setting', editBackup((file) => (file.settings.backupFailedAt = 'x'))],
])('%s makes no difference', (_name, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(SPEC_BACKUP_TEXT));
});

test.each(['', ' ', 'null', '[]', '{}', '{"name":"app"}', 'Name,Class\nAisha,7B', '%PDF-1.7'])(
  'the unrelated text %j is invalid',
  (text) => {
    expect(getRejectionReason(text)).toBe('invalid');
  },
);

test('every truncation is invalid', () => {
  const text = SPEC_BACKUP_TEXT.trimEnd();
  const reasons = [...text].map((_, length) => getRejectionReason(text.slice(0, length)));

  expect(new Set(reasons)).toEqual(new Set(['invalid']));
});

test.each([
  ['formatVersion 0', (file) => (file.formatVersion = 0)],
  ['formatVersion as text', (file) => (file.formatVersion = '2')],
  ['a missing table', (file) => delete file.logs],
  ['a missing field', (file) => delete file.students[0].firstName],
  ['a blank name', (file) => (file.classes[0].name = ' ')],
  ['a 61-character class name', (file) => (file.classes[0].name = 'x'.repeat(61))],
  ['a 1,001-character note', (file) => (file.logs[0].note = 'x'.repeat(1001))],
  ['a NUL character', (file) => (file.logs[0].note = 'a\0b')],
  ['a lone high surrogate', (file) => (file.logs[0].note = 'a\uD83D')],
  ['a lone low surrogate', (file) => (file.logs[0].note = 'a\uDE00')],
  ['an id that is not a UUID', (file) => (file.logs[0].id = '../1')],
  ['an unknown polarity', (file) => (file.logs[0].polarity = 'neutral')],
  ['29 February in a common year', (file) => (file.logs[0].occurredAt = '2027-02-29T09:00:00')],
  ['hour 24', (file) => (file.logs[0].occurredAt = '2027-01-07T24:00:00')],
  ['a zone on occurredAt', (file) => (file.logs[0].occurredAt = '2027-01-07T09:00:00Z')],
  ['month 13 in an instant', (file) => (file.exportedAt = '2027-13-01T09:00:00.000Z')],
  ['31 April as a term date', (file) => (file.settings.termEnd = '2027-04-31')],
  ['a logo that is not base64', (file) => (file.logoBase64 = '"><script>')],
  ['a duplicate class', (file) => file.classes.push(file.classes[0])],
  ['a duplicate student', (file) => file.students.push(file.students[0])],
  ['a duplicate category', (file) => file.categories.push(file.categories[0])],
  ['a duplicate behaviour', (file) => file.behaviourTypes.push(file.behaviourTypes[0])],
  ['a duplicate log', (file) => file.logs.push(file.logs[0])],
  ['a duplicate templateKey', (file) => file.behaviourTypes.map((row) => (row.templateKey = 'a'))],
  ['an unknown classId', (file) => (file.students[0].classId = UNKNOWN_ID)],
  ['an unknown categoryId', (file) => (file.behaviourTypes[0].categoryId = UNKNOWN_ID)],
  ['an unknown studentId', (file) => (file.logs[0].studentId = UNKNOWN_ID)],
  ['an unknown behaviourTypeId', (file) => (file.logs[0].behaviourTypeId = UNKNOWN_ID)],
])('a document with %s is invalid', (_name, edit) => {
  expect(getRejectionReason(editBackup(edit))).toBe('invalid');
});

test.each(['2028-02-29T09:00:00', '2099-01-01T00:00:00', '2027-03-28T01:30:00'])(
  'occurredAt %s is kept, whatever the clock and the zone',
  (occurredAt) => {
    const text = editBackup((file) => (file.logs[0].occurredAt = occurredAt));

    expect(parseBackup(text).logs[0].occurredAt).toBe(occurredAt);
  },
);

test('a newer formatVersion is reported as such, whatever its other fields', () => {
  expect(getRejectionReason('{"formatVersion":2,"tables":{}}')).toBe('tooNew');
});
