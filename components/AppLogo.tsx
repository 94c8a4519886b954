import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '@/contexts/palette';

export function AppLogo({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={palette.primary} />
      <Path
        d="M33.5 31v38M44.5 31v38M55.5 31v38M66.5 31v38M24 61l52-22"
        stroke={palette.onPrimary}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
