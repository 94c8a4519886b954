import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { CountBadges } from '@/components/CountBadges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/contexts/palette';
import { getFirstDay, type DateRange } from '@/domain/dateRange';
import { describeCounts, POLARITIES, POLARITY_LABELS } from '@/domain/polarity';
import type { WeekCounts } from '@/domain/summary';
import { formatCount } from '@/domain/text';
import { formatCalendarDate } from '@/domain/wallClock';
import { spacing } from '@/theme/metrics';

import { NEGATIVE_LINE_DASHES, TrendChart } from './TrendChart';

/** Three years. More would leave under two points of width per week on a phone. */
const MAX_WEEK_COUNT = 156;

/** Replaced at the first layout. It only keeps the height of the card from changing. */
const INITIAL_CHART_WIDTH = 240;

/** A range that starts after a Monday counts only part of its first week. */
function formatWeek({ weekStart }: WeekCounts, range: DateRange): string {
  const label = `Week of ${formatCalendarDate(weekStart, 'dayMonthYear')}`;
  const firstDay = getFirstDay(range);
  return weekStart < firstDay
    ? `${label} (from ${formatCalendarDate(firstDay, 'dayMonth')})`
    : label;
}

function describeWeek(week: WeekCounts, range: DateRange): string {
  return `${formatWeek(week, range)}, ${describeCounts(week)}`;
}

function describeTrend(weeks: WeekCounts[], range: DateRange): string {
  const outerWeeks = weeks.filter((_, index) => index === 0 || index === weeks.length - 1);
  return [
    `Line chart of ${formatCount(weeks.length, 'week')}`,
    ...outerWeeks.map((week) => describeWeek(week, range)),
  ].join('. ');
}

function Legend(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.legend}>
      {POLARITIES.map((polarity) => (
        <View key={polarity} style={styles.legendItem}>
          <Svg width={14} height={2}>
            <Line
              x2={14}
              y1={1}
              y2={1}
              stroke={palette[polarity]}
              strokeWidth={2}
              strokeDasharray={polarity === 'negative' ? NEGATIVE_LINE_DASHES : undefined}
            />
          </Svg>
          <Typography variant="captionStrong" color={polarity}>
            {POLARITY_LABELS[polarity]}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export function TrendCard({ weeks, range }: { weeks: WeekCounts[]; range: DateRange }): ReactNode {
  const [chartWidth, setChartWidth] = useState(INITIAL_CHART_WIDTH);
  const [showsNumbers, setShowsNumbers] = useState(false);
  const visibleWeeks = weeks.slice(-MAX_WEEK_COUNT);
  return (
    <Card title="Weekly trend" accessory={<Legend />}>
      <View
        accessible
        role="img"
        aria-label={describeTrend(visibleWeeks, range)}
        // A screen that is covered by another can report a width of 0.
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width || chartWidth)}
      >
        <TrendChart weeks={visibleWeeks} width={chartWidth} />
      </View>
      {weeks.length > MAX_WEEK_COUNT && (
        <Typography variant="secondary" color="textSecondary">
          The trend shows the last three years of these dates.
        </Typography>
      )}
      <Button
        label={showsNumbers ? 'Hide weekly numbers' : 'Show weekly numbers'}
        variant="plain"
        isCompact
        onPress={() => setShowsNumbers(!showsNumbers)}
        style={styles.toggle}
      />
      {showsNumbers &&
        [...visibleWeeks].reverse().map((week) => (
          <View
            key={week.weekStart}
            accessible
            role="group"
            aria-label={describeWeek(week, range)}
            style={styles.week}
          >
            <Typography variant="secondary" style={styles.weekName}>
              {formatWeek(week, range)}
            </Typography>
            <CountBadges counts={week} />
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  toggle: { marginVertical: -spacing.sm },
  week: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  weekName: { flex: 1 },
});
