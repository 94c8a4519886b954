import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';

/** Local date and time without a zone, as `yyyy-MM-ddTHH:mm:ss`. Sorts as text. */
export type WallClock = string;
/** `yyyy-MM-dd`. */
export type CalendarDate = string;
/** `HH:mm`. */
export type TimeOfDay = string;

export function toWallClock(date: Date): WallClock {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss");
}

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function getCalendarDate(wallClock: WallClock): CalendarDate {
  return wallClock.slice(0, 10);
}

export function getTimeOfDay(wallClock: WallClock): TimeOfDay {
  return wallClock.slice(11, 16);
}

export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): WallClock {
  return `${date}T${time}:00`;
}

/** Returns local noon of `date`, a time that no daylight-saving transition skips. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

export function getEarlierDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left < right ? left : right;
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

const DATE_PATTERNS = {
  /** 1 Mar */
  dayMonth: 'd MMM',
  /** 1 Mar 2025 */
  dayMonthYear: 'd MMM yyyy',
  /** Mar 2025 */
  monthYear: 'MMM yyyy',
  /** Sat 1 Mar */
  shortWeekday: 'EEE d MMM',
  /** Sat 1 Mar 2025 */
  shortWeekdayYear: 'EEE d MMM yyyy',
  /** Saturday 1 March */
  longWeekday: 'EEEE d MMMM',
  /** Saturday 1 March 2025 */
  longWeekdayYear: 'EEEE d MMMM yyyy',
};

export function formatCalendarDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style]);
}
