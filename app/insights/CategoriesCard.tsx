import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';

import { CountBadges } from '@/components/CountBadges';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/contexts/palette';
import { describeCounts, getTotalCount, sumCounts } from '@/domain/polarity';
import type { CategoryCounts } from '@/domain/summary';
import { formatCount, formatNumber } from '@/domain/text';
import { getCategoryColor } from '@/theme/categoryColors';
import { spacing } from '@/theme/metrics';

import { CountBar } from './CountBar';

const DONUT_RADIUS = 46;
const DONUT_INNER_RADIUS = 31;

/** With less room than this beside the donut, the rows wrap under it. */
const MIN_ROWS_WIDTH = 190;

function CategoryDonut({ categories }: { categories: CategoryCounts[] }): ReactNode {
  const palette = usePalette();
  const logCount = getTotalCount(sumCounts(categories));
  const descriptions = categories.map(
    (category) => `${category.name}, ${formatCount(getTotalCount(category), 'log')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Logs by category. ${descriptions.join('. ')}`}
      style={styles.donut}
    >
      <PieChart
        donut
        data={categories.map((category, index) => ({
          value: getTotalCount(category),
          color: getCategoryColor(palette, index),
        }))}
        radius={DONUT_RADIUS}
        innerRadius={DONUT_INNER_RADIUS}
        innerCircleColor={palette.surface}
        strokeColor={palette.surface}
        strokeWidth={categories.length > 1 ? 2 : 0}
        centerLabelComponent={() => (
          <>
            <Typography variant="secondaryStrong" isCentered maxFontSizeMultiplier={1.15}>
              {formatNumber(logCount)}
            </Typography>
            <Typography
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.15}
            >
              {logCount === 1 ? 'log' : 'logs'}
            </Typography>
          </>
        )}
      />
    </View>
  );
}

export function CategoriesCard({ categories }: { categories: CategoryCounts[] }): ReactNode {
  const palette = usePalette();
  const maxCount = Math.max(...categories.map(getTotalCount));
  return (
    <Card title="Categories">
      <View style={styles.content}>
        <CategoryDonut categories={categories} />
        <View style={styles.rows}>
          {categories.map((category, index) => (
            <View
              key={category.categoryId}
              accessible
              role="group"
              aria-label={`${category.name}, ${describeCounts(category)}`}
              style={styles.row}
            >
              <View style={styles.rowText}>
                <View style={styles.legend}>
                  <View
                    style={[styles.swatch, { backgroundColor: getCategoryColor(palette, index) }]}
                  />
                  <Typography variant="secondary" style={styles.name}>
                    {category.name}
                  </Typography>
                </View>
                <CountBadges counts={category} />
              </View>
              <CountBar counts={category} maxCount={maxCount} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  donut: { pointerEvents: 'none' },
  rows: { flexGrow: 1, flexBasis: MIN_ROWS_WIDTH, gap: spacing.md },
  row: { gap: 6 },
  rowText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  legend: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flexShrink: 1 },
});
