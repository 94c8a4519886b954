import { formatDateRange } from './dateRange';
import { getTermStatus, resolvePreset } from './summaryRange';

const NO_TERM = { termStart: null, termEnd: null, schoolYearStartMonth: 8 };
const TERM = { ...NO_TERM, termStart: '2027-01-04', termEnd: '2027-03-26' };
const CONTEXT = { today: '2027-01-12', settings: TERM, isClassArchived: false, loggedDays: null };

test.each([
  ['2027-01-03', 'upcoming'],
  ['2027-01-04', 'current'],
  ['2027-03-26', 'current'],
  ['2027-03-27', 'ended'],
])('on %s the term is %s', (today, expected) => {
  expect(getTermStatus(TERM, today)).toBe(expected);
});

test.each([
  ['a current term', {}, 'thisTerm'],
  ['an ended term', { today: '2027-04-10' }, 'thisTerm'],
  ['an upcoming term', { today: '2027-01-03' }, 'last30Days'],
  ['no term dates', { settings: NO_TERM }, 'last30Days'],
  ['an archived class', { isClassArchived: true }, 'allTime'],
])('the default range follows %s', (_, changes, expected) => {
  expect(resolvePreset(null, { ...CONTEXT, ...changes }).option).toBe(expected);
});

test('a selected term falls back to the default when its dates are cleared', () => {
  expect(resolvePreset('thisTerm', { ...CONTEXT, settings: NO_TERM }).option).toBe('last30Days');
});

describe('all time', () => {
  const loggedDays = { firstDay: '2025-09-03', lastDay: '2026-07-17' };

  test.each([
    ['is today without logs', {}, '12 Jan 2027'],
    ['runs from the first log to today', { loggedDays }, '3 Sep 2025 – 12 Jan 2027'],
    [
      'ends at the last log of an archived class',
      { loggedDays, isClassArchived: true },
      '3 Sep 2025 – 17 Jul 2026',
    ],
    [
      'includes a log dated tomorrow',
      { loggedDays: { ...loggedDays, lastDay: '2027-01-13' } },
      '3 Sep 2025 – 13 Jan 2027',
    ],
  ])('%s', (_, changes, expected) => {
    expect(formatDateRange(resolvePreset('allTime', { ...CONTEXT, ...changes }).range)).toBe(
      expected,
    );
  });
});
