import type { CalendarDate } from './wallClock';

export type PaperSize = 'a4' | 'letter';
export type BackupSchedule = 'off' | 'daily' | 'weekly';
export type StudentSort = 'firstName' | 'lastName';

export interface Settings {
  schoolName: string;
  /** The path of a PNG file, relative to the documents directory. */
  logoPath: string | null;
  termStart: CalendarDate | null;
  termEnd: CalendarDate | null;
  /** 1 to 12. */
  schoolYearStartMonth: number;
  includeSummary: boolean;
  includeLogs: boolean;
  includeNotes: boolean;
  includeCharts: boolean;
  includeLogo: boolean;
  /** Null selects the paper size of the device's region. */
  paperSize: PaperSize | null;
  studentSort: StudentSort;
  hideCounts: boolean;
  swipeHintSeen: boolean;
  backupSchedule: BackupSchedule;
  lastBackupAt: string | null;
  /** When a backup was last saved outside the app. */
  lastExternalCopyAt: string | null;
  externalCopyPromptDismissedAt: string | null;
  /** Set by a failed automatic backup and cleared by the next successful backup. */
  backupFailedAt: string | null;
}
