import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useRangeSelection, type RangeSelection } from '@/components/hooks/useRangeSelection';
import { PlusBadge } from '@/components/PlusBadge';
import { PolarityFilter } from '@/components/PolarityFilter';
import { QueryView } from '@/components/QueryView';
import { RangeSelector } from '@/components/RangeSelector';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import type { Polarity } from '@/domain/polarity';
import type { LogScope } from '@/domain/summary';
import { useHeatmap } from '@/queries/heatmap';

import { HeatmapCards } from './HeatmapCards';

interface UnlockedHeatmapProps {
  scope: LogScope;
  /** Names the class or the student. */
  subject: string;
}

function FilteredHeatmap({
  scope,
  subject,
  selection,
}: UnlockedHeatmapProps & { selection: RangeSelection }): ReactNode {
  const navigation = useNavigation();
  const [polarity, setPolarity] = useState<Polarity | null>(null);
  const filter = { ...scope, range: selection.range, polarity };
  const heatmapQuery = useHeatmap(filter);

  function clearFilters(): void {
    setPolarity(null);
    selection.selectPreset('allTime');
  }

  return (
    <>
      <RangeSelector selection={selection} />
      <PolarityFilter value={polarity} onChange={setPolarity} />
      <QueryView query={heatmapQuery}>
        {(heatmap) =>
          heatmap.busiestCells.length === 0 ? (
            <StateMessage
              icon="grid-outline"
              title={polarity ? `No ${polarity} logs in these dates` : 'No logs in these dates'}
              message="Choose other dates, or see everything you’ve logged."
            >
              <Button label="Show all logs" variant="secondary" onPress={clearFilters} />
            </StateMessage>
          ) : (
            <>
              <HeatmapCards
                heatmap={heatmap}
                polarity={polarity}
                onSelect={(slot) =>
                  navigation.navigate('HeatmapLogs', { subject, filter: { ...filter, slot } })
                }
              />
              <Typography variant="secondary" color="textSecondary">
                Tap a square to see its logs.
                {!scope.studentId && ' A whole-class log counts once for each student.'}
              </Typography>
            </>
          )
        }
      </QueryView>
    </>
  );
}

export function UnlockedHeatmap({ scope, subject }: UnlockedHeatmapProps): ReactNode {
  const navigation = useNavigation();
  const selectionQuery = useRangeSelection(scope);
  return (
    <Screen title="Heatmap" subtitle={subject} actions={<PlusBadge />}>
      <QueryView query={selectionQuery}>
        {(selection) =>
          selection.hasLogs ? (
            <FilteredHeatmap scope={scope} subject={subject} selection={selection} />
          ) : (
            <StateMessage
              icon="grid-outline"
              title="No logs yet"
              message="Once you’ve logged some behaviour, this shows the days and times it clusters."
            >
              <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
            </StateMessage>
          )
        }
      </QueryView>
    </Screen>
  );
}
