import * as fc from 'fast-check';

import { createDateRange } from '@/domain/dateRange';
import { createMemoryFileStore } from '@/tests/support/memoryFileStore';

import { deleteExportFiles, describeExportFile } from './exportFiles';

const TERM = createDateRange('2026-11-02', '2026-12-18');

test.each([
  ['Finn O’Brien', 'Finn O’Brien'],
  ['Chloé Nguyễn', 'Chloé Nguyễn'],
  ['ليلى الحسن', 'ليلى الحسن'],
  ['7B/7C: "Science"?', '7B 7C Science'],
  ['Set [1] 100% #2', 'Set 1 100 2'],
  ['../../documents/notes', 'documents notes'],
  ['Bo\u202Efdp', 'Bo fdp'],
  ['???', 'Report'],
])('the subject %j becomes %j in a file name', (subject, expected) => {
  expect(describeExportFile(subject, TERM, 'pdf').name).toBe(
    `${expected} 2026-11-02 to 2026-12-18.pdf`,
  );
});

test('a single day is named once', () => {
  const range = createDateRange('2027-01-12', '2027-01-12');
  expect(describeExportFile('7B', range, 'csv').name).toBe('7B 2027-01-12.csv');
});

test('any subject gives one visible file in the export directory', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'./\\ a\0\n') }), (subject) => {
      expect(describeExportFile(subject, TERM, 'pdf').path).toMatch(
        /^cache\/exports\/[^./\\\0\n ][^/\\\0\n]*\.pdf$/,
      );
    }),
  );
});

test('the longest name leaves room for a copy number within 255 bytes', () => {
  const { name } = describeExportFile('𠮷'.repeat(121), TERM, 'pdf');
  expect(Buffer.byteLength(`${name} (999)`)).toBeLessThanOrEqual(255);
});

test('deleteExportFiles deletes exports and no other file', async () => {
  const files = createMemoryFileStore();
  const { path } = describeExportFile('7B', TERM, 'pdf');
  await files.writeText(path, ['report']);
  await files.writeText('cache/other.txt', ['other']);

  await deleteExportFiles(files);

  expect(await files.getByteCount(path)).toBeNull();
  expect(await files.getByteCount('cache/other.txt')).toBe(5);
});
