import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { content: 'onPrimary', container: 'primary' },
  secondary: { content: 'text', container: 'surfaceVariant' },
  destructive: { content: 'onPrimary', container: 'negative' },
  plain: { content: 'primary', container: null },
} satisfies Record<string, { content: ColorToken; container: ColorToken | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { content, container } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        container && { backgroundColor: palette[container] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <Typography
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
