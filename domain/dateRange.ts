import { differenceInYears } from 'date-fns';

import type { Settings } from './settings';
import {
  addCalendarDays,
  combineDateAndTime,
  formatCalendarDate,
  getCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type WallClock,
} from './wallClock';

/** The half-open interval [start, end). Both bounds are midnights. */
export interface DateRange {
  start: WallClock;
  end: WallClock;
}

/** Two days that are both included, as the teacher picks them. */
export interface DaySpan {
  firstDay: CalendarDate;
  lastDay: CalendarDate;
}

export type DateRangePreset = 'today' | 'last7Days' | 'last30Days' | 'thisTerm' | 'thisYear';

export type DateRangeSettings = Pick<Settings, 'termStart' | 'termEnd' | 'schoolYearStartMonth'>;

/** Returns the range that includes both `firstDay` and `lastDay`. */
export function createDateRange(firstDay: CalendarDate, lastDay: CalendarDate): DateRange {
  return {
    start: combineDateAndTime(firstDay, '00:00'),
    end: combineDateAndTime(addCalendarDays(lastDay, 1), '00:00'),
  };
}

export function getFirstDay(range: DateRange): CalendarDate {
  return getCalendarDate(range.start);
}

export function getLastDay(range: DateRange): CalendarDate {
  return addCalendarDays(getCalendarDate(range.end), -1);
}

/** Bounds the weeks of a trend when a picker is scrolled to a distant year. */
const MAX_SPAN_YEARS = 20;

/** Returns the error message for a custom range, or undefined if it is valid. */
export function validateDaySpan({ firstDay, lastDay }: DaySpan): string | undefined {
  if (lastDay < firstDay) return 'The end can’t be before the start.';
  const yearCount = differenceInYears(parseCalendarDate(lastDay), parseCalendarDate(firstDay));
  return yearCount >= MAX_SPAN_YEARS
    ? `Choose dates less than ${MAX_SPAN_YEARS} years apart.`
    : undefined;
}

function getSchoolYearStartYear(now: Date, startMonth: number): number {
  return now.getMonth() + 1 >= startMonth ? now.getFullYear() : now.getFullYear() - 1;
}

/** Returns null only for `thisTerm` without term dates. */
export function resolveDateRange(
  preset: Exclude<DateRangePreset, 'thisTerm'>,
  now: Date,
  settings: DateRangeSettings,
): DateRange;
export function resolveDateRange(
  preset: DateRangePreset,
  now: Date,
  settings: DateRangeSettings,
): DateRange | null;
export function resolveDateRange(
  preset: DateRangePreset,
  now: Date,
  { termStart, termEnd, schoolYearStartMonth }: DateRangeSettings,
): DateRange | null {
  const today = toCalendarDate(now);
  switch (preset) {
    case 'today':
      return createDateRange(today, today);
    case 'last7Days':
      return createDateRange(addCalendarDays(today, -6), today);
    case 'last30Days':
      return createDateRange(addCalendarDays(today, -29), today);
    case 'thisTerm':
      return termStart && termEnd ? createDateRange(termStart, termEnd) : null;
    case 'thisYear': {
      const year = getSchoolYearStartYear(now, schoolYearStartMonth);
      return createDateRange(`${year}-${String(schoolYearStartMonth).padStart(2, '0')}-01`, today);
    }
  }
}

/** Formats the days of `range`: "1 Mar 2025 – 30 Mar 2025", or one date for a single day. */
export function formatDateRange(range: DateRange): string {
  const firstDay = formatCalendarDate(getFirstDay(range), 'dayMonthYear');
  const lastDay = formatCalendarDate(getLastDay(range), 'dayMonthYear');
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

/** Formats the school year that contains `now`: "2026–27", or "2027" if it starts in January. */
export function formatSchoolYear(now: Date, startMonth: number): string {
  const year = getSchoolYearStartYear(now, startMonth);
  return startMonth === 1 ? String(year) : `${year}–${String(year + 1).slice(2)}`;
}
