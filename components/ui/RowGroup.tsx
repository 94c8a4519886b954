import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { SectionLabel } from './SectionLabel';
import { Typography } from './Typography';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators. For a long list, use `GroupedListItem` in a `FlatList`. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rowCount = Children.toArray(children).length;
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View>
        {Children.map(Children.toArray(children), (row, index) => (
          <GroupedListItem isFirst={index === 0} isLast={index === rowCount - 1}>
            {row}
          </GroupedListItem>
        ))}
      </View>
      {footnote !== undefined && (
        <Typography variant="secondary" color="textSecondary">
          {footnote}
        </Typography>
      )}
    </View>
  );
}

interface GroupedListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws the part of a card that is behind one row. */
export function GroupedListItem({ isFirst, isLast, children }: GroupedListItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  group: { gap: spacing.sm },
  item: { backgroundColor: palette.surface },
  firstItem: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: palette.surfaceVariant },
}));
