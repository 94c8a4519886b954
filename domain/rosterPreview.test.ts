import { parseRoster } from './roster';
import { buildPreviewRows, swapNames } from './rosterPreview';

function buildRows(text: string, classStudents = []) {
  return buildPreviewRows(parseRoster(text).entries, classStudents);
}

test('a name in the class starts unchecked, whatever its case, accents or apostrophe', () => {
  const classStudents = [{ firstName: 'Zoë', lastName: 'O’Brien', archived: false }];
  expect(buildRows("ZOE\u0308 O'BRIEN", classStudents)).toMatchObject([
    { flag: 'alreadyInClass', isCheckedByDefault: false },
  ]);
});

test('the name of a student who has left starts unchecked', () => {
  const classStudents = [{ firstName: 'Sam', lastName: 'Reid', archived: true }];
  expect(buildRows('Sam Reid', classStudents)).toMatchObject([
    { flag: 'leftThisClass', isCheckedByDefault: false },
  ]);
});

test('two students with one name are flagged and both checked', () => {
  const expectedRow = { flag: 'sharedName', isCheckedByDefault: true };
  expect(buildRows('Sam Reid\nSam Reid')).toMatchObject([expectedRow, expectedRow]);
});

test('a name over the length limit is flagged, uncut and not saveable', () => {
  const lastName = 'W'.repeat(61);
  expect(buildRows(`Sam ${lastName}`)).toMatchObject([
    { flag: 'tooLong', input: null, name: { lastName } },
  ]);
});

test.each(['Jos\uFFFD Lee', 'Ana Mu?oz', 'JosÃ© Lee', 'Finn Oâ€™Brien', 'Å\u0081ukasz Nowak'])(
  'the garbled name %s is not saveable',
  (text) => {
    expect(buildRows(text)).toMatchObject([{ flag: 'garbled', input: null }]);
  },
);

test.each(['JOÃO ÂNGELO', 'Åsa Öberg', 'Nguyễn Ân'])('the name %s is not garbled', (text) => {
  expect(buildRows(text)).toMatchObject([{ flag: null }]);
});

test('an excluded line comes last, unchecked, and can still be saved', () => {
  expect(buildRows('Anna List\nBen Carter')).toMatchObject([
    { input: { firstName: 'Ben' } },
    { flag: 'heading', isCheckedByDefault: false, input: { firstName: 'Anna', lastName: 'List' } },
  ]);
});

test('swapping leaves a single name as the first name', () => {
  expect(swapNames(parseRoster('Khan Aisha\nSuki').entries).map(({ name }) => name)).toEqual([
    { firstName: 'Aisha', lastName: 'Khan' },
    { firstName: 'Suki', lastName: null },
  ]);
});
