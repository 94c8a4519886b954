import { resetTimeZone, setTimeZone } from '@/tests/support/timeZone';

import {
  addCalendarDays,
  formatCalendarDate,
  getCalendarDate,
  getTimeOfDay,
  getWeekStart,
  toWallClock,
} from './wallClock';

const ZONES = ['Europe/London', 'America/New_York', 'Pacific/Auckland'];

afterEach(resetTimeZone);

test.each([
  ['Europe/London', '2027-01-12T20:15:00'],
  ['America/New_York', '2027-01-12T15:15:00'],
  ['Pacific/Auckland', '2027-01-13T09:15:00'],
])('one instant in %s is the local time %s', (zone, expected) => {
  setTimeZone(zone);
  expect(toWallClock(new Date('2027-01-12T20:15Z'))).toBe(expected);
});

describe.each(ZONES)('in %s', (zone) => {
  test.each(ZONES.filter((other) => other !== zone))(
    '09:15 recorded in %s keeps its time and date',
    (sourceZone) => {
      setTimeZone(sourceZone);
      const occurredAt = toWallClock(new Date(2027, 0, 12, 9, 15));
      setTimeZone(zone);

      expect(getTimeOfDay(occurredAt)).toBe('09:15');
      expect(formatCalendarDate(getCalendarDate(occurredAt), 'longWeekdayYear')).toBe(
        'Tuesday 12 January 2027',
      );
    },
  );

  test('adding one day at a time visits each day of a leap year once', () => {
    setTimeZone(zone);
    const days = ['2028-01-01'];
    while (days.length <= 366) days.push(addCalendarDays(days.at(-1), 1));

    expect(days).toEqual(
      days.map((_, index) => new Date(Date.UTC(2028, 0, 1 + index)).toISOString().slice(0, 10)),
    );
  });

  test.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-17', '2027-01-11'],
    ['2027-01-01', '2026-12-28'],
  ])('the week of %s starts on Monday %s', (date, expected) => {
    setTimeZone(zone);
    expect(getWeekStart(date)).toBe(expected);
  });
});
