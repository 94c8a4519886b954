import { formatTermDates, termDatesSchema } from './schoolDetails';

test.each([
  ['2027-01-05', '', 'termEnd'],
  ['', '2027-03-26', 'termStart'],
  ['2027-01-05', '2027-01-04', 'termEnd'],
])('the term "%s" to "%s" has one error, on %s', (termStart, termEnd, expectedField) => {
  const { error } = termDatesSchema.safeParse({ termStart, termEnd });

  expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

test('a term can last one day', () => {
  const term = { termStart: '2027-01-05', termEnd: '2027-01-05' };

  expect(termDatesSchema.parse(term)).toEqual(term);
});

test.each([
  ['2026-12-18', '2 Nov – 18 Dec'],
  ['2026-12-19', '2 Nov 2026 – 18 Dec 2026'],
  ['2026-11-01', '2 Nov 2026 – 18 Dec 2026'],
])('on %s the term reads "%s"', (today, expected) => {
  expect(formatTermDates({ termStart: '2026-11-02', termEnd: '2026-12-18' }, today)).toBe(expected);
});
