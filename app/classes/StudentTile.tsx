import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { CountBadge } from '@/components/CountBadges';
import { Typography } from '@/components/ui/Typography';
import type { BoardStudent } from '@/database/todayCounts';
import { describeCounts, POLARITIES, type Polarity } from '@/domain/polarity';
import { formatStudentName } from '@/domain/student';
import { spacing } from '@/theme/metrics';

import { SwipeTile } from './SwipeTile';

function AnimatedCount({ polarity, count }: { polarity: Polarity; count: number }): ReactNode {
  const scale = useSharedValue(1);
  const previousCountRef = useRef(count);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count === previousCountRef.current) return;
    previousCountRef.current = count;
    scale.set(withSequence(withTiming(1.4, { duration: 160 }), withSpring(1)));
  }, [count, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <CountBadge polarity={polarity} count={count} />
    </Animated.View>
  );
}

interface StudentTileProps {
  student: BoardStudent;
  hideCounts: boolean;
  onSelect(studentId: string, polarity: Polarity | null): void;
  onLongPress(studentId: string): void;
}

/** Memoised: the query cache keeps each unchanged `student`, so one log re-renders one tile. */
export const StudentTile = memo(function StudentTile({
  student,
  hideCounts,
  onSelect,
  onLongPress,
}: StudentTileProps): ReactNode {
  const name = formatStudentName(student);
  return (
    <SwipeTile
      label={hideCounts ? name : `${name}, ${describeCounts(student)}`}
      swipeTestId={`swipe ${name}`}
      onSelect={(polarity) => onSelect(student.id, polarity)}
      onLongPress={() => onLongPress(student.id)}
    >
      <View style={styles.content}>
        <View>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {student.firstName}
          </Typography>
          <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
            {student.lastName}
          </Typography>
        </View>
        {!hideCounts && (
          <View style={styles.counts}>
            {POLARITIES.map((polarity) => (
              <AnimatedCount key={polarity} polarity={polarity} count={student[polarity]} />
            ))}
          </View>
        )}
      </View>
    </SwipeTile>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, minHeight: 64, justifyContent: 'space-between', gap: 6, padding: 10 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
