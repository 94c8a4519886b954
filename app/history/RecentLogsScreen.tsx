import { useState, type ReactNode } from 'react';

import { PolarityFilter } from '@/components/PolarityFilter';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Polarity } from '@/domain/polarity';
import { useHomeOverview } from '@/queries/classes';

import type { ScreenProps } from '../navigation';
import { ClassFilter } from './ClassFilter';
import { LogList } from './LogList';
import { SearchField } from './SearchField';
import { useDebouncedValue } from './useDebouncedValue';

const TITLE = 'Recent logs';
const SEARCH_DELAY_MS = 250;

export function RecentLogsScreen({ navigation }: ScreenProps<'RecentLogs'>): ReactNode {
  const overviewQuery = useHomeOverview();
  const [classId, setClassId] = useState<string>();
  const [polarity, setPolarity] = useState<Polarity | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  function clearFilters(): void {
    setClassId(undefined);
    setPolarity(null);
    setSearchText('');
  }

  const emptyState =
    classId || polarity || search ? (
      <StateMessage
        icon="search-outline"
        title="No logs match"
        message="Try a different search or filter."
      >
        <Button label="Show all logs" variant="secondary" onPress={clearFilters} />
      </StateMessage>
    ) : (
      <StateMessage
        icon="time-outline"
        title="No logs yet"
        message="Open a class and swipe a student. What you log will show here."
      >
        <Button label="Go to your classes" onPress={navigation.goBack} />
      </StateMessage>
    );

  return (
    <QueryScreen title={TITLE} query={overviewQuery}>
      {(overview) => (
        <Screen title={TITLE} hasOwnList>
          <LogList
            filter={{ classId, polarity, search }}
            emptyState={emptyState}
            header={
              <>
                <SearchField value={searchText} onChangeText={setSearchText} />
                <ClassFilter overview={overview} classId={classId} onChange={setClassId} />
                <PolarityFilter value={polarity} onChange={setPolarity} />
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
