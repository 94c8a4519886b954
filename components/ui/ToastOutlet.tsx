import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useShowToast, VisibleToastContext } from '@/contexts/toast';
import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'positive' },
  negative: { name: 'remove-circle', color: 'negative' },
  error: { name: 'alert-circle', color: 'negative' },
} as const;

/** Draws the toast in the focused screen, so that it never covers a sheet or a footer. */
export function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const toast = use(VisibleToastContext);
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <View style={[styles.outlet, { bottom: bottomInset + spacing.md }]}>
      <Animated.View entering={FadeInDown.duration(160)} role="status" style={styles.toast}>
        <View style={styles.message}>
          <Icon {...ICONS[toast.kind ?? 'success']} size={24} />
          <View style={styles.text}>
            <Typography variant="secondaryStrong" numberOfLines={2}>
              {toast.title}
            </Typography>
            {!!toast.detail && (
              <Typography variant="secondary" color="textSecondary" numberOfLines={3}>
                {toast.detail}
              </Typography>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          {toast.actions?.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              style={styles.action}
              onPress={() => {
                showToast(null);
                onPress();
              }}
            >
              <Typography variant="secondaryStrong" color="primary">
                {label}
              </Typography>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceVariant,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  message: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
