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

type BatchFields = Pick<
  BehaviourLog,
  'batchId' | 'occurredAt' | 'behaviourTypeId' | 'polarity' | 'note'
>;

/** Returns null without a batch. A log that was edited apart from its batch gets another key. */
export function getBatchKey(log: BatchFields): string | null {
  const { batchId, occurredAt, behaviourTypeId, polarity, note } = log;
  return batchId && JSON.stringify([batchId, occurredAt, behaviourTypeId, polarity, note]);
}

/** Each entry takes the position of its first log in `logs`. */
export function groupLogEntries(logs: NamedLog[]): LogEntry[] {
  const entriesByKey = new Map<string, LogEntry>();
  for (const log of logs) {
    const key = `${getBatchKey(log) ?? log.id} ${log.className}`;
    const entry = entriesByKey.get(key);
    if (entry) entry.logs.push(log);
    else entriesByKey.set(key, { key, logs: [log] });
  }
  return [...entriesByKey.values()];
}
