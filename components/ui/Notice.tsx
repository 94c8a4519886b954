import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { radius, spacing } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  message: string;
  /** `negative` is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

export function Notice({
  title,
  message,
  tone = 'primary',
  icon,
  actions = [],
}: NoticeProps): ReactNode {
  const { content, container } = TONES[tone];
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      style={[
        styles.notice,
        actions.length > 0 && styles.withActions,
        { backgroundColor: usePalette()[container] },
      ]}
    >
      <Icon
        name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')}
        color={content}
        size={20}
      />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title !== undefined && <Typography variant="secondaryStrong">{title}</Typography>}
          <Typography variant="secondary">{message}</Typography>
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={() => onPress()} style={styles.action}>
              <Typography variant="secondaryStrong" color={content}>
                {label}
              </Typography>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  withActions: { paddingBottom: 0 },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: { maxWidth: '100%', justifyContent: 'center' },
});
