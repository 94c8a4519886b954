import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { MAX_PRAISE_BATCH_SIZE, PRAISE_WINDOW_DAYS } from '@/domain/praise';
import { formatStudentName, type Student } from '@/domain/student';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme/metrics';

const TITLE = 'No praise lately';

export function NoPraiseCard({ students }: { students: Student[] }): ReactNode {
  const navigation = useNavigation();
  if (students.length === 0) {
    return (
      <Card title={TITLE}>
        <View style={styles.message}>
          <IconTile name="checkmark" tone="positive" />
          <Typography variant="secondary" color="textSecondary" style={styles.messageText}>
            Nobody. Everyone has had a positive log in the last {PRAISE_WINDOW_DAYS} days.
          </Typography>
        </View>
      </Card>
    );
  }
  return (
    <Card
      title={TITLE}
      accessory={<Badge label={formatCount(students.length, 'student')} tone="neutral" />}
    >
      <Typography variant="secondary" color="textSecondary">
        Nothing positive in the last {PRAISE_WINDOW_DAYS} days, apart from logs for more than{' '}
        {MAX_PRAISE_BATCH_SIZE} students at once. Tap a name to log something.
      </Typography>
      <View style={styles.chips}>
        {students.map((student) => (
          <Chip
            key={student.id}
            icon={POLARITY_ICONS.positive}
            label={formatStudentName(student)}
            onPress={() =>
              navigation.navigate('LogSheet', {
                classId: student.classId,
                studentId: student.id,
                polarity: 'positive',
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  messageText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
