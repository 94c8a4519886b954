import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { AppLogo } from '@/components/AppLogo';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';

import type { ScreenProps } from '../navigation';
import { FeedbackRow, RateRow } from './SupportRows';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <AppLogo size={72} />
        <View accessible>
          <Typography variant="section" isCentered>
            {appConfig.expo.name}
          </Typography>
          <Typography variant="secondary" color="textSecondary" isCentered>
            Version {appConfig.expo.version}
          </Typography>
        </View>
      </View>
      <RowGroup title="What stays on your phone">
        <ListRow
          icon="lock-closed-outline"
          title="Everything you record"
          subtitle="Classes, students, logs and notes. No account, no cloud, no ads."
        />
        <ListRow
          icon="share-outline"
          title="Until you share it"
          subtitle="A report or backup leaves only when you send or save it."
        />
        <ListRow
          icon="archive-outline"
          title="So keep a copy"
          subtitle="Your phone’s own backup skips these records. Save a backup somewhere safe."
        />
      </RowGroup>
      <RowGroup title="App">
        <FeedbackRow />
        <RateRow />
        <ListRow
          icon="code-slash-outline"
          title="Open-source licences"
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});
