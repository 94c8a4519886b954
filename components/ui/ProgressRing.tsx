import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/contexts/palette';

import { Typography } from './Typography';

const SIZES = {
  small: { diameter: 60, strokeWidth: 6, variant: 'secondaryStrong' },
  medium: { diameter: 88, strokeWidth: 9, variant: 'section' },
  large: { diameter: 104, strokeWidth: 10, variant: 'title' },
} as const;

interface ProgressRingProps {
  /** The positive share. Null draws an empty ring. */
  percent: number | null;
  size: keyof typeof SIZES;
}

export function ProgressRing({ percent, size }: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={percent === null ? 'No logs' : `${percent}% positive`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.surfaceVariant} />
          {!!percent && (
            <Circle
              {...circle}
              stroke={palette.positive}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Typography
        variant={variant}
        color={percent === null ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.15}
      >
        {percent === null ? '–' : `${percent}%`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
