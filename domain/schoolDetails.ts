import { format } from 'date-fns';
import { z } from 'zod';

import { createDateRange, formatDateRange } from './dateRange';
import type { Settings } from './settings';
import { nameSchema } from './text';
import { formatCalendarDate, type CalendarDate } from './wallClock';

export const MAX_LOGO_SIDE_PIXELS = 512;

export const schoolNameSchema = z.object({ schoolName: nameSchema });

/** A form's two dates. Both are empty, which clears the term, or both are set. */
export const termDatesSchema = z
  .object({ termStart: z.string(), termEnd: z.string() })
  .refine(({ termStart, termEnd }) => termStart !== '' || termEnd === '', {
    path: ['termStart'],
    error: 'Choose the first day of term.',
  })
  .refine(({ termStart, termEnd }) => termEnd !== '' || termStart === '', {
    path: ['termEnd'],
    error: 'Choose the last day of term.',
  })
  .refine(({ termStart, termEnd }) => termEnd === '' || termEnd >= termStart, {
    path: ['termEnd'],
    error: 'The last day can’t be before the first day.',
  })
  .transform(({ termStart, termEnd }) => ({
    termStart: termStart || null,
    termEnd: termEnd || null,
  }));

/** Formats "2 Nov – 18 Dec" for a term of several days that contains `today`, else with years. */
export function formatTermDates(
  { termStart, termEnd }: Pick<Settings, 'termStart' | 'termEnd'>,
  today: CalendarDate,
): string | null {
  if (!termStart || !termEnd) return null;
  if (today < termStart || today > termEnd || termStart === termEnd)
    return formatDateRange(createDateRange(termStart, termEnd));
  return [termStart, termEnd].map((date) => formatCalendarDate(date, 'dayMonth')).join(' – ');
}

/** `month` is 1 to 12. */
export function formatMonthName(month: number): string {
  return format(new Date(2000, month - 1), 'MMMM');
}
