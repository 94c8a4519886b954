import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { useToday } from '@/contexts/today';
import type { LogFilter } from '@/domain/logEntry';
import { useLatestEntries } from '@/queries/logEntries';

import { buildListItems } from './listItems';
import { LogEntryItem } from './LogEntryItem';
import { getListScope } from './LogEntryRow';
import { useExpandedEntries } from './useExpandedEntries';

interface LatestLogsProps {
  filter: LogFilter;
  /** A whole-class log counts as one entry. */
  entryCount: number;
}

/** The latest entries by day, for use inside a scroll view. Renders no rows without a match. */
export function LatestLogs({ filter, entryCount }: LatestLogsProps): ReactNode {
  const today = useToday();
  const { expandedKeys, toggleEntry } = useExpandedEntries();
  return (
    <QueryView query={useLatestEntries(filter, entryCount)}>
      {(entries) => (
        <View>
          {buildListItems(entries, today).map((item) => (
            <LogEntryItem
              key={item.entry.key}
              {...item}
              scope={getListScope(filter)}
              isExpanded={expandedKeys.includes(item.entry.key)}
              onToggle={toggleEntry}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
