import { getPositivePercent } from './polarity';
import { formatGrade } from './schoolClass';
import { formatCount, nameSchema, noteSchema } from './text';

test('a name is trimmed to one line', () => {
  expect(nameSchema.parse(' van\u00a0der\n Berg ')).toBe('van der Berg');
});

test('a character outside the basic plane counts once', () => {
  expect(nameSchema.parse('𠮷'.repeat(60))).toBe('𠮷'.repeat(60));
});

test('a note keeps line breaks and drops what SQLite cannot store', () => {
  expect(noteSchema.parse('one\0\n\ud800two')).toBe('one\ntwo');
});

test('a blank note is null', () => {
  expect(noteSchema.parse(' \n')).toBeNull();
});

test.each([
  [0, '0 logs'],
  [1, '1 log'],
  [1234567, '1,234,567 logs'],
])('formatCount(%i) is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'log')).toBe(expectedText);
});

test.each([
  ['7', 'Grade 7'],
  ['Year 7', 'Year 7'],
  ['Reception', 'Reception'],
])('formatGrade("%s") is "%s"', (grade, expectedText) => {
  expect(formatGrade(grade)).toBe(expectedText);
});

test.each([
  [0, 0, null],
  [34, 10, 77],
  [999, 1, 99],
  [1, 999, 1],
  [5, 0, 100],
])('the positive share of +%i and −%i is %s', (positive, negative, expectedPercent) => {
  expect(getPositivePercent({ positive, negative })).toBe(expectedPercent);
});
