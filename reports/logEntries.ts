import type { ReportLog } from '@/database/reportLogs';
import { getBatchKey } from '@/domain/logEntry';
import type { Polarity } from '@/domain/polarity';
import { formatStudentName } from '@/domain/student';
import type { WallClock } from '@/domain/wallClock';

/** One row of a report's log table. */
export interface ReportLogEntry {
  id: number;
  occurredAt: WallClock;
  polarity: Polarity;
  behaviourName: string;
  categoryName: string;
  isWholeClass: boolean;
  /** One name per log in this entry. */
  studentNames: string[];
  note: string | null;
}

/** Merges the logs of each whole-class log. `logs` is oldest first; the result is newest first. */
export function buildLogEntries(logs: ReportLog[], includeNotes: boolean): ReportLogEntry[] {
  const entries = new Map<string | number, ReportLogEntry>();
  for (const log of logs) {
    const key = getBatchKey(log) ?? log.rowId;
    const entry = entries.get(key) ?? {
      id: log.rowId,
      occurredAt: log.occurredAt,
      polarity: log.polarity,
      behaviourName: log.behaviourName,
      categoryName: log.categoryName,
      isWholeClass: log.batchId !== null,
      studentNames: [],
      note: includeNotes ? log.note : null,
    };
    entry.studentNames.push(formatStudentName(log));
    entries.set(key, entry);
  }
  return [...entries.values()].reverse();
}
