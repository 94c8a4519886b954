import type { ReactNode } from 'react';

import { useToday } from '@/contexts/today';
import { validateDaySpan, type DaySpan } from '@/domain/dateRange';
import { getLaterDate } from '@/domain/wallClock';

import { DateTimeField } from './ui/DateTimeField';

interface CustomRangeFieldsProps {
  value: DaySpan;
  /** Also receives an invalid span: check it with `validateDaySpan` before use. */
  onChange(value: DaySpan): void;
}

export function CustomRangeFields({ value, onChange }: CustomRangeFieldsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <DateTimeField
        mode="date"
        label="From"
        value={value.firstDay}
        maximumDate={getLaterDate(value.firstDay, today)}
        onChange={(firstDay) => onChange({ ...value, firstDay })}
      />
      <DateTimeField
        mode="date"
        label="To"
        value={value.lastDay}
        maximumDate={getLaterDate(value.lastDay, today)}
        error={validateDaySpan(value)}
        onChange={(lastDay) => onChange({ ...value, lastDay })}
      />
    </>
  );
}
