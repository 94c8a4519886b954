import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { radius, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Fills the segment with this colour while it is selected. */
  fill?: 'positive' | 'negative';
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const selectedColor = segment.fill ? 'onPrimary' : 'primary';
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            disabled={segment.disabled}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette[segment.fill ?? 'surface'] },
            ]}
          >
            {segment.icon && <Icon name={segment.icon} color={color} size={18} />}
            <Typography variant="secondaryStrong" color={color}>
              {segment.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: palette.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    // The border insets the selection while the whole track height stays touchable.
    borderWidth: 3,
    borderColor: palette.surfaceVariant,
  },
}));
