import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GroupedListItem } from '@/components/ui/RowGroup';
import { useListProps } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { getTotalCount } from '@/domain/polarity';
import { REPORT_TEXT } from '@/reports/content';
import type { Report, ReportSection } from '@/reports/loadReport';
import { spacing } from '@/theme/metrics';

import { PreviewCover } from './PreviewCover';
import { PreviewLogRow } from './PreviewLogRow';
import { PreviewSummary } from './PreviewSummary';

interface SectionPreviewProps {
  report: Report;
  section: ReportSection;
}

/** Shows one section of `report`, from the cover to the footer. */
export function SectionPreview({ report, section }: SectionPreviewProps): ReactNode {
  const { kind, summary, logEntries } = section;
  return (
    <FlatList
      {...useListProps()}
      data={logEntries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <GroupedListItem isFirst={index === 0} isLast={index === logEntries.length - 1}>
          <PreviewLogRow entry={item} showsStudents={kind === 'class'} />
        </GroupedListItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <PreviewCover report={report} section={section} />
          {getTotalCount(summary.totals) > 0 ? (
            <PreviewSummary section={section} options={report.options} range={report.range} />
          ) : (
            <Card>
              <Typography isCentered style={styles.emptyMessage}>
                {REPORT_TEXT.emptyPeriod}
              </Typography>
            </Card>
          )}
          {logEntries.length > 0 && <SectionLabel>Logs</SectionLabel>}
        </View>
      }
      ListFooterComponent={
        report.hasUpgradeFooter ? (
          <Typography variant="caption" color="textSecondary" isCentered style={styles.footer}>
            {REPORT_TEXT.upgradeFooter}
          </Typography>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  emptyMessage: { paddingVertical: spacing.xl },
  footer: { marginTop: spacing.lg },
});
