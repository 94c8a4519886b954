import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadges } from '@/components/CountBadges';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { describeCounts } from '@/domain/polarity';
import { formatStudentName } from '@/domain/student';
import type { StudentTotals } from '@/domain/summary';
import { spacing } from '@/theme/metrics';

/** Unlike a `ListRow`, it moves the counts under a name that needs the whole line. */
function StudentTotalsRow({ student }: { student: StudentTotals }): ReactNode {
  const navigation = useNavigation();
  const name = formatStudentName(student);
  const status = student.archived ? 'Has left' : null;
  return (
    <Touchable
      label={[name, status, describeCounts(student)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.name}>
          <Typography>{name}</Typography>
          {status && (
            <Typography variant="secondary" color="textSecondary">
              {status}
            </Typography>
          )}
        </View>
        <CountBadges counts={student} />
      </View>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Touchable>
  );
}

export function StudentTotalsList({ students }: { students: StudentTotals[] }): ReactNode {
  return (
    <RowGroup title="Students">
      {students.map((student) => (
        <StudentTotalsRow key={student.id} student={student} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
