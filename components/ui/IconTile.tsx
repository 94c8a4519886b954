import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/palette';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'primary', size = 36 }: IconTileProps): ReactNode {
  const { content, container } = TONES[tone];
  const backgroundColor = usePalette()[container];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={name} color={content} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
