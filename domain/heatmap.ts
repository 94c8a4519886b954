import type { Polarity } from './polarity';
import { formatCount } from './text';

/** One hour of one day of the week. */
export interface TimeSlot {
  /** 0 (Monday) to 6 (Sunday). */
  weekday: number;
  /** 0 to 23. */
  hour: number;
}

export interface HeatmapCell extends TimeSlot {
  logCount: number;
}

export interface Heatmap {
  /** The columns: Monday to Friday, and each weekend day that has a log. */
  weekdays: number[];
  /** Consecutive hours, each with one cell per column. */
  rows: { hour: number; cells: HeatmapCell[] }[];
  /** The cells with the highest count, earliest in the week first. Empty without logs. */
  busiestCells: HeatmapCell[];
}

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const SCHOOL_DAY_COUNT = 5;
const FIRST_SCHOOL_HOUR = 8;
const LAST_SCHOOL_HOUR = 15;

/** `loggedCells` has one element per slot that has logs. */
export function buildHeatmap(loggedCells: HeatmapCell[]): Heatmap {
  const loggedHours = loggedCells.map(({ hour }) => hour);
  const firstHour = Math.min(FIRST_SCHOOL_HOUR, ...loggedHours);
  const lastHour = Math.max(LAST_SCHOOL_HOUR, ...loggedHours);
  const maxCount = Math.max(...loggedCells.map(({ logCount }) => logCount));
  const weekdays = [...WEEKDAY_NAMES.keys()].filter(
    (weekday) => weekday < SCHOOL_DAY_COUNT || loggedCells.some((cell) => cell.weekday === weekday),
  );

  function getCell(weekday: number, hour: number): HeatmapCell {
    const loggedCell = loggedCells.find((cell) => cell.weekday === weekday && cell.hour === hour);
    return loggedCell ?? { weekday, hour, logCount: 0 };
  }

  return {
    weekdays,
    rows: Array.from({ length: lastHour - firstHour + 1 }, (_, index) => ({
      hour: firstHour + index,
      cells: weekdays.map((weekday) => getCell(weekday, firstHour + index)),
    })),
    busiestCells: loggedCells
      .filter(({ logCount }) => logCount === maxCount)
      .sort((left, right) => left.weekday - right.weekday || left.hour - right.hour),
  };
}

/** "Mon". */
export function formatShortWeekday(weekday: number): string {
  return formatPluralWeekday(weekday).slice(0, 3);
}

/** "08:00". */
export function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

/** "Fridays". */
export function formatPluralWeekday(weekday: number): string {
  return `${WEEKDAY_NAMES[weekday]}s`;
}

/** "14:00–15:00". */
export function formatHourSpan(hour: number): string {
  return `${formatHour(hour)}–${formatHour(hour + 1)}`;
}

/** "Fridays, 14:00–15:00". */
export function formatTimeSlot({ weekday, hour }: TimeSlot): string {
  return `${formatPluralWeekday(weekday)}, ${formatHourSpan(hour)}`;
}

/** "14 logs", or with a `polarity`, "14 negative logs". */
export function formatLogCount(logCount: number, polarity: Polarity | null): string {
  return formatCount(logCount, polarity ? `${polarity} log` : 'log');
}
