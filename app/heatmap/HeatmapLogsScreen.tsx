import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { formatDateRange } from '@/domain/dateRange';
import { formatHourSpan, formatPluralWeekday } from '@/domain/heatmap';
import { POLARITY_LABELS } from '@/domain/polarity';
import { joinDetails } from '@/domain/text';

import { LogList } from '../history/LogList';
import type { ScreenProps } from '../navigation';

/** The day list of one cell. */
export function HeatmapLogsScreen({ navigation, route }: ScreenProps<'HeatmapLogs'>): ReactNode {
  const { subject, filter } = route.params;
  const kind = filter.polarity ? POLARITY_LABELS[filter.polarity] : 'All';
  return (
    <Screen
      title={formatPluralWeekday(filter.slot.weekday)}
      subtitle={joinDetails([formatHourSpan(filter.slot.hour), subject])}
      hasOwnList
    >
      <LogList
        filter={filter}
        header={
          <Typography variant="secondary" color="textSecondary">
            {joinDetails([`${kind} logs`, formatDateRange(filter.range)])}
          </Typography>
        }
        emptyState={
          <StateMessage
            icon="grid-outline"
            title="No logs at this time"
            message="The logs that were here have been changed or deleted."
          >
            <Button label="Back to the heatmap" variant="secondary" onPress={navigation.goBack} />
          </StateMessage>
        }
      />
    </Screen>
  );
}
