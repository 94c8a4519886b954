import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { LogEntry, LogFilter } from '@/domain/logEntry';
import { formatStudentName } from '@/domain/student';
import { formatCount, joinDetails } from '@/domain/text';
import { getTimeOfDay } from '@/domain/wallClock';
import { spacing } from '@/theme/metrics';

const ICON_SIZE = 22;
const MAX_NOTE_LINES = 3;

/** The distance from the edge of the card to the text of a row. */
export const ROW_TEXT_INSET = spacing.lg + ICON_SIZE + spacing.md;

/** What all entries of a list have in common, and so no row repeats. */
export type ListScope = 'student' | 'class' | 'allClasses';

export function getListScope({ classId, studentId }: LogFilter): ListScope {
  if (studentId) return 'student';
  return classId ? 'class' : 'allClasses';
}

function formatTitle({ logs }: LogEntry): string {
  const [{ behaviourName, batchSize }] = logs;
  if (logs.length === 1) return behaviourName;
  const total = formatCount(batchSize, 'student');
  return joinDetails([
    behaviourName,
    logs.length < batchSize ? `${logs.length} of ${total}` : total,
  ]);
}

function formatDetails({ logs }: LogEntry, scope: ListScope): string {
  const [log] = logs;
  return joinDetails([
    logs.length === 1 && scope !== 'student' && formatStudentName(log),
    scope === 'allClasses' && log.className,
    logs.length === 1 && log.batchId !== null && 'Group log',
  ]);
}

interface LogEntryRowProps {
  entry: LogEntry;
  scope: ListScope;
  /** Undefined for an entry of one log. */
  isExpanded: boolean | undefined;
  onPress(): void;
}

export function LogEntryRow({ entry, scope, isExpanded, onPress }: LogEntryRowProps): ReactNode {
  const [{ polarity, occurredAt, note }] = entry.logs;
  const title = formatTitle(entry);
  const details = formatDetails(entry, scope);
  const time = getTimeOfDay(occurredAt);
  return (
    <Touchable
      label={[title, time, details, note, polarity].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={POLARITY_ICONS[polarity]} color={polarity} size={ICON_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Typography variant="bodyStrong" style={styles.lineText}>
            {title}
          </Typography>
          <Typography variant="secondary" color="textSecondary" isNumeric>
            {time}
          </Typography>
        </View>
        {details !== '' && (
          <View style={styles.line}>
            <Typography variant="secondary" color="textSecondary" style={styles.lineText}>
              {details}
            </Typography>
            {isExpanded !== undefined && (
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" size={18} />
            )}
          </View>
        )}
        {note !== null && (
          <Typography variant="secondary" numberOfLines={MAX_NOTE_LINES}>
            {note}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  lineText: { flex: 1, minWidth: 0 },
});
