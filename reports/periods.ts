import type { SqlExecutor } from '@/database/connection';
import { countReportLogs } from '@/database/reportLogs';
import {
  createDateRange,
  resolveDateRange,
  validateDaySpan,
  type DateRange,
  type DateRangePreset,
  type DateRangeSettings,
  type DaySpan,
} from '@/domain/dateRange';
import { parseCalendarDate, type CalendarDate } from '@/domain/wallClock';

export type PeriodOption = DateRangePreset | 'custom';

const PERIOD_LABELS: [PeriodOption, string][] = [
  ['today', 'Today'],
  ['last7Days', 'Last 7 Days'],
  ['last30Days', 'Last 30 Days'],
  ['thisTerm', 'This Term'],
  ['thisYear', 'This Year'],
  ['custom', 'Custom'],
];

export interface Period {
  option: PeriodOption;
  label: string;
  /** Null for a term without dates, and for invalid custom days. */
  range: DateRange | null;
}

export type PeriodLogCounts = Partial<Record<PeriodOption, number>>;

export function listPeriods(
  today: CalendarDate,
  settings: DateRangeSettings,
  customDays: DaySpan,
): Period[] {
  const customRange = validateDaySpan(customDays)
    ? null
    : createDateRange(customDays.firstDay, customDays.lastDay);
  const now = parseCalendarDate(today);
  return PERIOD_LABELS.map(([option, label]) => ({
    option,
    label,
    range: option === 'custom' ? customRange : resolveDateRange(option, now, settings),
  }));
}

/** Omits the periods that have no range. */
export async function countLogsByPeriod(
  executor: SqlExecutor,
  studentIds: string[],
  periods: Period[],
): Promise<PeriodLogCounts> {
  const counts: PeriodLogCounts = {};
  for (const { option, range } of periods) {
    if (range) counts[option] = await countReportLogs(executor, { studentIds, range });
  }
  return counts;
}
