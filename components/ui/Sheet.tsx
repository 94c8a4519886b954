import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_CONTENT_WIDTH, radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  /** Shown beside the close button. */
  heading: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a route that has `SHEET_OPTIONS`. Every way of closing it goes back. */
export function Sheet({ heading, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack } = useNavigation();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.md)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationY > DISMISS_DISTANCE) scheduleOnRN(goBack);
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => goBack()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={goBack}
        style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.headingRow}>
              <View style={styles.heading}>{heading}</View>
              <IconButton icon="close" label="Close" onPress={goBack} />
            </View>
          </View>
        </GestureDetector>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: palette.outline,
  },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.surfaceVariant,
  },
}));
