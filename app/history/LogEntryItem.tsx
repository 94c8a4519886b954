import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { GroupedListItem } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { formatStudentName } from '@/domain/student';
import { spacing } from '@/theme/metrics';

import type { LogListItem } from './listItems';
import { LogEntryRow, ROW_TEXT_INSET, type ListScope } from './LogEntryRow';

interface LogEntryItemProps extends LogListItem {
  scope: ListScope;
  isExpanded: boolean;
  onToggle(entryKey: string): void;
}

/** An entry in the card of its day. One log opens Log Edit; several expand to their students. */
export const LogEntryItem = memo(function LogEntryItem({
  entry,
  dayHeading,
  isLastOfDay,
  scope,
  isExpanded,
  onToggle,
}: LogEntryItemProps): ReactNode {
  const navigation = useNavigation();
  const isGroup = entry.logs.length > 1;

  function openLog(logId: string): void {
    navigation.navigate('LogEdit', { logId });
  }

  return (
    <View>
      {dayHeading !== null && (
        <View style={styles.heading}>
          <SectionLabel>{dayHeading}</SectionLabel>
        </View>
      )}
      <GroupedListItem isFirst={dayHeading !== null} isLast={isLastOfDay}>
        <LogEntryRow
          entry={entry}
          scope={scope}
          isExpanded={isGroup ? isExpanded : undefined}
          onPress={() => (isGroup ? onToggle(entry.key) : openLog(entry.logs[0].id))}
        />
        {isGroup &&
          isExpanded &&
          entry.logs.map((log) => (
            <Touchable
              key={log.id}
              label={`${formatStudentName(log)}, ${log.behaviourName}`}
              onPress={() => openLog(log.id)}
              style={styles.student}
            >
              <Typography style={styles.studentName}>{formatStudentName(log)}</Typography>
              <Icon name="chevron-forward" color="textSecondary" size={18} />
            </Touchable>
          ))}
      </GroupedListItem>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  studentName: { flex: 1, minWidth: 0 },
});
