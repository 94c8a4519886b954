import { addDays, differenceInMilliseconds, startOfDay } from 'date-fns';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/contexts/services';
import { TodayContext } from '@/contexts/today';
import { toCalendarDate } from '@/domain/wallClock';

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      const now = clock.getNow();
      setToday(toCalendarDate(now));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        updateToday,
        differenceInMilliseconds(startOfDay(addDays(now, 1)), now),
      );
    }

    updateToday();
    const unsubscribe = lifecycle.addForegroundListener(updateToday);
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
