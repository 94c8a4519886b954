import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ClassOverview } from '@/database/todayCounts';
import { getPositivePercent, getTotalCount } from '@/domain/polarity';
import { formatGrade } from '@/domain/schoolClass';
import { formatCount, joinDetails } from '@/domain/text';
import { spacing } from '@/theme/metrics';

export function ClassCard({ overview }: { overview: ClassOverview }): ReactNode {
  const navigation = useNavigation();
  const logCount = getTotalCount(overview);
  const percent = getPositivePercent(overview);
  const details = joinDetails([
    formatGrade(overview.grade),
    formatCount(overview.studentCount, 'student'),
  ]);
  const activity = `${logCount > 0 ? formatCount(logCount, 'log') : 'No logs'} today`;
  const openEditor = (): void => navigation.navigate('EditClass', { classId: overview.id });

  return (
    <Touchable
      label={`${overview.name}, ${details}, ${activity}${percent === null ? '' : `, ${percent}% positive`}`}
      onPress={() => navigation.navigate('ClassBoard', { classId: overview.id })}
      onLongPress={openEditor}
      accessibilityActions={[{ name: 'longpress', label: 'Edit class' }]}
      onAccessibilityAction={openEditor}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <Typography variant="section">{overview.name}</Typography>
          <Typography variant="secondary" color="textSecondary">
            {details}
          </Typography>
          <Typography variant="secondary" color={logCount > 0 ? 'primary' : 'textSecondary'}>
            {activity}
          </Typography>
        </View>
        {percent !== null && <ProgressRing size="small" percent={percent} />}
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
