import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Typography } from '@/components/ui/Typography';
import { getPositivePercent, getTotalCount, POLARITIES, POLARITY_LABELS } from '@/domain/polarity';
import type { Summary } from '@/domain/summary';
import { formatCount, formatNumber } from '@/domain/text';
import { spacing } from '@/theme/metrics';

function describeTotals({ totals, wholeClassTotals }: Summary): string {
  const wholeClassCount = getTotalCount(wholeClassTotals);
  const wholeClassText = wholeClassCount === 0 ? 'none' : formatNumber(wholeClassCount);
  return `${formatCount(getTotalCount(totals), 'log')}, ${wholeClassText} from whole-class logs`;
}

export function TotalsCard({ summary }: { summary: Summary }): ReactNode {
  const { totals } = summary;
  return (
    <Card>
      <View style={styles.row}>
        <ProgressRing size="medium" percent={getPositivePercent(totals)} />
        <View style={styles.figures}>
          {POLARITIES.map((polarity) => (
            <View
              key={polarity}
              accessible
              role="group"
              aria-label={`${formatNumber(totals[polarity])} ${polarity}`}
              style={styles.figure}
            >
              <Typography variant="title" color={polarity} isNumeric>
                {formatNumber(totals[polarity])}
              </Typography>
              <Typography variant="secondary" color="textSecondary">
                {POLARITY_LABELS[polarity]}
              </Typography>
            </View>
          ))}
        </View>
      </View>
      <Typography variant="secondary" color="textSecondary">
        {describeTotals(summary)}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
