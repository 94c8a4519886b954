import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import {
  formatHour,
  formatLogCount,
  formatShortWeekday,
  formatTimeSlot,
  type Heatmap,
  type TimeSlot,
} from '@/domain/heatmap';
import type { Polarity } from '@/domain/polarity';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';

import { HeatmapDrawing, type CellSize } from './HeatmapDrawing';

const MAX_TEXT_SCALE = 2;

export interface HeatmapGridProps {
  heatmap: Heatmap;
  polarity: Polarity | null;
  /** Without it the cells are not controls. */
  onSelect?(slot: TimeSlot): void;
}

/** Lies over the drawing, since SVG shapes have no pressed state and no button role. */
function CellButtons({
  heatmap,
  polarity,
  cellSize,
  onSelect,
}: Required<HeatmapGridProps> & { cellSize: CellSize }): ReactNode {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      {heatmap.rows.map((row) => (
        <View key={row.hour} style={styles.row}>
          {row.cells.map(({ logCount, ...slot }) => (
            <Touchable
              key={slot.weekday}
              label={`${formatTimeSlot(slot)}, ${formatLogCount(logCount, polarity)}`}
              disabled={logCount === 0}
              onPress={() => onSelect(slot)}
              style={cellSize}
            >
              {({ pressed }) => pressed && <View style={styles.pressedCell} />}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The columns scroll sideways when they do not fit at the minimum touch size. */
export function HeatmapGrid({ heatmap, polarity, onSelect }: HeatmapGridProps): ReactNode {
  const styles = useStyles();
  const [availableWidth, setAvailableWidth] = useState(0);
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const minCellSize = MIN_TOUCH_SIZE * Math.max(1, textScale);
  const cellSize = {
    width: Math.max(minCellSize, Math.floor(availableWidth / heatmap.weekdays.length)),
    height: minCellSize,
  };
  const isScrollable =
    availableWidth > 0 && cellSize.width * heatmap.weekdays.length > availableWidth;

  return (
    <Card style={styles.card}>
      {isScrollable && (
        <Typography variant="caption" color="textSecondary" isCentered>
          Swipe sideways for more days
        </Typography>
      )}
      <View style={styles.row}>
        <View aria-hidden style={styles.hours}>
          {heatmap.rows.map(({ hour }) => (
            <View key={hour} style={[styles.hour, { height: cellSize.height }]}>
              <Typography variant="caption" color="textSecondary" isNumeric>
                {formatHour(hour)}
              </Typography>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          persistentScrollbar
          onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
        >
          <View>
            <View aria-hidden style={[styles.row, styles.weekdays]}>
              {heatmap.weekdays.map((weekday) => (
                <Typography
                  key={weekday}
                  variant="captionStrong"
                  color="textSecondary"
                  isCentered
                  style={{ width: cellSize.width }}
                >
                  {formatShortWeekday(weekday)}
                </Typography>
              ))}
            </View>
            <View>
              <View aria-hidden>
                <HeatmapDrawing {...{ heatmap, polarity, cellSize, textScale }} />
              </View>
              {onSelect && <CellButtons {...{ heatmap, polarity, cellSize, onSelect }} />}
            </View>
          </View>
        </ScrollView>
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  // Five columns of the minimum touch size fit a window of 320 points.
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: 10 },
  row: { flexDirection: 'row' },
  hours: { justifyContent: 'flex-end', paddingRight: spacing.xs },
  hour: { justifyContent: 'center' },
  weekdays: { paddingBottom: spacing.xs },
  pressedCell: {
    flex: 1,
    borderRadius: radius.badge,
    backgroundColor: palette.surface,
    opacity: 0.5,
  },
}));
