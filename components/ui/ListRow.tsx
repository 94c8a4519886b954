import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  /** The current value of a setting. It wraps under the title when both do not fit. */
  value?: string;
  icon?: IconName;
  /** `negative` also colours the title, for a destructive action. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a button row. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  role = 'button',
  hasChevron = role === 'button',
  onPress,
  ...controlProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography color={tone === 'negative' ? 'negative' : 'text'} style={styles.wrapping}>
            {title}
          </Typography>
          {!!value && (
            <Typography variant="secondary" color="textSecondary" style={styles.wrapping}>
              {value}
            </Typography>
          )}
        </View>
        {!!subtitle && (
          <Typography variant="secondary" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View
        accessible={!trailing}
        role={controlProps['aria-label'] ? 'group' : undefined}
        aria-label={controlProps['aria-label']}
        style={styles.row}
      >
        {content}
      </View>
    );
  return (
    <Touchable
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      role={role}
      {...controlProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { maxWidth: '100%' },
});
