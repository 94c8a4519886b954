import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { useListProps } from '@/components/ui/Screen';
import { useToday } from '@/contexts/today';
import type { LogFilter } from '@/domain/logEntry';
import { useLogEntries } from '@/queries/logEntries';
import { spacing } from '@/theme/metrics';

import { buildListItems } from './listItems';
import { LogEntryItem } from './LogEntryItem';
import { getListScope } from './LogEntryRow';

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
  const query = useLogEntries(filter);
  const { data: entries, isError, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => buildListItems(entries ?? [], today), [entries, today]);
  const scope = getListScope(filter);

  function loadNextPage(): void {
    // A next-page fetch would cancel a refresh and leave the loaded pages outdated.
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return (
    <FlatList
      {...listProps}
      testID="logList"
      data={isError ? [] : items}
      keyExtractor={({ entry }) => entry.key}
      renderItem={({ item }) => <LogEntryItem {...item} scope={scope} />}
      ListHeaderComponent={<>{header}</>}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      initialNumToRender={14}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
