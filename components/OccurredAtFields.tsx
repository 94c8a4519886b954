import type { ReactNode } from 'react';

import { useToday } from '@/contexts/today';
import {
  combineDateAndTime,
  getCalendarDate,
  getTimeOfDay,
  type WallClock,
} from '@/domain/wallClock';

import { DateTimeField } from './ui/DateTimeField';

interface OccurredAtFieldsProps {
  value: WallClock;
  error?: string;
  onChange(value: WallClock): void;
}

export function OccurredAtFields({ value, error, onChange }: OccurredAtFieldsProps): ReactNode {
  const today = useToday();
  const date = getCalendarDate(value);
  const time = getTimeOfDay(value);
  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        value={date}
        maximumDate={date > today ? date : today}
        onChange={(newDate) => onChange(combineDateAndTime(newDate, time))}
      />
      <DateTimeField
        mode="time"
        label="Time"
        value={time}
        error={error}
        onChange={(newTime) => onChange(combineDateAndTime(date, newTime))}
      />
    </>
  );
}
