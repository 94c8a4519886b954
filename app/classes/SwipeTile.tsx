import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { usePalette } from '@/contexts/palette';
import { POLARITIES, type Polarity } from '@/domain/polarity';
import { resolveSwipe, SWIPE_ARM_DISTANCE } from '@/domain/swipe';
import { radius } from '@/theme/metrics';

/** The pan activates after this much horizontal travel, and fails after as much vertical travel. */
const PAN_SLOP = 10;
const LONG_PRESS_MS = 450;
/** Past the arming distance, the tile moves by this fraction of the finger's travel. */
const OVERSHOOT_FACTOR = 0.3;
const RETURN_SPRING = { duration: 260, dampingRatio: 0.9, overshootClamping: true };

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'positive', label: 'Log positive' },
  { name: 'negative', label: 'Log negative' },
  { name: 'longpress', label: 'View student' },
];

function dampenTranslation(translationX: number): number {
  'worklet';
  const overshoot = Math.max(0, Math.abs(translationX) - SWIPE_ARM_DISTANCE);
  return translationX - Math.sign(translationX) * overshoot * (1 - OVERSHOOT_FACTOR);
}

interface UnderlayProps {
  polarity: Polarity;
  offset: SharedValue<number>;
}

/** Shows a pale colour behind the moving tile, and the solid colour once a release would log. */
function Underlay({ polarity, offset }: UnderlayProps): ReactNode {
  const palette = usePalette();
  const { content, container } = TONES[polarity];
  const direction = polarity === 'positive' ? 1 : -1;
  const isArmed = useDerivedValue(() => offset.get() * direction >= SWIPE_ARM_DISTANCE);
  const revealStyle = useAnimatedStyle(() => ({ opacity: offset.get() * direction > 0 ? 1 : 0 }));
  const armedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isArmed.get() ? 1 : 0, { duration: 80 }),
  }));
  const layerStyle = [StyleSheet.absoluteFill, styles[polarity]];

  return (
    <Animated.View style={[layerStyle, { backgroundColor: palette[container] }, revealStyle]}>
      <View style={styles.sign}>
        <Icon name={POLARITY_ICONS[polarity]} color={content} size={22} />
      </View>
      <Animated.View
        testID={`armed-${polarity}`}
        style={[layerStyle, { backgroundColor: palette[content] }, armedStyle]}
      >
        <View style={styles.sign}>
          <Icon name={POLARITY_ICONS[polarity]} color="onPrimary" size={30} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

interface SwipeTileProps {
  label: string;
  /** The test id of the pan gesture. */
  swipeTestId: string;
  /** Receives the swipe's polarity, or null for a tap. */
  onSelect(polarity: Polarity | null): void;
  onLongPress(): void;
  children: ReactNode;
}

export function SwipeTile({
  label,
  swipeTestId,
  onSelect,
  onLongPress,
  children,
}: SwipeTileProps): ReactNode {
  const palette = usePalette();
  const offset = useSharedValue(0);
  const isPressed = useSharedValue(false);
  const foregroundStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    backgroundColor: isPressed.get() ? palette.surfaceVariant : palette.surface,
  }));

  const pan = Gesture.Pan()
    .withTestId(swipeTestId)
    .maxPointers(1)
    .activeOffsetX([-PAN_SLOP, PAN_SLOP])
    .failOffsetY([-PAN_SLOP, PAN_SLOP])
    .onUpdate((event) => offset.set(dampenTranslation(event.translationX)))
    .onEnd((event, isCompleted) => {
      const polarity = resolveSwipe(event.translationX, event.velocityX);
      if (isCompleted && polarity) scheduleOnRN(onSelect, polarity);
      offset.set(withSpring(0, RETURN_SPRING));
    });
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .maxDistance(PAN_SLOP)
    .onStart(() => scheduleOnRN(onLongPress));
  const tap = Gesture.Tap()
    .maxDistance(PAN_SLOP)
    .onBegin(() => isPressed.set(true))
    .onStart(() => scheduleOnRN(onSelect, null))
    .onFinalize(() => isPressed.set(false));

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'longpress') onLongPress();
    else onSelect(POLARITIES.find((polarity) => polarity === actionName) ?? null);
  }

  return (
    // A `Pressable` inside the pan would also fire on a swipe, so all three gestures race.
    <GestureDetector gesture={Gesture.Race(pan, longPress, tap)} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.tile}
      >
        {POLARITIES.map((polarity) => (
          <Underlay key={polarity} polarity={polarity} offset={offset} />
        ))}
        <Animated.View style={[styles.foreground, foregroundStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.control },
  foreground: { flexGrow: 1, borderRadius: radius.control },
  positive: { alignItems: 'flex-start', justifyContent: 'center' },
  negative: { alignItems: 'flex-end', justifyContent: 'center' },
  sign: { width: SWIPE_ARM_DISTANCE, alignItems: 'center' },
});
