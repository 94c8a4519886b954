import type { CalendarDate } from '@/domain/wallClock';

import { createRequiredContext } from './createRequiredContext';

/** The current date. It changes at midnight and on a return to the foreground. */
export const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');
