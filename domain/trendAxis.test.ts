import * as fc from 'fast-check';

import { AXIS_SECTION_COUNT, getAxisMaximum, getWeekLabels } from './trendAxis';
import { addCalendarDays } from './wallClock';

function createWeeks(weekCount: number, counts = {}) {
  return Array.from({ length: weekCount }, (_, index) => ({
    weekStart: addCalendarDays('2026-11-02', 7 * index),
    positive: 0,
    negative: 0,
    ...counts,
  }));
}

test.each([
  [0, 2],
  [1, 2],
  [7, 8],
  [13, 16],
  [21, 30],
  [100, 100],
  [101, 120],
])('a highest count of %i gives an axis maximum of %i', (negative, expected) => {
  expect(getAxisMaximum(createWeeks(3, { negative }))).toBe(expected);
});

test('the axis covers any count with integer gridlines and at most half of it empty', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (positive) => {
      const maximum = getAxisMaximum(createWeeks(1, { positive }));
      expect(maximum).toBeGreaterThanOrEqual(positive);
      expect(maximum).toBeLessThanOrEqual(2 * positive);
      expect(maximum % AXIS_SECTION_COUNT).toBe(0);
    }),
  );
});

test('seven weeks with room for four labels label every second week', () => {
  expect(getWeekLabels(createWeeks(7), 4)).toEqual([
    { index: 0, text: '2 Nov' },
    { index: 2, text: '16 Nov' },
    { index: 4, text: '30 Nov' },
    { index: 6, text: '14 Dec' },
  ]);
});

test('the labels never exceed the limit and end at the last week', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 160 }),
      fc.integer({ min: 1, max: 12 }),
      (weekCount, maxLabelCount) => {
        const labels = getWeekLabels(createWeeks(weekCount), maxLabelCount);
        expect(labels.length).toBeLessThanOrEqual(maxLabelCount);
        expect(labels.at(-1).index).toBe(weekCount - 1);
      },
    ),
  );
});

test('the labels of more than a year name the year', () => {
  expect(getWeekLabels(createWeeks(104), 2).map(({ text }) => text)).toEqual([
    'Oct 2027',
    'Oct 2028',
  ]);
});

test('an empty trend has no labels', () => {
  expect(getWeekLabels([], 4)).toEqual([]);
});
