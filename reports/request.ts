import { findClass } from '@/database/classes';
import type { SqlExecutor } from '@/database/connection';
import { listStudents } from '@/database/students';
import type { DateRange } from '@/domain/dateRange';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Settings } from '@/domain/settings';
import { formatStudentName, type Student } from '@/domain/student';

export type ReportScope = 'student' | 'class' | 'eachStudent';

export type ReportOptions = Pick<
  Settings,
  'includeSummary' | 'includeLogs' | 'includeNotes' | 'includeCharts' | 'includeLogo'
>;

export interface ReportRequest {
  classId: string;
  scope: ReportScope;
  /** One id for `student`, and the checked ids for `eachStudent`. `class` ignores it. */
  studentIds: string[];
  range: DateRange;
  options: ReportOptions;
}

/** Turns off the options that need Plus when `isPlus` is false. */
export function restrictOptions(options: ReportOptions, isPlus: boolean): ReportOptions {
  return {
    includeSummary: options.includeSummary,
    includeLogs: options.includeLogs,
    includeNotes: options.includeNotes,
    includeCharts: options.includeCharts && isPlus,
    includeLogo: options.includeLogo && isPlus,
  };
}

/** False when a report would consist of its cover only. */
export function hasReportContent(options: ReportOptions): boolean {
  return options.includeSummary || options.includeLogs || options.includeCharts;
}

/** Returns the members of `students` that a request covers, in their order. */
export function filterStudentsInScope(
  students: Student[],
  { scope, studentIds }: Pick<ReportRequest, 'scope' | 'studentIds'>,
): Student[] {
  return scope === 'class' ? students : students.filter(({ id }) => studentIds.includes(id));
}

export interface ReportSubject {
  /** Names the exported file. */
  name: string;
  schoolClass: SchoolClass;
  students: Student[];
}

export async function loadReportSubject(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<ReportSubject> {
  const { classId, scope, studentIds } = request;
  const schoolClass = await findClass(executor, classId);
  if (!schoolClass) throw new Error(`No class has classId ${classId}`);
  const students = filterStudentsInScope(await listStudents(executor, classId), request);
  if (scope === 'class') return { name: schoolClass.name, schoolClass, students };

  const [student] = students;
  if (!student) throw new Error(`Class ${classId} has none of studentIds [${studentIds.join()}]`);
  const name = scope === 'student' ? formatStudentName(student) : `${schoolClass.name} students`;
  return { name, schoolClass, students };
}
