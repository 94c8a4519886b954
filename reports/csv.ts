import { unparse } from 'papaparse';

import type { Database, SqlExecutor } from '@/database/connection';
import { listAllLogsPage, listReportLogs, type ReportLog } from '@/database/reportLogs';
import { createDateRange } from '@/domain/dateRange';
import { POLARITY_LABELS } from '@/domain/polarity';
import { getCalendarDate, getTimeOfDay, type CalendarDate } from '@/domain/wallClock';
import type { FileStore } from '@/services/types';

import { describeExportFile, type ExportFile } from './exportFiles';
import { loadReportSubject, type ReportRequest } from './request';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that Excel would convert: a formula, a grade such as "5/6" (to a date), or a class such as
 * "7E1" (to 70). Papa Parse's default pattern also misses a formula that has a line break.
 */
const CONVERTIBLE_TEXT = /^[=+\-@\t\r]|^\d{1,2}[-/]\d{1,2}$|^\d+E\d+$/i;

interface Column {
  heading: string;
  getValue(log: ReportLog): string | null;
}

const BASE_COLUMNS: Column[] = [
  { heading: 'Date', getValue: (log) => getCalendarDate(log.occurredAt) },
  { heading: 'Time', getValue: (log) => getTimeOfDay(log.occurredAt) },
  { heading: 'Class', getValue: (log) => log.className },
  { heading: 'Grade', getValue: (log) => log.grade },
  { heading: 'School year', getValue: (log) => log.schoolYear },
  { heading: 'First name', getValue: (log) => log.firstName },
  { heading: 'Last name', getValue: (log) => log.lastName },
  { heading: 'Behaviour', getValue: (log) => log.behaviourName },
  { heading: 'Category', getValue: (log) => log.categoryName },
  { heading: 'Kind', getValue: (log) => POLARITY_LABELS[log.polarity] },
  { heading: 'Group log', getValue: (log) => (log.batchId === null ? 'No' : 'Yes') },
];

const ALL_COLUMNS: Column[] = [...BASE_COLUMNS, { heading: 'Note', getValue: (log) => log.note }];

function formatLines(rows: (string | null)[][]): string {
  return rows.length === 0 ? '' : `${unparse(rows, { escapeFormulae: CONVERTIBLE_TEXT })}\r\n`;
}

function formatHeader(columns: Column[]): string {
  return BYTE_ORDER_MARK + formatLines([columns.map(({ heading }) => heading)]);
}

function formatLogs(logs: ReportLog[], columns: Column[]): string {
  return formatLines(logs.map((log) => columns.map(({ getValue }) => getValue(log))));
}

/** Writes one row per log in the scope and range of `request`, oldest first. */
export async function exportReportCsv(
  database: Database,
  files: FileStore,
  request: ReportRequest,
): Promise<ExportFile> {
  const { range, options } = request;
  const { name, students } = await loadReportSubject(database, request);
  const logs = await listReportLogs(database, { studentIds: students.map(({ id }) => id), range });
  const columns = options.includeNotes ? ALL_COLUMNS : BASE_COLUMNS;
  const file = describeExportFile(name, range, 'csv');
  await files.writeText(file.path, [formatHeader(columns), formatLogs(logs, columns)]);
  return file;
}

async function* generateAllLogChunks(executor: SqlExecutor): AsyncGenerator<string> {
  yield formatHeader(ALL_COLUMNS);
  let page = await listAllLogsPage(executor, undefined);
  while (page.length > 0) {
    yield formatLogs(page, ALL_COLUMNS);
    page = await listAllLogsPage(executor, page.at(-1));
  }
}

/** Writes every log with its note. One transaction keeps an edit from moving a log across pages. */
export async function exportAllLogsCsv(
  database: Database,
  files: FileStore,
  today: CalendarDate,
): Promise<ExportFile> {
  const file = describeExportFile('Chalktally logs', createDateRange(today, today), 'csv');
  await database.runInTransaction((transaction) =>
    files.writeText(file.path, generateAllLogChunks(transaction)),
  );
  return file;
}
