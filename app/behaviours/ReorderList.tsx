import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { POLARITY_ICONS } from '@/components/polarityIcons';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useListProps } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { LibraryTable } from '@/database/behaviours';
import type { Polarity } from '@/domain/polarity';
import { useReorderRows } from '@/queries/behaviours';
import { radius, spacing } from '@/theme/metrics';

const DRAG_DELAY_MS = 150;
/** Above zero, so that the list's pan leaves scrolling and the system's back gesture alone. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface Row {
  id: string;
  name: string;
  polarity?: Polarity;
}

/** Shows each move at once, and returns to the stored order if the write fails. */
export function ReorderList({
  table,
  storedRows,
}: {
  table: LibraryTable;
  storedRows: Row[];
}): ReactNode {
  const styles = useStyles();
  const listProps = useListProps();
  const showSaveError = useShowSaveError();
  const reorderRows = useReorderRows();
  const [rows, setRows] = useState(storedRows);

  function moveRow(fromIndex: number, toIndex: number): void {
    const moved = rows[fromIndex];
    if (!moved || fromIndex === toIndex) return;
    const reordered = rows.filter((row) => row !== moved);
    reordered.splice(toIndex, 0, moved);
    setRows(reordered);
    reorderRows
      .mutateAsync({ table, orderedIds: reordered.map(({ id }) => id), movedId: moved.id })
      .catch(() => {
        setRows(storedRows);
        showSaveError();
      });
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<Row>): ReactNode {
    const index = rows.indexOf(item);
    return (
      <View style={styles.cell}>
        <View style={[styles.row, isActive && styles.activeRow]}>
          <Touchable
            label={`${item.name}, hold to drag`}
            onLongPress={drag}
            delayLongPress={DRAG_DELAY_MS}
            style={styles.handle}
          >
            <Icon name="reorder-three" color="textSecondary" />
            {item.polarity && (
              <Icon name={POLARITY_ICONS[item.polarity]} color={item.polarity} size={18} />
            )}
            <Typography style={styles.name}>{item.name}</Typography>
          </Touchable>
          <IconButton
            icon="arrow-up"
            label={`Move up ${item.name}`}
            disabled={index === 0}
            onPress={() => moveRow(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move down ${item.name}`}
            disabled={index === rows.length - 1}
            onPress={() => moveRow(index, index + 1)}
          />
        </View>
      </View>
    );
  }

  return (
    <DraggableFlatList
      {...listProps}
      containerStyle={styles.list}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({ from, to }) => moveRow(from, to)}
      ListFooterComponent={
        <Typography variant="secondary" color="textSecondary">
          Hold and drag a row, or use the arrows. You’ll see this order when you log.
        </Typography>
      }
    />
  );
}

const useStyles = createStyles((palette) => ({
  list: { flex: 1 },
  cell: { paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  activeRow: { boxShadow: `0 4px 16px ${palette.shadow}` },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  name: { flex: 1 },
}));
