import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { radius } from '@/theme/metrics';

import { TONES, type Tone } from './tones';
import { Typography } from './Typography';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[container] }]}>
      <Typography variant="captionStrong" color={content} isNumeric>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radius.badge },
});
