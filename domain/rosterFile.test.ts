import { checkFileContent, checkFileMetadata, decodeRoster } from './rosterFile';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

test.each([
  ['7B.XLSX', 100, 'workbook'],
  ['7B.pdf', 100, 'pdf'],
  ['IMG_1.HEIC', FIVE_MEGABYTES * 2, 'image'],
  ['7B.docx', 100, 'otherFormat'],
  ['7B.csv', FIVE_MEGABYTES + 1, 'tooLarge'],
  ['7B.csv', FIVE_MEGABYTES, null],
])('the rejection for %s of %i bytes is %s', (name, byteCount, expectedRejection) => {
  expect(checkFileMetadata(name, byteCount)).toBe(expectedRejection);
});

test.each([
  ['XLSX', 'PK\x03\x04\x14\0', 'workbook'],
  ['XLS', '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0', 'workbook'],
  ['PDF', '%PDF-1.7\n', 'pdf'],
  ['PNG', '\x89PNG\r\n\x1A\n\0', 'image'],
  ['JPEG', '\xFF\xD8\xFF\xE0\0\x10JFIF', 'image'],
  ['HEIC', '\0\0\0\x18ftypheic', 'image'],
  ['RTF', '{\\rtf1\\ansi Aisha Khan}', 'otherFormat'],
  ['HTML', '<html><table>', 'otherFormat'],
  ['UTF-16 text', '\xFF\xFEA\0l\0i\0', null],
  ['Windows-1252 text', '\xC9lise Mu\xF1oz', null],
])('the rejection for %s content is %s', (_, content, expectedRejection) => {
  expect(checkFileContent(Buffer.from(content, 'latin1'))).toBe(expectedRejection);
});

test.each([
  ['utf-8', 'Mu\xF1oz', 'Mu\uFFFDoz'],
  ['windows-1252', 'Mu\xF1oz', 'Muñoz'],
  ['windows-1250', '\xA3ukasz', 'Łukasz'],
  ['macintosh', 'Mu\x96oz', 'Muñoz'],
])('decodes with %s and no other encoding', (encoding, content, expectedText) => {
  expect(decodeRoster(Buffer.from(content, 'latin1'), encoding)).toBe(expectedText);
});
