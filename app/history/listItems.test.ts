import type { LogEntry } from '@/domain/logEntry';

import { buildListItems } from './listItems';

function buildItems(dates: string[]) {
  const entries = dates.map((date) => ({ logs: [{ occurredAt: `${date}T09:00:00` }] }) as LogEntry);
  return buildListItems(entries, '2027-01-12');
}

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-08', 'Friday 8 January'],
  ['2026-12-18', 'Friday 18 December 2026'],
])('the heading of %s is %s', (date, expected) => {
  expect(buildItems([date])[0].dayHeading).toBe(expected);
});

test('a day has one heading and one last item', () => {
  expect(buildItems(['2027-01-12', '2027-01-12', '2027-01-11'])).toMatchObject([
    { dayHeading: 'Today', isLastOfDay: false },
    { dayHeading: null, isLastOfDay: true },
    { dayHeading: 'Yesterday', isLastOfDay: true },
  ]);
});
