import { addMinutes } from 'date-fns';

import type { Polarity } from './polarity';
import { toWallClock, type WallClock } from './wallClock';

export interface BehaviourLog {
  id: string;
  studentId: string;
  behaviourTypeId: string;
  /** Copied from the behaviour type when the log is saved. */
  polarity: Polarity;
  occurredAt: WallClock;
  note: string | null;
  /** Shared by the logs of one whole-class log. */
  batchId: string | null;
  createdAt: string;
  editedAt: string | null;
}

const MAX_MINUTES_AHEAD = 5;

/** Returns the error message for a time that the teacher set, or undefined if it is valid. */
export function validateOccurredAt(occurredAt: WallClock, now: Date): string | undefined {
  const isFuture = occurredAt > toWallClock(addMinutes(now, MAX_MINUTES_AHEAD));
  return isFuture ? 'That time is in the future. Choose an earlier one.' : undefined;
}
