import { BACKUP_KIND_LABELS, formatByteCount, type StoredBackup } from '@/domain/storedBackup';
import { joinDetails } from '@/domain/text';
import {
  addCalendarDays,
  formatCalendarDate,
  getTimeOfDay,
  toCalendarDate,
  toWallClock,
  type CalendarDate,
} from '@/domain/wallClock';

export const EXTERNAL_COPY_REASON =
  'Backups inside the app go if you delete it or lose this phone, so save a copy somewhere else.';

/** Formats "Today", "Yesterday" or "8 Jan 2027". */
export function formatBackupDay(date: Date, today: CalendarDate): string {
  const day = toCalendarDate(date);
  if (day === today) return 'Today';
  return day === addCalendarDays(today, -1) ? 'Yesterday' : formatCalendarDate(day, 'dayMonthYear');
}

/** Formats "Today, 10:30" or "8 Jan 2027, 16:00". */
export function formatBackupTime(date: Date, today: CalendarDate): string {
  return `${formatBackupDay(date, today)}, ${getTimeOfDay(toWallClock(date))}`;
}

/** Formats "Automatic · 1.4 MB". */
export function formatBackupDetails({ kind, byteCount }: StoredBackup): string {
  return joinDetails([BACKUP_KIND_LABELS[kind], formatByteCount(byteCount)]);
}
