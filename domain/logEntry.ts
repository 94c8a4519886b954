import type { BehaviourLog } from './behaviourLog';
import type { DateRange } from './dateRange';
import type { TimeSlot } from './heatmap';
import type { Polarity } from './polarity';
import type { StudentName } from './student';

/** Every field that is set narrows the selection. */
export interface LogFilter {
  classId?: string;
  studentId?: string;
  /** Null means all time. */
  range?: DateRange | null;
  polarity?: Polarity | null;
  slot?: TimeSlot;
  /** Words to find in student names, behaviour names and notes. */
  search?: string;
}

/** A log with the names that a list shows. */
export interface NamedLog extends BehaviourLog, StudentName {
  behaviourName: string;
  className: string;
  /** The number of logs that share `batchId`, or 0 without a batch. */
  batchSize: number;
}

/** One row of a list: a single log, or the logs of a batch that are equal in all shown fields. */
export interface LogEntry {
  key: string;
  logs: [NamedLog, ...NamedLog[]];
}

/** A log that was edited apart from its batch gets another key, and so its own entry. */
function getEntryKey(log: NamedLog): string {
  if (log.batchId === null) return log.id;
  const { batchId, className, occurredAt, behaviourTypeId, polarity, note } = log;
  return JSON.stringify([batchId, className, occurredAt, behaviourTypeId, polarity, note]);
}

/** Each entry takes the position of its first log in `logs`. */
export function groupLogEntries(logs: NamedLog[]): LogEntry[] {
  const entriesByKey = new Map<string, LogEntry>();
  for (const log of logs) {
    const key = getEntryKey(log);
    const entry = entriesByKey.get(key);
    if (entry) entry.logs.push(log);
    else entriesByKey.set(key, { key, logs: [log] });
  }
  return [...entriesByKey.values()];
}
