import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { radius, spacing } from '@/theme/metrics';

const ACTIONS = [
  { route: 'WholeClassLog', label: 'Whole class', icon: 'people' },
  { route: 'NewStudent', label: 'Add student', icon: 'person-add-outline' },
  { route: 'ClassSummary', label: 'Summary', icon: 'stats-chart-outline' },
  { route: 'Heatmap', label: 'Heatmap', icon: 'grid-outline' },
  { route: 'ReportBuilder', label: 'Report', icon: 'document-text-outline' },
] as const satisfies { route: string; label: string; icon: IconName }[];

/** Scrolls sideways when a narrow screen or large text leaves no room for all five actions. */
export function BoardActions({
  classId,
  hasStudents,
}: {
  classId: string;
  hasStudents: boolean;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {ACTIONS.map(({ route, label, icon }) => {
        const isPrimary = route === 'WholeClassLog';
        return (
          <Touchable
            key={route}
            label={label}
            disabled={isPrimary && !hasStudents}
            onPress={() => navigation.navigate(route, { classId })}
            style={[styles.action, isPrimary && styles.primaryAction]}
          >
            <Icon name={icon} color={isPrimary ? 'onPrimary' : 'primary'} size={20} />
            <Typography
              variant="captionStrong"
              color={isPrimary ? 'onPrimary' : 'text'}
              style={styles.label}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 5,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  primaryAction: { backgroundColor: palette.primary },
  label: { fontSize: 11, letterSpacing: -0.1 },
}));
