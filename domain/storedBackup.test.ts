import {
  formatBackupFileName,
  formatByteCount,
  parseBackupFileName,
  selectExpiredBackups,
} from './storedBackup';

const CREATED_AT = new Date(2027, 0, 12, 9, 5, 7);

test.each(['automatic', 'manual', 'before-restore'])('a %s file name parses back', (kind) => {
  const fileName = formatBackupFileName(kind, 12, CREATED_AT);

  expect(parseBackupFileName(fileName, 5)).toEqual({
    fileName,
    kind,
    sequenceNumber: 12,
    createdAt: CREATED_AT,
    byteCount: 5,
  });
});

test.each(['incomplete.tmp', 'notes.json', 'chalktally-backup-2027-13-12-090507-manual-1.json'])(
  '%s is not a backup file name',
  (fileName) => {
    expect(parseBackupFileName(fileName, 5)).toBeNull();
  },
);

test('a backup over the size limit displaces no restorable backup', () => {
  const restorable = Array(10).fill({ kind: 'automatic', byteCount: 1000 });
  const oversized = { kind: 'automatic', byteCount: 201 * 1024 * 1024 };

  expect(selectExpiredBackups([oversized, ...restorable], oversized)).toEqual([]);
});

test.each([
  [1, '1 KB'],
  [12_288, '12 KB'],
  [1_024_000, '1.0 MB'],
  [6_500_000, '6.2 MB'],
])('%d bytes are formatted as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
