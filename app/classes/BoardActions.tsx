import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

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

/** Below this width, five actions fit in one row only with each word on its own line. */
const SINGLE_LINE_MIN_WIDTH = 388;

export function BoardActions({
  classId,
  hasStudents,
}: {
  classId: string;
  hasStudents: boolean;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < SINGLE_LINE_MIN_WIDTH;
  return (
    <View style={styles.bar}>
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
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {isNarrow ? label.replace(' ', '\n') : label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  primaryAction: { backgroundColor: palette.primary },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
}));
