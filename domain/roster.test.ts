import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import expectedByFile from '@/tests/fixtures/rosters/expected.json';

import { exceedsNameLimit, parseRoster } from './roster';
import { decodeRoster } from './rosterFile';

const EXPECTED_NAMES = ['Aisha|Khan', 'José|Muñoz', 'Finn|O’Brien'];

function parseNames(text: string, columnMapping?) {
  return parseRoster(text, columnMapping).students.map(({ firstName, lastName }) =>
    [firstName, lastName].filter(Boolean).join('|'),
  );
}

/** Repeats `template` for three students. `{F}`, `{L}` and `{N}` are the names and the row number. */
function buildRows(template: string, separator = '\n') {
  return EXPECTED_NAMES.map((name, index) => {
    const [firstName, lastName] = name.split('|');
    return template
      .replaceAll('{F}', firstName)
      .replaceAll('{L}', lastName)
      .replaceAll('{N}', String(index + 1));
  }).join(separator);
}

test.each(Object.entries(expectedByFile))('reads %s', (fileName, { encoding, students }) => {
  const text = decodeRoster(readFileSync(`tests/fixtures/rosters/${fileName}`), encoding);
  expect(parseRoster(text).students).toEqual(students);
});

test.each([
  ['bullets', '', '• {F} {L}'],
  ['Word numbering', '', '{N}.\t{F} {L}'],
  ['Word bullets', '', 'o\t{L}, {F}'],
  ['a checklist', '', '- [ ] {F} {L}'],
  ['numbered "Last, First"', '', '{N}) {L}, {F}'],
  ['a title above a numbered list', 'Kingfishers\n', '{N}. {F} {L}'],
  ['a title with a class code', 'Science 7B\n', '{F} {L}'],
  ['a title and a teacher', 'Oak Class\nMrs Ward\n\n', '{F} {L}'],
  ['a one-word title', 'Oak\n', '{F} {L}'],
  ['a one-word title above "Last, First"', 'Oak\n', '{L}, {F}'],
  ['a one-word title above columns', 'Oak\n', '{F}\t{L}'],
  ['a title with a colon', 'Here are the names:\n', '{F} {L}'],
  ['a tutor group as the title', 'Tutor group: Oak, Mrs Ward\n', '{F} {L}'],
  ['a subject as the title', 'Triple Science\n\n', '{F} {L}'],
  ['emoji bullets', '', '👉{F} {L}'],
  ['Roman numerals', '', 'iv. {F} {L}'],
  ['numbers with a hyphen', '', '1{N}-{F} {L}'],
  ['full stops', '', '{F} {L}.'],
  ['a year after the name', '', '{F} {L} Year 7'],
  ['an unquoted comma in another column', 'Name,Clubs\n', '{F} {L},Art,Chess'],
  ['values written as formulas', 'First,Last\n', '="{F}",="{L}"'],
  ['an unlisted staff role', 'Name,Role\nHelen Ward,Non-editing teacher\n', '{F} {L},Student'],
  ['a Markdown code fence', '```text\n', '{F} {L}'],
  ['trailing commas', '', '{F} {L},'],
  ['non-breaking and zero-width spaces', '', '\u200B{F}\u00A0{L}\u00A0'],
  ['a single column with a header', 'Pupil’s name\n', '{F} {L}'],
  ['a single column of unquoted "Last, First"', 'Name\n', '{L}, {F}'],
  ['unquoted "Last, First" beside a column', 'Name,Class\n', '{L}, {F},7B'],
  ['an index column without a header', '', '{N},{F},{L}'],
  ['an id column without a header', '', 'S10{N}\t{L}, {F}\t7B'],
  ['an index column and spaced commas', '', '{N}, {F}, {L}'],
  ['an unnamed index column', ',First,Last\n', '{N},{F},{L}'],
  ['gender and role columns without a header', '', '{F}\t{L}\tF\tstudent'],
  ['a separator directive', 'sep=;\nSurname;Forename\n', '{L};{F}'],
  ['quoted fields', '"Last Name", "First Name", "Notes"\n', '"{L}", "{F}", "a, ""b""\nc"'],
  ['a Markdown table', '| Name | Form |\n|---|---|\n', '| {F} {L} | 7B |'],
  ['space-aligned columns', 'Name         Password\n', '{F} {L}   sunshine'],
  ['SIMS', 'Surname Forename,Reg,DOB\n', '{L} {F},7B,04 March 2015'],
  ['Arbor', 'Student,Year Group,Primary Guardian\n', '{F} {L},Year 7,Sara {L}'],
  ['PowerSchool', 'Student_Number\tLastFirst\tMother\n', '10{N}\t{L}, {F}\t{L}, Sara'],
  ['Teams', 'Full Name,First Name,Last Name,Email Address\n', '{F} {L},{F},{L},s{N}@example.org'],
  ['Teams members', 'Name\tRole\nHelen Ward\tOwner\n', '{F} {L}\tMember'],
  [
    'guardian columns first',
    'Parent First Name,Parent Surname,Forename,Surname\n',
    'Sam,Lee,{F},{L}',
  ],
  ['a teacher column first', 'Teacher Name,Student Name\n', 'Helen Ward,{F} {L}'],
  ['ids under "Student"', 'Student,Name\n', 's{N},{F} {L}'],
  ['"Name" beside "Surname"', 'Name,Surname\n', '{F},{L}'],
  ['a full name beside "Surname"', 'Name,Surname\n', '{F} {L},{L}'],
  ['a labelled title', 'Name:,Science\nTeacher:,Helen Ward\nForename,Surname\n', '{F},{L}'],
])('reads %s', (_, prefix, template) => {
  expect(parseNames(prefix + buildRows(template))).toEqual(EXPECTED_NAMES);
});

test.each([
  ['semicolons', buildRows('{L}, {F}', '; ')],
  ['email recipients', buildRows('{F} {L} <s{N}@example.org>', '; ')],
  ['numbers', buildRows('{N}. {F} {L}', ' ')],
  ['"and"', 'Aisha Khan, José Muñoz and Finn O’Brien'],
  ['slashes', buildRows('{F} {L}', ' / ')],
  ['a group label', `Red table: ${buildRows('{F} {L}', ', ')}`],
  ['a label before it', `Students: ${buildRows('{F} {L}', ', ')}`],
  ['a title above it', `Students:\n${buildRows('{F} {L}', ', ')}`],
])('reads one line of names with %s', (_, text) => {
  expect(parseNames(text)).toEqual(EXPECTED_NAMES);
});

test('letter case, delimiter, line end, column order and title rows do not change the result', () => {
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constantFrom('First Name', 'forename', 'given_name', 'Student First Name')),
      fc.mixedCase(fc.constantFrom('Last Name', 'surname', 'family-name', 'Pupil Surname')),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.constantFrom('', 'Kingfishers\n', 'Class list, 7B; autumn\n\n'),
      (firstHeader, lastHeader, delimiter, lineEnd, order, title) => {
        const joinCells = (cells) => order.map((index) => cells[index]).join(delimiter);
        const header = joinCells([firstHeader, lastHeader, 'DOB']);
        const text = `${title}${header}\n${buildRows(joinCells(['{F}', '{L}', '04/03/2015']))}\n`;
        expect(parseNames(text.replaceAll('\n', lineEnd))).toEqual(EXPECTED_NAMES);
      },
    ),
  );
});

test.each([
  ['mary jane WATSON', 'mary|jane WATSON'],
  ['李小龙', '李小龙'],
  ['ليلى الحسن', 'ليلى|الحسن'],
  ['प्रिया शर्मा', 'प्रिया|शर्मा'],
  ['A. Khan', 'A.|Khan'],
  ['Cara Wu.', 'Cara|Wu'],
  ['Aisha K.', 'Aisha|K.'],
  ['John Smith, Jr.', 'John|Smith Jr.'],
  ['van der Berg, Lotte', 'Lotte|van der Berg'],
  ['Page, Ellie', 'Ellie|Page'],
  ['April May', 'April|May'],
  ['Max', 'Max'],
  ['Pin Born', 'Pin|Born'],
])('splits %s', (text, expectedName) => {
  expect(parseNames(text)).toEqual([expectedName]);
});

test('reads a list that mixes both name orders', () => {
  expect(parseNames('Aisha Khan\nMuñoz, José\nFinn O’Brien')).toEqual(EXPECTED_NAMES);
});

test.each(['and', '&'])('reads two students that "%s" joins in a list', (conjunction) => {
  expect(parseNames(`Aisha Khan ${conjunction} José Muñoz\nFinn O’Brien`)).toEqual(EXPECTED_NAMES);
});

test('reads every member of each labelled group', () => {
  const text = 'Table 1: Aisha, Ben\nTable 2: Cara, Dan and Eve';
  expect(parseNames(text)).toEqual(['Aisha', 'Ben', 'Cara', 'Dan', 'Eve']);
});

test('keeps the surname column beside two-word first names under "Name"', () => {
  const text = 'Name,Surname\nMary Jane,Watson\nAnna Maria,Lopez';
  expect(parseNames(text)).toEqual(['Mary Jane|Watson', 'Anna Maria|Lopez']);
});

test('keeps a one-word name in a table that has rows without a name', () => {
  const text = 'Name,Year\nAisha Khan,7\nSuki,7\nBen Lee,7\n,7\n,7';
  expect(parseNames(text)).toEqual(['Aisha|Khan', 'Suki', 'Ben|Lee']);
});

test('keeps a first student who alone has a remark with a digit', () => {
  expect(parseNames('Aisha Khan (from 12/1)\nJosé Muñoz\nFinn O’Brien')).toEqual(EXPECTED_NAMES);
});

test('skips the statistics under a table', () => {
  expect(parseNames('Student,Quiz\nAisha Khan,3\nHighest,3\nLowest,3')).toEqual(['Aisha|Khan']);
});

test('reads NULL as a missing name', () => {
  expect(parseNames('First,Last\nAisha,Khan\nSuki,NULL')).toEqual(['Aisha|Khan', 'Suki']);
});

test.each(['Aisha\nBen\nCara\n', 'Aisha\n\nBen\n\nCara'])(
  'keeps the first line of the first names %j',
  (text) => {
    expect(parseNames(text)).toEqual(['Aisha', 'Ben', 'Cara']);
  },
);

test('keeps the lines after an unbalanced quote', () => {
  expect(parseNames('"Aisha Khan\nJosé Muñoz\nFinn O’Brien')).toEqual(EXPECTED_NAMES);
});

test('keeps a number that tells namesakes apart', () => {
  expect(parseNames('Sam 1\nSam 2\nBen 11')).toEqual(['Sam|1', 'Sam|2', 'Ben']);
});

test('skips a header that repeats on a later page', () => {
  const text = 'Forename,Surname\nAisha,Khan\nPage 1 of 2\nForename,Surname\nBen,Carter';
  expect(parseNames(text)).toEqual(['Aisha|Khan', 'Ben|Carter']);
});

test('lists each excluded line with its reason', () => {
  const text = 'Oak\nFirst,Last,Role\nHelen,Ward,Teacher\nAisha,Khan,\n,Lee,\n12,13,\n\nDraft';
  const exclusions = parseRoster(text).entries.map(({ exclusion }) => exclusion);
  expect(exclusions).toEqual(['heading', 'notStudent', null, 'noFirstName', 'noName', 'heading']);
});

describe('private data', () => {
  test.each([
    '{F} {L} 04/03/2015',
    '{F} {L} 4 March 2015',
    '{F} {L} March 4, 2015',
    '{F} {L}\tWednesday, 4 March 2015',
    '{F} {L},4 mars 2015',
    '{F} {L}, s{N}@example.org',
    '{F} {L} Tiger12{N}',
    '{F} {L} - sunshine',
    '{F} {L} / sunshine',
    '{F} {L} (sunshine)',
    '{F} {L} password: sunshine',
    '{F} {L}\ta.khan',
    'A1023{N} {F} {L}',
  ])('is not part of the name in "%s"', (template) => {
    expect(parseNames(buildRows(template))).toEqual(EXPECTED_NAMES);
  });

  test('is not read from a row whose cells have shifted', () => {
    const text = 'First,Last,DOB\nAisha,Khan,04/03/2015\nSuki,11/11/2014';
    expect(parseNames(text)).toEqual(['Aisha|Khan', 'Suki']);
  });

  test.each([
    ['a short row', 'First,Last,Password\nAisha,Khan,Moon\nSuki,Tiger\nBen,Lee,Star'],
    ['one cell per line', 'Aisha Khan\n04/03/2015\nMoon\nBen Lee\n11/11/2014\nStar'],
  ])('is not read as a student from %s', (_, text) => {
    expect(parseNames(text)).toEqual(['Aisha|Khan', 'Ben|Lee']);
  });

  test('is not read from a file of logins', () => {
    expect(parseNames('Username,Password\nakhan,sunshine\nblee,tiger')).toEqual([]);
  });

  test('is not among the selectable columns', () => {
    const { columns } = parseRoster('Kid,Username,Password\nAisha Khan,akhan,Sunshine');
    expect(columns.map(({ label }) => label)).toEqual(['Kid']);
  });

  test('that only a space separates from the name stops the import', () => {
    expect(parseRoster(`Name Password\n${buildRows('{F} {L} sunshine')}`)).toMatchObject({
      students: [],
      ambiguity: 'unseparatedCredentials',
    });
  });
});

describe('ambiguous text', () => {
  test.each([
    ['an unknown header', 'Imię,Nazwisko,Nr\n', '{F},{L},{N}', 'unknownHeader'],
    ['one unknown name header', 'First name,Whānau\n', '{F},{L}', 'unknownHeader'],
    ['"Last,First" that overruns the header', 'Name,Class\n', '{L},{F},7B', 'unknownHeader'],
    ['a word beside a full name', '', '{F} {L},Red', 'unknownColumns'],
    ['a guardian beside a full name', '', '{F} {L}\tSara {L}', 'unknownColumns'],
    ['two space-aligned full names', '', '{F} {L}    Sara {L}', 'unknownColumns'],
    ['a password beside a first name', '', '{F}\tsunshine', 'unknownColumns'],
    ['logins alone', '', 'user{N}\tsunshine', 'unknownColumns'],
    ['three columns of words', '', '{F}\tMarie\t{L}', 'unknownColumns'],
  ])('gives no students for %s', (_, prefix, template, ambiguity) => {
    expect(parseRoster(prefix + buildRows(template))).toMatchObject({ students: [], ambiguity });
  });

  test.each(['{L}\t{F}', '{L},{F}', '{F}, {L}, 7B'])(
    'reports the assumed name order of "%s"',
    (template) => {
      expect(parseRoster(buildRows(template)).ambiguity).toBe('nameOrder');
    },
  );

  test.each(['Suki\nAisha Khan\nBen Carter', 'Suki\n\nAisha\nBen'])(
    'flags the first line of %j, which may be a title or a student',
    (text) => {
      expect(parseRoster(text).entries[0]).toMatchObject({
        name: { firstName: 'Suki' },
        exclusion: 'uncertain',
      });
    },
  );

  test('gives no students for one spreadsheet row of single words', () => {
    expect(parseNames('Aisha\tKhan\tSunshine')).toEqual([]);
  });

  test('shows the whole line of a one-word name that has further cells', () => {
    const { entries } = parseRoster('Aisha Khan, 7B\nCarter, Ben\nDan Lee, 7B');
    expect(entries[1].sourceText).toBe('Carter Ben');
  });

  test('reports that two full names on one line may be one student', () => {
    expect(parseRoster('García López, María José').ambiguity).toBe('studentsPerLine');
  });

  test('reads preferred names, falls back to legal names and reports the alternative', () => {
    const text = 'Legal Forename,Preferred Forename,Surname\nFinnian,Finn,Lee\nAisha,,Khan';
    expect(parseNames(text)).toEqual(['Finn|Lee', 'Aisha|Khan']);
    expect(parseRoster(text).ambiguity).toBe('severalNameColumns');
  });

  test('follows a mapping of two columns', () => {
    const text = `Nazwisko,Imię,Nr\n${buildRows('{L},{F},{N}')}`;
    expect(parseNames(text, { firstNameIndex: 1, lastNameIndex: 0 })).toEqual(EXPECTED_NAMES);
  });

  test('follows a mapping of every cell', () => {
    const text = 'Aisha Khan, José Muñoz,\nFinn O’Brien';
    expect(parseNames(text, 'everyCell')).toEqual(EXPECTED_NAMES);
  });
});

test('any text gives trimmed, non-empty names without an email address or a date', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(...',;\t\n\r"|:( ', ', ', 'Name', 'Surname', 'sep=', '1. ', 'Aisha', 'Khan'),
    fc.constantFrom('a@example.org', '04/03/2015'),
  );
  const text = fc.array(fragment, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, (value) => {
      const parts = parseRoster(value).students.flatMap(Object.values);
      const invalidParts = parts.filter((part) => part !== null && /^$|^\s|\s$|@|2015/.test(part));
      expect(invalidParts).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [2000, false],
  [2001, true],
  [300_000, true],
])('the name limit for %i names under a title and a header is exceeded: %s', (count, expected) => {
  expect(exceedsNameLimit(`Class list\nName\n${'Aisha Khan\n'.repeat(count)}`)).toBe(expected);
});

test('the name limit also applies to names on one line', () => {
  expect(exceedsNameLimit('Aisha Khan, '.repeat(300_000))).toBe(true);
});
