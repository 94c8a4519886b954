import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, CountBadges } from '@/components/CountBadges';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { DateRange } from '@/domain/dateRange';
import { POLARITIES, type Polarity } from '@/domain/polarity';
import type { Summary } from '@/domain/summary';
import { getTopBehaviours, REPORT_TEXT, TOP_BEHAVIOUR_TITLES } from '@/reports/content';
import type { NamedCounts, ReportSection } from '@/reports/loadReport';
import type { ReportOptions } from '@/reports/request';
import { spacing } from '@/theme/metrics';

import { CategoriesCard } from '../insights/CategoriesCard';
import { CountBar } from '../insights/CountBar';
import { TotalsCard } from '../insights/TotalsCard';
import { TrendCard } from '../insights/TrendCard';

function CountRow({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Typography variant="secondary" style={styles.name}>
        {name}
      </Typography>
      {children}
    </View>
  );
}

function CountsCard({ title, rows }: { title: string; rows: NamedCounts[] }): ReactNode {
  return (
    <Card title={title}>
      {rows.map((row, index) => (
        <CountRow key={index} name={row.name}>
          <CountBadges counts={row} />
        </CountRow>
      ))}
    </Card>
  );
}

interface BehavioursCardProps {
  summary: Summary;
  polarity: Polarity;
  hasBars: boolean;
}

function BehavioursCard({ summary, polarity, hasBars }: BehavioursCardProps): ReactNode {
  const behaviours = getTopBehaviours(summary, polarity);
  const maxCount = Math.max(...summary.behaviours.map(({ count }) => count));
  return (
    <Card title={TOP_BEHAVIOUR_TITLES[polarity]}>
      {behaviours.map(({ behaviourTypeId, name, count }) => (
        <View key={behaviourTypeId} style={styles.behaviour}>
          <CountRow name={name}>
            <CountBadge polarity={polarity} count={count} />
          </CountRow>
          {hasBars && <CountBar counts={{ [polarity]: count }} maxCount={maxCount} />}
        </View>
      ))}
      {behaviours.length === 0 && (
        <Typography variant="secondary" color="textSecondary">
          {REPORT_TEXT.noBehaviours}
        </Typography>
      )}
    </Card>
  );
}

interface PreviewSummaryProps {
  section: ReportSection;
  options: ReportOptions;
  range: DateRange;
}

/** Has the blocks of the PDF's summary, in the same order. */
export function PreviewSummary({
  section: { kind, summary, studentTotals },
  options: { includeSummary, includeCharts },
  range,
}: PreviewSummaryProps): ReactNode {
  return (
    <>
      {includeSummary && <TotalsCard summary={summary} />}
      {includeCharts && <TrendCard weeks={summary.weeks} range={range} />}
      {includeCharts && <CategoriesCard categories={summary.categories} />}
      {(includeSummary || includeCharts) &&
        POLARITIES.map((polarity) => (
          <BehavioursCard
            key={polarity}
            summary={summary}
            polarity={polarity}
            hasBars={includeCharts}
          />
        ))}
      {includeSummary && !includeCharts && (
        <CountsCard title="Categories" rows={summary.categories} />
      )}
      {includeSummary && kind === 'class' && <CountsCard title="Students" rows={studentTotals} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  behaviour: { gap: spacing.xs },
});
