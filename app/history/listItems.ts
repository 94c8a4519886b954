import type { LogEntry } from '@/domain/logEntry';
import {
  addCalendarDays,
  formatCalendarDate,
  getCalendarDate,
  type CalendarDate,
} from '@/domain/wallClock';

export interface LogListItem {
  entry: LogEntry;
  /** Set on the first entry of each day. */
  dayHeading: string | null;
  isLastOfDay: boolean;
}

function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isCurrentYear ? 'longWeekday' : 'longWeekdayYear');
}

/** Marks the day boundaries in `entries`, which are in time order. */
export function buildListItems(entries: LogEntry[], today: CalendarDate): LogListItem[] {
  const dates = entries.map(({ logs }) => getCalendarDate(logs[0].occurredAt));
  return entries.map((entry, index) => {
    const date = getCalendarDate(entry.logs[0].occurredAt);
    return {
      entry,
      dayHeading: date === dates[index - 1] ? null : formatDayHeading(date, today),
      isLastOfDay: date !== dates[index + 1],
    };
  });
}
