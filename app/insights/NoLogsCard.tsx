import type { ReactNode } from 'react';

import type { RangeSelection } from '@/components/hooks/useRangeSelection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StateMessage } from '@/components/ui/StateMessage';

interface NoLogsCardProps {
  selection: RangeSelection;
  /** The button that leads to the first log. */
  firstLogAction: ReactNode;
}

/** The empty state of a summary, for a scope without logs or for a range without logs. */
export function NoLogsCard({ selection, firstLogAction }: NoLogsCardProps): ReactNode {
  return (
    <Card>
      {selection.hasLogs ? (
        <StateMessage
          icon="calendar-outline"
          title="No logs in these dates"
          message="Choose other dates, or look at everything."
        >
          <Button label="Show all time" onPress={() => selection.selectPreset('allTime')} />
        </StateMessage>
      ) : (
        <StateMessage
          icon="stats-chart-outline"
          title="No logs yet"
          message="Totals and trends appear here after the first log."
        >
          {firstLogAction}
        </StateMessage>
      )}
    </Card>
  );
}
