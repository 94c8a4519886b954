import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/contexts/palette';
import type { WeekCounts } from '@/domain/summary';
import { formatNumber } from '@/domain/text';
import { AXIS_SECTION_COUNT, getAxisMaximum, getWeekLabels } from '@/domain/trendAxis';
import { typography } from '@/theme/typography';

export const NEGATIVE_LINE_DASHES = [5, 4];

const PLOT_HEIGHT = 112;
const PLOT_INSET = 10;
const DIGIT_WIDTH = 8;
const WEEK_LABEL_WIDTH = 64;
/** Weeks closer than this are drawn without markers, which would merge. */
const MIN_MARKER_SPACING = 12;

interface TrendChartProps {
  /** At least one. */
  weeks: WeekCounts[];
  width: number;
}

/** Fits all of `weeks` into `width`. Axis text keeps its size: the card lists the same numbers. */
export function TrendChart({ weeks, width }: TrendChartProps): ReactNode {
  const palette = usePalette();
  const maxValue = getAxisMaximum(weeks);
  const axisWidth = (formatNumber(maxValue).length + 1) * DIGIT_WIDTH;
  const plotWidth = width - axisWidth;
  const lineWidth = plotWidth - 2 * PLOT_INSET;
  const weekSpacing = lineWidth / Math.max(1, weeks.length - 1);
  const firstWeekOffset = weeks.length === 1 ? plotWidth / 2 : PLOT_INSET;
  const hasMarkers = weekSpacing >= MIN_MARKER_SPACING;
  const labels = getWeekLabels(weeks, Math.max(1, Math.floor(plotWidth / WEEK_LABEL_WIDTH)));

  function getLabelOffset(weekIndex: number): number {
    const center = axisWidth + firstWeekOffset + weekIndex * weekSpacing;
    return center - WEEK_LABEL_WIDTH / 2;
  }

  return (
    <View style={styles.chart}>
      <LineChart
        // The library moves its markers, but not its lines, when only the width changes.
        key={width}
        data={weeks.map(({ positive }) => ({ value: positive }))}
        data2={weeks.map(({ negative }) => ({ value: negative }))}
        color1={palette.positive}
        color2={palette.negative}
        dataPointsColor1={palette.positive}
        dataPointsColor2={palette.negative}
        dataPointsRadius1={4}
        dataPointsRadius2={3}
        hideDataPoints={!hasMarkers}
        strokeDashArray2={NEGATIVE_LINE_DASHES}
        strokeLinecap="round"
        thickness={2}
        height={PLOT_HEIGHT}
        width={plotWidth}
        spacing={weekSpacing}
        initialSpacing={firstWeekOffset}
        endSpacing={0}
        disableScroll
        maxValue={maxValue}
        noOfSections={AXIS_SECTION_COUNT}
        showFractionalValues={false}
        formatYLabel={(label) => formatNumber(Number(label))}
        yAxisLabelWidth={axisWidth}
        yAxisTextStyle={{ ...typography.caption, color: palette.textSecondary }}
        yAxisThickness={0}
        xAxisColor={palette.outline}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={palette.outline}
        allowFontScaling={false}
      />
      <View style={styles.weekLabels}>
        {labels.map(({ index, text }) => (
          <Typography
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            allowFontScaling={false}
            style={[styles.weekLabel, { left: getLabelOffset(index) }]}
          >
            {text}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  weekLabels: { height: typography.caption.lineHeight },
  weekLabel: { position: 'absolute', width: WEEK_LABEL_WIDTH },
});
