import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { useListProps } from '@/components/ui/Screen';
import { useToday } from '@/contexts/today';
import type { LogFilter } from '@/domain/logEntry';
import { useLogEntries } from '@/queries/logEntries';
import { spacing } from '@/theme/metrics';

import { buildListItems } from './listItems';
import { LogEntryItem } from './LogEntryItem';
import { getListScope } from './LogEntryRow';
import { useExpandedEntries } from './useExpandedEntries';

interface LogListProps {
  filter: LogFilter;
  /** Scrolls with the list, and shows in every state. Its children are spaced like cards. */
  header?: ReactNode;
  /** Shown under `header` when no log matches `filter`. */
  emptyState?: ReactNode;
}

/** The virtualised, paged list of logs by day, newest first. Its `Screen` needs `hasOwnList`. */
export function LogList({ filter, header, emptyState }: LogListProps): ReactNode {
  const listProps = useListProps();
  const today = useToday();
  const { expandedKeys, toggleEntry } = useExpandedEntries();
  const query = useLogEntries(filter);
  const { data: entries, isError, hasNextPage, isRefetching, refetch, fetchNextPage } = query;
  const items = useMemo(() => buildListItems(entries ?? [], today), [entries, today]);
  const scope = getListScope(filter);

  async function loadNextPage(): Promise<void> {
    // Waits for a refresh in progress. Cancelling it would leave the loaded pages outdated.
    if (isRefetching) await refetch({ cancelRefetch: false });
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      {...listProps}
      testID="logList"
      data={isError ? [] : items}
      keyExtractor={({ entry }) => entry.key}
      renderItem={({ item }) => (
        <View style={query.isPlaceholderData && styles.outdated}>
          <LogEntryItem
            {...item}
            scope={scope}
            isExpanded={expandedKeys.includes(item.entry.key)}
            onToggle={toggleEntry}
          />
        </View>
      )}
      ListHeaderComponent={<>{header}</>}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      initialNumToRender={14}
      windowSize={9}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  // The rows of the previous filter, while those of the current one load.
  outdated: { opacity: 0.4 },
});
