import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** When defined, the chip is one of a set of exclusive options. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, isSelected, style }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={isSelected ? 'onPrimary' : 'primary'} size={18} />}
      <Typography
        variant="secondaryStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1 },
}));
