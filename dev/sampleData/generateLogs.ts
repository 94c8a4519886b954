import { isWeekend } from 'date-fns';

import type { BehaviourType } from '@/domain/behaviour';
import type { BehaviourLog } from '@/domain/behaviourLog';
import type { Polarity } from '@/domain/polarity';
import {
  addCalendarDays,
  combineDateAndTime,
  parseCalendarDate,
  type CalendarDate,
} from '@/domain/wallClock';

import { pickItem, type Random } from './random';

const WHOLE_CLASS_PROBABILITY = 0.008;
const NOTE_PROBABILITY = 0.12;
const POSITIVE_PROBABILITY = 0.77;

/** Earlier hours in each list are picked more often. */
const HOURS: Record<Polarity, string[]> = {
  positive: ['09', '10', '11', '13', '14', '12', '08', '15'],
  negative: ['14', '13', '11', '10', '09', '15', '12', '08'],
};

const NOTES: Record<Polarity, string[]> = {
  positive: [
    'Explained the method to the whole table.',
    'Redid the graph without being asked.',
    'Linked today’s work to last week’s practical.',
    'A real step up from last lesson.',
  ],
  negative: [
    'Settled after a reminder.',
    'Moved to the front for the rest of the lesson.',
    'Spoke after class and agreed a plan.',
  ],
};

export function listWeekdays(firstDay: CalendarDate, lastDay: CalendarDate): CalendarDate[] {
  const days = [];
  for (let day = firstDay; day <= lastDay; day = addCalendarDays(day, 1)) {
    if (!isWeekend(parseCalendarDate(day))) days.push(day);
  }
  return days;
}

export interface LogGeneratorOptions {
  studentIdsByClass: string[][];
  behaviours: BehaviourType[];
  logsPerDay: number;
  random: Random;
  createId(): string;
}

/** Returns exactly `logsPerDay` logs in school hours on `day`, in time order. */
export function generateLogs(day: CalendarDate, options: LogGeneratorOptions): BehaviourLog[] {
  const { studentIdsByClass, behaviours, logsPerDay, random, createId } = options;
  const logs: BehaviourLog[] = [];
  while (logs.length < logsPerDay) {
    const classStudentIds = pickItem(random, studentIdsByClass);
    const isWholeClass =
      random() < WHOLE_CLASS_PROBABILITY && logs.length + classStudentIds.length <= logsPerDay;
    const polarity = isWholeClass || random() < POSITIVE_PROBABILITY ? 'positive' : 'negative';
    const candidates = behaviours.filter((behaviour) => behaviour.polarity === polarity);
    const minute = String(Math.floor(random() * 60)).padStart(2, '0');
    const occurredAt = combineDateAndTime(
      day,
      `${pickItem(random, HOURS[polarity], 1.5)}:${minute}`,
    );
    const commonFields = {
      behaviourTypeId: pickItem(random, candidates, 1.6).id,
      polarity,
      occurredAt,
      note: !isWholeClass && random() < NOTE_PROBABILITY ? pickItem(random, NOTES[polarity]) : null,
      batchId: isWholeClass ? createId() : null,
      createdAt: new Date(occurredAt).toISOString(),
      editedAt: null,
    } as const;
    const studentIds = isWholeClass ? classStudentIds : [pickItem(random, classStudentIds, 1.4)];
    logs.push(...studentIds.map((studentId) => ({ id: createId(), studentId, ...commonFields })));
  }
  return logs.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}
