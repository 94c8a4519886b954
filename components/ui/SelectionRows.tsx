import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'trailing' | 'disabled'
> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ isChecked, onChange, ...props }: SelectionRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'primary' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}

type RadioRowProps = Omit<SelectionRowProps, 'onChange'> & { onSelect(): void };

export function RadioRow({ isChecked, onSelect, ...props }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isChecked}
      onPress={onSelect}
      leading={
        <Icon
          name={isChecked ? 'radio-button-on' : 'radio-button-off'}
          color={isChecked ? 'primary' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

/** The whole row is the switch, so it has one large target and one screen-reader stop. */
export function SwitchRow({
  isChecked,
  onChange,
  ...props
}: Omit<SelectionRowProps, 'trailing'>): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: THUMB_SIZE,
    backgroundColor: palette.switchTrack,
  },
  checkedTrack: { backgroundColor: palette.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE,
    backgroundColor: palette.switchThumb,
  },
}));
