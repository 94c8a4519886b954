import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { joinDetails } from '@/domain/text';
import { formatCalendarDate, getCalendarDate, getTimeOfDay } from '@/domain/wallClock';
import { describeEntryStudents, REPORT_TEXT } from '@/reports/content';
import type { ReportLogEntry } from '@/reports/logEntries';
import { spacing } from '@/theme/metrics';

interface PreviewLogRowProps {
  entry: ReportLogEntry;
  showsStudents: boolean;
}

export function PreviewLogRow({ entry, showsStudents }: PreviewLogRowProps): ReactNode {
  const { occurredAt, polarity, behaviourName, categoryName, studentNames, note } = entry;
  const title = joinDetails([behaviourName, showsStudents && describeEntryStudents(entry)]);
  const details = joinDetails([
    formatCalendarDate(getCalendarDate(occurredAt), 'shortWeekday'),
    getTimeOfDay(occurredAt),
    categoryName,
    entry.isWholeClass && REPORT_TEXT.groupLog,
  ]);
  const names = studentNames.length > 1 ? studentNames.join(', ') : null;
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([title, polarity, details, names, note])}
      style={styles.row}
    >
      <Icon name={POLARITY_ICONS[polarity]} color={polarity} size={20} />
      <View style={styles.text}>
        <Typography variant="secondaryStrong">{title}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {details}
        </Typography>
        {names !== null && (
          <Typography variant="caption" color="textSecondary">
            {names}
          </Typography>
        )}
        {note !== null && <Typography variant="secondary">{note}</Typography>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
