import { addHours, parseISO, subDays } from 'date-fns';

import type { Settings } from './settings';

const PERIOD_HOURS = { daily: 24, weekly: 7 * 24 };
const REMINDER_PERIOD_COUNT = 2;

export const EXTERNAL_COPY_MAX_AGE_DAYS = 14;

type ScheduleSettings = Pick<Settings, 'backupSchedule' | 'lastBackupAt'>;
type ExternalCopySettings = Pick<Settings, 'lastExternalCopyAt' | 'externalCopyPromptDismissedAt'>;

/** An instant after `now` means that the clock was set back, so it counts as unset. */
export function parsePastInstant(instant: string | null, now: Date): Date | null {
  const date = instant === null ? null : parseISO(instant);
  return date && date <= now ? date : null;
}

export function isBackupDue(settings: ScheduleSettings, now: Date): boolean {
  if (settings.backupSchedule === 'off') return false;
  const lastBackup = parsePastInstant(settings.lastBackupAt, now);
  return !lastBackup || addHours(lastBackup, PERIOD_HOURS[settings.backupSchedule]) <= now;
}

/**
 * Returns the time two periods after the last backup, or null if the schedule is off. The system
 * rejects a past time, so an overdue reminder is one period after `now`.
 */
export function getReminderDate(settings: ScheduleSettings, now: Date): Date | null {
  if (settings.backupSchedule === 'off') return null;
  const periodHours = PERIOD_HOURS[settings.backupSchedule];
  const lastBackup = parsePastInstant(settings.lastBackupAt, now) ?? now;
  const date = addHours(lastBackup, REMINDER_PERIOD_COUNT * periodHours);
  return date > now ? date : addHours(now, periodHours);
}

/** The interval (after, until] of UTC instants. An empty `after` has no lower bound. */
export interface InstantInterval {
  after: string;
  until: string;
}

/**
 * Returns the creation times for which a log is overdue for a copy outside the app, or null if a
 * recent copy or dismissal rules out the prompt.
 */
export function getOverdueCopyInterval(
  settings: ExternalCopySettings,
  now: Date,
): InstantInterval | null {
  const cutoff = subDays(now, EXTERNAL_COPY_MAX_AGE_DAYS);
  const lastCopy = parsePastInstant(settings.lastExternalCopyAt, now);
  const dismissal = parsePastInstant(settings.externalCopyPromptDismissedAt, now);
  if ([lastCopy, dismissal].some((date) => date && date > cutoff)) return null;
  return { after: lastCopy?.toISOString() ?? '', until: cutoff.toISOString() };
}
