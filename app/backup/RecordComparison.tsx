import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Typography } from '@/components/ui/Typography';
import { useToday } from '@/contexts/today';
import { countDocumentRecords, type BackupDocument, type RecordCounts } from '@/domain/backupFile';
import { formatNumber } from '@/domain/text';
import { LARGE_FONT_SCALE, spacing } from '@/theme/metrics';

import { formatBackupTime } from './backupText';

const ROWS: { label: string; field: keyof RecordCounts }[] = [
  { label: 'Classes', field: 'classCount' },
  { label: 'Students', field: 'studentCount' },
  { label: 'Logs', field: 'logCount' },
];

export interface RecordComparisonProps {
  document: BackupDocument;
  /** Null if the records on the phone cannot be read. */
  currentCounts: RecordCounts | null;
}

export function RecordComparison({ document, currentCounts }: RecordComparisonProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const labelStyle = hasLargeText ? styles.fullWidthLabel : styles.label;
  const backupCounts = countDocumentRecords(document);
  return (
    <Card>
      <View>
        <Typography variant="secondary" color="textSecondary">
          Backup made
        </Typography>
        <Typography variant="section">
          {formatBackupTime(new Date(document.exportedAt), today)}
        </Typography>
      </View>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {['This phone', 'Backup'].map((title) => (
          <Typography
            key={title}
            variant="captionStrong"
            color="textSecondary"
            style={styles.value}
          >
            {title}
          </Typography>
        ))}
      </View>
      {ROWS.map(({ label, field }) => {
        const currentText = currentCounts ? formatNumber(currentCounts[field]) : 'Unknown';
        const backupText = formatNumber(backupCounts[field]);
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${label}: ${currentText} on this phone, ${backupText} in the backup`}
            style={[styles.row, styles.separated]}
          >
            <Typography style={labelStyle}>{label}</Typography>
            <Typography color="textSecondary" isNumeric style={styles.value}>
              {currentText}
            </Typography>
            <Typography variant="bodyStrong" isNumeric style={styles.value}>
              {backupText}
            </Typography>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  separated: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: palette.surfaceVariant },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
}));
