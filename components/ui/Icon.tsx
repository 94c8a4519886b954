import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/contexts/palette';
import type { ColorToken } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
