import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useListProps } from '@/components/ui/Screen';
import type { BoardStudent } from '@/database/todayCounts';
import { spacing } from '@/theme/metrics';

import { StudentTile } from './StudentTile';

const MIN_TILE_WIDTH = 100;
const MAX_COLUMN_COUNT = 6;
/** Lets the last row scroll clear of the toast. */
const TOAST_CLEARANCE = 64;

interface StudentGridProps extends Omit<ComponentProps<typeof StudentTile>, 'student'> {
  students: BoardStudent[];
  header: ReactNode;
  footer: ReactNode;
  emptyState: ReactElement;
}

export function StudentGrid({
  students,
  header,
  footer,
  emptyState,
  ...tileProps
}: StudentGridProps): ReactNode {
  const listProps = useListProps();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.gutter + spacing.sm;
  const columnWidth = MIN_TILE_WIDTH * Math.max(1, fontScale) + spacing.sm;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(rowWidth / columnWidth)));

  return (
    <FlatList
      {...listProps}
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={students}
      // On Android, clipping detaches tiles that a gesture is still moving.
      removeClippedSubviews={false}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      renderItem={({ item }) => (
        <View
          style={[
            styles.cell,
            columnCount > 1 && [styles.columnCell, { width: `${100 / columnCount}%` }],
          ]}
        >
          <StudentTile student={item} {...tileProps} />
        </View>
      )}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<>{footer}</>}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  cell: { paddingBottom: spacing.sm },
  columnCell: { paddingHorizontal: spacing.xs },
  footer: { paddingBottom: TOAST_CLEARANCE },
});
