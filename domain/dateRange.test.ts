import { resetTimeZone, setTimeZone } from '@/tests/support/timeZone';

import {
  createDateRange,
  formatDateRange,
  formatSchoolYear,
  getLastDay,
  resolveDateRange,
  validateDaySpan,
} from './dateRange';
import { toWallClock } from './wallClock';

const SETTINGS = { termStart: null, termEnd: null, schoolYearStartMonth: 8 };
const HOUR_MS = 3_600_000;

/** Each `lateInstant` is 23:20 on that day. Each `thirtyDayStart` is 29 days before the next day. */
const ZONES = [
  {
    zone: 'Europe/London',
    shortDay: {
      date: '2027-03-28',
      hourCount: 23,
      lateInstant: '2027-03-28T22:20Z',
      nextDate: '2027-03-29',
      thirtyDayStart: '2027-02-28',
    },
    longDay: {
      date: '2026-10-25',
      hourCount: 25,
      lateInstant: '2026-10-25T23:20Z',
      nextDate: '2026-10-26',
      thirtyDayStart: '2026-09-27',
    },
  },
  {
    zone: 'America/New_York',
    shortDay: {
      date: '2027-03-14',
      hourCount: 23,
      lateInstant: '2027-03-15T03:20Z',
      nextDate: '2027-03-15',
      thirtyDayStart: '2027-02-14',
    },
    longDay: {
      date: '2026-11-01',
      hourCount: 25,
      lateInstant: '2026-11-02T04:20Z',
      nextDate: '2026-11-02',
      thirtyDayStart: '2026-10-04',
    },
  },
  {
    zone: 'Pacific/Auckland',
    shortDay: {
      date: '2026-09-27',
      hourCount: 23,
      lateInstant: '2026-09-27T10:20Z',
      nextDate: '2026-09-28',
      thirtyDayStart: '2026-08-30',
    },
    longDay: {
      date: '2027-04-04',
      hourCount: 25,
      lateInstant: '2027-04-04T11:20Z',
      nextDate: '2027-04-05',
      thirtyDayStart: '2027-03-07',
    },
  },
];

function isInRange({ start, end }, date: Date) {
  return start <= toWallClock(date) && toWallClock(date) < end;
}

afterEach(resetTimeZone);

describe.each(ZONES)('in $zone', ({ zone, shortDay, longDay }) => {
  beforeEach(() => setTimeZone(zone));

  describe.each([shortDay, longDay])('on the $hourCount-hour day', (day) => {
    const resolveToday = () => resolveDateRange('today', new Date(`${day.date}T00:10`), SETTINGS);

    test('today lasts that many real hours', () => {
      const { start, end } = resolveToday();
      expect((Date.parse(end) - Date.parse(start)) / HOUR_MS).toBe(day.hourCount);
    });

    test('23:20 counts as that day', () => {
      expect(toWallClock(new Date(day.lateInstant))).toBe(`${day.date}T23:20:00`);
      expect(isInRange(resolveToday(), new Date(day.lateInstant))).toBe(true);
    });

    test('00:20 of the next day does not count as that day', () => {
      expect(isInRange(resolveToday(), new Date(Date.parse(day.lateInstant) + HOUR_MS))).toBe(
        false,
      );
    });

    test.each(['00:10', '23:50'])(
      'the last 30 days at %s of the next day are exactly 30',
      (time) => {
        const range = resolveDateRange('last30Days', new Date(`${day.nextDate}T${time}`), SETTINGS);
        expect(range.start).toBe(`${day.thirtyDayStart}T00:00:00`);
        expect(getLastDay(range)).toBe(day.nextDate);
      },
    );
  });

  test('the last 7 days count the leap day', () => {
    expect(resolveDateRange('last7Days', new Date('2028-03-01T08:00'), SETTINGS)).toEqual({
      start: '2028-02-24T00:00:00',
      end: '2028-03-02T00:00:00',
    });
  });

  test('the leap day ends on 1 March', () => {
    expect(resolveDateRange('today', new Date('2028-02-29T23:59'), SETTINGS)).toEqual({
      start: '2028-02-29T00:00:00',
      end: '2028-03-01T00:00:00',
    });
  });

  test('31 December ends in the next year', () => {
    expect(resolveDateRange('today', new Date('2026-12-31T23:59:59'), SETTINGS)).toEqual({
      start: '2026-12-31T00:00:00',
      end: '2027-01-01T00:00:00',
    });
  });

  test('the last 7 days on 1 January start in the previous year', () => {
    expect(resolveDateRange('last7Days', new Date('2027-01-01T00:00'), SETTINGS)).toEqual({
      start: '2026-12-26T00:00:00',
      end: '2027-01-02T00:00:00',
    });
  });

  test.each([
    ['2026-08-31T23:59:59', false],
    ['2026-09-01T00:00:00', true],
    ['2026-12-18T23:59:59', true],
    ['2026-12-19T00:00:00', false],
  ])('a term from 1 September to 18 December contains %s: %s', (time, expected) => {
    const settings = { ...SETTINGS, termStart: '2026-09-01', termEnd: '2026-12-18' };
    const range = resolveDateRange('thisTerm', new Date('2026-12-18T15:00'), settings);
    expect(isInRange(range, new Date(time))).toBe(expected);
  });

  test.each([
    ['2027-07-31T23:59', 8, '1 Aug 2026 – 31 Jul 2027'],
    ['2027-08-01T00:00', 8, '1 Aug 2027'],
    ['2026-12-31T23:59', 1, '1 Jan 2026 – 31 Dec 2026'],
    ['2027-01-01T00:00', 2, '1 Feb 2026 – 1 Jan 2027'],
  ])('this year at %s with start month %i is %s', (time, schoolYearStartMonth, expected) => {
    const range = resolveDateRange('thisYear', new Date(time), {
      ...SETTINGS,
      schoolYearStartMonth,
    });
    expect(formatDateRange(range)).toBe(expected);
  });
});

test.each([
  [null, null],
  ['2026-09-01', null],
  [null, '2026-12-18'],
])('a term from %s to %s has no range', (termStart, termEnd) => {
  expect(
    resolveDateRange('thisTerm', new Date(2026, 9, 1), { ...SETTINGS, termStart, termEnd }),
  ).toBeNull();
});

test.each([
  ['2025-03-01', '2025-03-30', '1 Mar 2025 – 30 Mar 2025'],
  ['2025-03-01', '2025-03-01', '1 Mar 2025'],
])('the range from %s to %s is formatted as %s', (firstDay, lastDay, expected) => {
  expect(formatDateRange(createDateRange(firstDay, lastDay))).toBe(expected);
});

test.each([
  [8, '2026–27'],
  [1, '2027'],
])('the school year of January 2027 with start month %i is %s', (startMonth, expected) => {
  expect(formatSchoolYear(new Date(2027, 0, 12), startMonth)).toBe(expected);
});

test.each([
  ['2027-01-12', '2027-01-12', undefined],
  ['2027-01-12', '2027-01-11', 'The end can’t be before the start.'],
  ['2007-01-13', '2027-01-12', undefined],
  ['2007-01-12', '2027-01-12', 'Choose dates less than 20 years apart.'],
])('the error of a custom range from %s to %s is %s', (firstDay, lastDay, expected) => {
  expect(validateDaySpan({ firstDay, lastDay })).toBe(expected);
});
