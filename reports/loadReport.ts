import { checkIsPlus } from '@/billing/entitlement';
import type { SqlExecutor } from '@/database/connection';
import { listReportLogs } from '@/database/reportLogs';
import { getSettings } from '@/database/settings';
import { getSummariesByStudent, getSummary, listStudentTotals } from '@/database/summaries';
import type { DateRange } from '@/domain/dateRange';
import type { PolarityCounts } from '@/domain/polarity';
import { formatGrade } from '@/domain/schoolClass';
import type { PaperSize } from '@/domain/settings';
import { formatStudentName } from '@/domain/student';
import { groupRows, type Summary } from '@/domain/summary';
import { toCalendarDate, type CalendarDate } from '@/domain/wallClock';
import { readLogoBase64 } from '@/services/logoFiles';
import type { DeviceServices } from '@/services/types';

import { buildLogEntries, type ReportLogEntry } from './logEntries';
import { resolvePaperSize } from './paperSize';
import {
  loadReportSubject,
  restrictOptions,
  type ReportOptions,
  type ReportRequest,
  type ReportSubject,
} from './request';

export interface NamedCounts extends PolarityCounts {
  name: string;
}

/** The pages about one student or one class, from the cover to the footer. */
export interface ReportSection {
  kind: 'student' | 'class';
  title: string;
  /** The class, grade and school year, as far as they apply. */
  details: string[];
  summary: Summary;
  /** Empty for a student. */
  studentTotals: NamedCounts[];
  /** Empty unless `includeLogs` is on. */
  logEntries: ReportLogEntry[];
}

/** Everything that the PDF and the preview show. It holds no student's private note. */
export interface Report {
  subjectName: string;
  schoolName: string;
  /** A data URI. */
  logoUri: string | null;
  range: DateRange;
  createdOn: CalendarDate;
  paperSize: PaperSize;
  /** The requested options, restricted by the entitlement. */
  options: ReportOptions;
  hasUpgradeFooter: boolean;
  sections: ReportSection[];
}

async function loadSections(
  executor: SqlExecutor,
  { classId, scope, range, options }: ReportRequest,
  { schoolClass, students }: ReportSubject,
  today: CalendarDate,
): Promise<ReportSection[]> {
  const studentIds = students.map(({ id }) => id);
  const logs = options.includeLogs ? await listReportLogs(executor, { studentIds, range }) : [];
  const details = [formatGrade(schoolClass.grade), schoolClass.schoolYear].filter(
    (detail) => detail !== null,
  );

  if (scope === 'class') {
    const totals = await listStudentTotals(executor, classId, range);
    return [
      {
        kind: 'class',
        title: schoolClass.name,
        details,
        summary: await getSummary(executor, { classId }, range, today),
        studentTotals: totals.map(({ positive, negative, ...student }) => ({
          name: formatStudentName(student),
          positive,
          negative,
        })),
        logEntries: buildLogEntries(logs, options.includeNotes),
      },
    ];
  }

  const logsByStudent = groupRows(logs, 'studentId');
  const summaries =
    scope === 'eachStudent' ? await getSummariesByStudent(executor, classId, range, today) : null;
  return Promise.all(
    students.map(async (student) => ({
      kind: 'student',
      title: formatStudentName(student),
      details: [schoolClass.name, ...details],
      summary:
        summaries?.get(student.id) ??
        (await getSummary(executor, { classId, studentId: student.id }, range, today)),
      studentTotals: [],
      logEntries: buildLogEntries(logsByStudent.get(student.id) ?? [], options.includeNotes),
    })),
  );
}

/** Reads the entitlement itself, so `request.options` cannot unlock charts or the logo. */
export async function loadReport(
  executor: SqlExecutor,
  { clock, files }: Pick<DeviceServices, 'clock' | 'files'>,
  request: ReportRequest,
): Promise<Report> {
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const settings = await getSettings(executor);
  const isPlus = await checkIsPlus(executor, now);
  const options = restrictOptions(request.options, isPlus);
  const subject = await loadReportSubject(executor, request);
  const logoBase64 = options.includeLogo ? await readLogoBase64(files, settings.logoPath) : null;
  return {
    subjectName: subject.name,
    schoolName: settings.schoolName,
    logoUri: logoBase64 && `data:image/png;base64,${logoBase64}`,
    range: request.range,
    createdOn: today,
    paperSize: resolvePaperSize(settings.paperSize),
    options,
    hasUpgradeFooter: !isPlus,
    sections: await loadSections(executor, request, subject, today),
  };
}
