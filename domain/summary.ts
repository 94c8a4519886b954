import type { CategoryWithBehaviours } from './behaviour';
import { getFirstDay, getLastDay, type DateRange } from './dateRange';
import { getTotalCount, POLARITIES, type Polarity, type PolarityCounts } from './polarity';
import type { Student } from './student';
import {
  addCalendarDays,
  getEarlierDate,
  getLaterDate,
  getWeekStart,
  type CalendarDate,
} from './wallClock';

/** The length of the list of latest logs in a class summary. */
export const LATEST_ENTRY_COUNT = 20;

/** A class, those who have left included, or one of its students. */
export type LogScope = { classId: string; studentId?: string };

export interface CategoryCounts extends PolarityCounts {
  categoryId: string;
  name: string;
}

export interface BehaviourCount {
  behaviourTypeId: string;
  name: string;
  /** The polarity stored in the logs. */
  polarity: Polarity;
  count: number;
}

export interface WeekCounts extends PolarityCounts {
  /** A Monday. The first one can precede the range; only logs in the range are counted. */
  weekStart: CalendarDate;
}

export interface Summary {
  totals: PolarityCounts;
  /** The part of `totals` that came from whole-class logs. */
  wholeClassTotals: PolarityCounts;
  /** Those with logs, most frequent first. Ties keep the library's order. */
  categories: CategoryCounts[];
  /** Those with logs, archived ones included, most frequent first. */
  behaviours: BehaviourCount[];
  /** Consecutive weeks, oldest first. Empty for a range that starts after today. */
  weeks: WeekCounts[];
}

export type StudentTotals = Student & PolarityCounts;

/** The number of logs that share a behaviour, a polarity and a week. */
export interface CountRow {
  behaviourTypeId: string;
  polarity: Polarity;
  weekStart: CalendarDate;
  logCount: number;
  wholeClassLogCount: number;
}

function sumRows(
  rows: CountRow[],
  column: 'logCount' | 'wholeClassLogCount' = 'logCount',
): PolarityCounts {
  const counts = { positive: 0, negative: 0 };
  for (const row of rows) counts[row.polarity] += row[column];
  return counts;
}

export function groupRows<Row, Column extends keyof Row>(
  rows: Row[],
  column: Column,
): Map<Row[Column], Row[]> {
  const groups = new Map<Row[Column], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return groups;
}

function countCategories(rows: CountRow[], library: CategoryWithBehaviours[]): CategoryCounts[] {
  const rowsByBehaviour = groupRows(rows, 'behaviourTypeId');
  return library
    .map(({ id, name, behaviours }) => ({
      categoryId: id,
      name,
      ...sumRows(behaviours.flatMap((behaviour) => rowsByBehaviour.get(behaviour.id) ?? [])),
    }))
    .filter((counts) => getTotalCount(counts) > 0)
    .sort((left, right) => getTotalCount(right) - getTotalCount(left));
}

function countBehaviours(rows: CountRow[], library: CategoryWithBehaviours[]): BehaviourCount[] {
  const rowsByBehaviour = groupRows(rows, 'behaviourTypeId');
  return library
    .flatMap((category) => category.behaviours)
    .flatMap(({ id, name }) => {
      const counts = sumRows(rowsByBehaviour.get(id) ?? []);
      return POLARITIES.map((polarity) => ({
        behaviourTypeId: id,
        name,
        polarity,
        count: counts[polarity],
      }));
    })
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

/**
 * Stops at the week of `today`. A log dated after it (the phone has since travelled west) extends
 * the trend, so that the weeks always add up to the totals.
 */
function countWeeks(rows: CountRow[], range: DateRange, today: CalendarDate): WeekCounts[] {
  if (getFirstDay(range) > today && rows.length === 0) return [];
  const rowsByWeek = groupRows(rows, 'weekStart');
  const lastDay = [...rowsByWeek.keys()].reduce(
    getLaterDate,
    getEarlierDate(getLastDay(range), today),
  );
  const weeks = [];
  let weekStart = getWeekStart(getFirstDay(range));
  while (weekStart <= lastDay) {
    weeks.push({ weekStart, ...sumRows(rowsByWeek.get(weekStart) ?? []) });
    weekStart = addCalendarDays(weekStart, 7);
  }
  return weeks;
}

export function buildSummary(
  rows: CountRow[],
  library: CategoryWithBehaviours[],
  range: DateRange,
  today: CalendarDate,
): Summary {
  return {
    totals: sumRows(rows),
    wholeClassTotals: sumRows(rows, 'wholeClassLogCount'),
    categories: countCategories(rows, library),
    behaviours: countBehaviours(rows, library),
    weeks: countWeeks(rows, range, today),
  };
}
