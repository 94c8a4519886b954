import type { ReactNode } from 'react';

import { radius } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPrimary,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={isPrimary ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.iconButton,
    backgroundColor: palette.surfaceVariant,
  },
  primary: { backgroundColor: palette.primary },
}));
