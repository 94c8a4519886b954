import { useState } from 'react';

import { useToday } from '@/contexts/today';
import {
  createDateRange,
  getFirstDay,
  getLastDay,
  validateDaySpan,
  type DateRange,
  type DaySpan,
} from '@/domain/dateRange';
import type { LogScope } from '@/domain/summary';
import {
  getTermStatus,
  resolvePreset,
  type RangePreset,
  type TermStatus,
} from '@/domain/summaryRange';
import { getEarlierDate } from '@/domain/wallClock';
import { useClass } from '@/queries/classes';
import { combineQueries, type QueryState } from '@/queries/combineQueries';
import { useSettings } from '@/queries/settings';
import { useLoggedDays } from '@/queries/summaries';

export interface RangeSelection {
  option: RangePreset | 'custom';
  /** Always valid: while `customDays` is invalid, this is the last valid custom range. */
  range: DateRange;
  /** The value of the custom fields. Under a preset, the days of `range` up to today. */
  customDays: DaySpan;
  termStatus: TermStatus;
  /** True if the scope has a log at any date. */
  hasLogs: boolean;
  selectPreset(preset: RangePreset): void;
  selectCustomDays(days: DaySpan): void;
}

/** Holds the state of a `RangeSelector`. Render the result through `QueryScreen` or `QueryView`. */
export function useRangeSelection(scope: LogScope): QueryState<RangeSelection | null> {
  const today = useToday();
  const [preset, setPreset] = useState<RangePreset | null>(null);
  const [custom, setCustom] = useState<{ days: DaySpan; range: DateRange } | null>(null);
  const query = combineQueries({
    settings: useSettings(),
    schoolClass: useClass(scope.classId),
    loggedDays: useLoggedDays(scope),
  });
  if (!query.data) return { ...query, data: query.data };

  const { settings, schoolClass, loggedDays } = query.data;
  const context = {
    today,
    settings,
    isClassArchived: schoolClass.archived,
    loggedDays: loggedDays.span,
  };
  const { option, range } = custom
    ? { option: 'custom' as const, range: custom.range }
    : resolvePreset(preset, context);

  return {
    ...query,
    data: {
      option,
      range,
      customDays: custom?.days ?? {
        firstDay: getEarlierDate(getFirstDay(range), today),
        lastDay: getEarlierDate(getLastDay(range), today),
      },
      termStatus: getTermStatus(settings, today),
      hasLogs: loggedDays.span !== null,
      selectPreset: (newPreset) => {
        setPreset(newPreset);
        setCustom(null);
      },
      selectCustomDays: (days) =>
        setCustom({
          days,
          range: validateDaySpan(days) ? range : createDateRange(days.firstDay, days.lastDay),
        }),
    },
  };
}
