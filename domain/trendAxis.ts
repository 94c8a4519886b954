import type { WeekCounts } from './summary';
import { formatCalendarDate } from './wallClock';

/** The count axis has gridlines at 0, half of the maximum and the maximum. */
export const AXIS_SECTION_COUNT = 2;

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Above this week count a day and month can occur twice, so labels name the year. */
const MAX_WEEKS_WITHOUT_YEAR = 53;

/** Returns the smallest round axis maximum that covers `weeks`. Each gridline is an integer. */
export function getAxisMaximum(weeks: WeekCounts[]): number {
  const maxCount = weeks.reduce((max, week) => Math.max(max, week.positive, week.negative), 1);
  const minStep = Math.ceil(maxCount / AXIS_SECTION_COUNT);
  const magnitude = 10 ** (String(minStep).length - 1);
  const roundSteps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const step = Math.min(
    ...roundSteps.filter((value) => Number.isInteger(value) && value >= minStep),
  );
  return step * AXIS_SECTION_COUNT;
}

export interface WeekLabel {
  /** The index in `weeks`. */
  index: number;
  text: string;
}

/** Labels evenly spaced weeks, at most `maxLabelCount` (1 or more). The last week is always one. */
export function getWeekLabels(weeks: WeekCounts[], maxLabelCount: number): WeekLabel[] {
  const lastIndex = weeks.length - 1;
  const interval = Math.ceil(weeks.length / maxLabelCount);
  const style = weeks.length > MAX_WEEKS_WITHOUT_YEAR ? 'monthYear' : 'dayMonth';
  return weeks.flatMap(({ weekStart }, index) =>
    (lastIndex - index) % interval === 0
      ? [{ index, text: formatCalendarDate(weekStart, style) }]
      : [],
  );
}
