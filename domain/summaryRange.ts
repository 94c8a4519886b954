import {
  createDateRange,
  resolveDateRange,
  type DateRange,
  type DateRangePreset,
  type DateRangeSettings,
  type DaySpan,
} from './dateRange';
import { getLaterDate, getEarlierDate, parseCalendarDate, type CalendarDate } from './wallClock';

export type RangePreset = Exclude<DateRangePreset, 'today'> | 'allTime';

export type TermStatus = 'unset' | 'upcoming' | 'current' | 'ended';

export interface RangeContext {
  today: CalendarDate;
  settings: DateRangeSettings;
  isClassArchived: boolean;
  /** The days of the first and the last log, or null without logs. */
  loggedDays: DaySpan | null;
}

export function getTermStatus(
  { termStart, termEnd }: DateRangeSettings,
  today: CalendarDate,
): TermStatus {
  if (!termStart || !termEnd) return 'unset';
  if (today < termStart) return 'upcoming';
  return today > termEnd ? 'ended' : 'current';
}

function getDefaultPreset({ today, settings, isClassArchived }: RangeContext): RangePreset {
  if (isClassArchived) return 'allTime';
  const termStatus = getTermStatus(settings, today);
  return termStatus === 'current' || termStatus === 'ended' ? 'thisTerm' : 'last30Days';
}

/** Runs from the first log to today, or to the last log if the class is archived. */
function getAllTimeRange({ today, isClassArchived, loggedDays }: RangeContext): DateRange {
  if (!loggedDays) return createDateRange(today, today);
  const { firstDay, lastDay } = loggedDays;
  return isClassArchived
    ? createDateRange(firstDay, lastDay)
    : createDateRange(getEarlierDate(firstDay, today), getLaterDate(lastDay, today));
}

/** Resolves `preset`. Null, or a term whose dates were since cleared, selects the default. */
export function resolvePreset(
  preset: RangePreset | null,
  context: RangeContext,
): { option: RangePreset; range: DateRange } {
  const option = preset ?? getDefaultPreset(context);
  const range =
    option === 'allTime'
      ? getAllTimeRange(context)
      : resolveDateRange(option, parseCalendarDate(context.today), context.settings);
  return range ? { option, range } : resolvePreset(null, context);
}
