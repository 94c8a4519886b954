import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'swap-horizontal', text: 'Swipe a student, pick a behaviour' },
  { icon: 'document-text-outline', text: 'Reports ready for parent meetings' },
  { icon: 'lock-closed-outline', text: 'No account, no cloud, no ads' },
];

export function FirstRun(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label="Create your first class" onPress={() => navigation.navigate('NewClass')} />
          <Button
            label="Restore a backup"
            variant="plain"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.settings}>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.introduction}>
        <AppLogo size={84} />
        <Typography role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          Log behaviour{'\n'}in{' '}
          <Typography variant="display" color="primary" maxFontSizeMultiplier={1.4}>
            seconds
          </Typography>
        </Typography>
        {FEATURES.map(({ icon, text }) => (
          <View key={text} style={styles.feature}>
            <IconTile name={icon} size={44} />
            <Typography style={styles.featureText}>{text}</Typography>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { position: 'absolute', top: spacing.gutter, right: spacing.gutter, zIndex: 1 },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
});
