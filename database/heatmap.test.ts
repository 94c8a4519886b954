import { getISODay } from 'date-fns';
import * as fc from 'fast-check';

import { createDateRange } from '@/domain/dateRange';
import { formatHour, formatTimeSlot } from '@/domain/heatmap';
import { addCalendarDays, combineDateAndTime, parseCalendarDate } from '@/domain/wallClock';
import { createTestSchool } from '@/tests/support/testSchool';

import { getHeatmap } from './heatmap';
import { getLogPage } from './logEntries';

async function createHeatmap(times: string[]) {
  const { database, addClass, addLog } = await createTestSchool();
  const { id: classId, students } = await addClass('7B', ['Aisha']);
  for (const time of times) await addLog(students[0], 'On task', time);
  return getHeatmap(database, { classId });
}

test('without logs the grid is the school week and has no busiest cell', async () => {
  const { weekdays, rows, busiestCells } = await createHeatmap([]);

  expect(weekdays).toEqual([0, 1, 2, 3, 4]);
  expect(rows.map(({ hour }) => hour)).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
  expect(busiestCells).toEqual([]);
});

test('the rows grow to include an early and a late log', async () => {
  const { rows } = await createHeatmap(['2027-01-11T06:59:59', '2027-01-11T17:00:00']);

  expect(rows.map(({ hour }) => hour)).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17]);
});

test('a Sunday log adds a last column', async () => {
  expect((await createHeatmap(['2027-01-10T09:00:00'])).weekdays).toEqual([0, 1, 2, 3, 4, 6]);
});

test('tied busiest cells are in the order of the week', async () => {
  const { busiestCells } = await createHeatmap([
    '2027-01-08T09:10:00',
    '2027-01-01T09:50:00',
    '2027-01-11T23:00:00',
    '2027-01-11T23:59:59',
    '2027-01-12T08:00:00',
  ]);

  expect(busiestCells.map(formatTimeSlot)).toEqual([
    'Mondays, 23:00–00:00',
    'Fridays, 09:00–10:00',
  ]);
});

test('each cell and its day list equal a plain count of the filtered logs', async () => {
  const { database, addClass, addLog } = await createTestSchool();
  const { id: classId, students } = await addClass('7B', ['Aisha']);
  const [otherStudent] = (await addClass('8A', ['Zoe'])).students;
  const range = createDateRange('2026-12-28', '2027-01-10');
  const filter = { classId, range, polarity: 'negative' } as const;
  const logSpec = fc.record({
    date: fc.integer({ min: -1, max: 14 }).map((offset) => addCalendarDays('2026-12-28', offset)),
    hour: fc.constantFrom(0, 9, 15, 23),
    student: fc.constantFrom(students[0], otherStudent),
    behaviourName: fc.constantFrom('On task', 'Late'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(logSpec, { maxLength: 60, size: 'max' }), async (specs) => {
      await database.execute('DELETE FROM logs');
      for (const { date, hour, student, behaviourName } of specs)
        await addLog(student, behaviourName, combineDateAndTime(date, formatHour(hour)));
      const expectedSlots = specs
        .filter(
          ({ student, behaviourName }) => student !== otherStudent && behaviourName === 'Late',
        )
        .filter(({ date }) => date >= '2026-12-28' && date <= '2027-01-10')
        .map(({ date, hour }) => `${getISODay(parseCalendarDate(date)) - 1} ${hour}`);

      const cells = (await getHeatmap(database, filter)).rows.flatMap((row) => row.cells);

      const countedSlots = [];
      for (const slot of cells.filter(({ logCount }) => logCount > 0)) {
        countedSlots.push(...Array(slot.logCount).fill(`${slot.weekday} ${slot.hour}`));
        const { entries } = await getLogPage(database, { ...filter, slot });
        expect(entries).toHaveLength(slot.logCount);
      }
      expect(countedSlots.sort()).toEqual(expectedSlots.sort());
    }),
    { numRuns: 20 },
  );
});
