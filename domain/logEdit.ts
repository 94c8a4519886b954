import type { BehaviourType } from './behaviour';
import { validateOccurredAt, type BehaviourLog } from './behaviourLog';
import { noteSchema } from './text';
import {
  combineDateAndTime,
  getCalendarDate,
  getTimeOfDay,
  type CalendarDate,
  type TimeOfDay,
  type WallClock,
} from './wallClock';

/** The values of the Log Edit form. */
export interface LogDraft {
  behaviour: Pick<BehaviourType, 'id' | 'name' | 'polarity'>;
  occurredAt: WallClock;
  noteText: string;
}

/** The fields that the teacher changed. Date and time are separate, as they are in the form. */
export interface LogEdit {
  behaviour?: Pick<BehaviourType, 'id' | 'polarity'>;
  date?: CalendarDate;
  time?: TimeOfDay;
  note?: string | null;
}

export interface LogEditResult {
  edit: LogEdit;
  noteError: string | undefined;
  timeError: string | undefined;
}

/** Keeps the part of `occurredAt` that `edit` does not set. The seconds belong to the time. */
export function getEditedOccurredAt(occurredAt: WallClock, { date, time }: LogEdit): WallClock {
  const oldDate = getCalendarDate(occurredAt);
  const newDate = date ?? oldDate;
  return time ? combineDateAndTime(newDate, time) : occurredAt.replace(oldDate, newDate);
}

/** Returns the error message if `edit` moves `occurredAt` into the future. */
export function validateEditedTime(
  occurredAt: WallClock,
  edit: LogEdit,
  now: Date,
): string | undefined {
  const editedOccurredAt = getEditedOccurredAt(occurredAt, edit);
  return editedOccurredAt === occurredAt ? undefined : validateOccurredAt(editedOccurredAt, now);
}

/** Compares `draft` with `log`. An unchanged field is neither validated nor part of the edit. */
export function buildLogEdit(log: BehaviourLog, draft: LogDraft, now: Date): LogEditResult {
  const date = getCalendarDate(draft.occurredAt);
  const time = getTimeOfDay(draft.occurredAt);
  const note = draft.noteText === (log.note ?? '') ? null : noteSchema.safeParse(draft.noteText);

  const edit: LogEdit = {};
  if (draft.behaviour.id !== log.behaviourTypeId) edit.behaviour = draft.behaviour;
  if (date !== getCalendarDate(log.occurredAt)) edit.date = date;
  if (time !== getTimeOfDay(log.occurredAt)) edit.time = time;
  if (note?.success && note.data !== log.note) edit.note = note.data;

  return {
    edit,
    noteError: note?.error?.issues[0]?.message,
    timeError: validateEditedTime(log.occurredAt, edit, now),
  };
}
