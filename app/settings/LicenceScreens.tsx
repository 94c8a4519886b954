import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import notices from '@/assets/licences/notices.json';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { GroupedListItem } from '@/components/ui/RowGroup';
import { Screen, useListProps } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';

import type { ScreenProps } from '../navigation';

export type LicenceNotice = (typeof notices.packages)[number];

const SECTIONS = [
  { title: 'Fonts', data: notices.fonts },
  { title: 'Libraries', data: notices.packages },
];

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactNode {
  return (
    <Screen title="Licences" subtitle="Open-source work in Chalktally" hasOwnList>
      <SectionList
        {...useListProps()}
        sections={SECTIONS}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel>{section.title}</SectionLabel>
          </View>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item, index, section }) => (
          <GroupedListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => navigation.navigate('Licence', item)}
            />
          </GroupedListItem>
        )}
      />
    </Screen>
  );
}

export function LicenceScreen({ route }: ScreenProps<'Licence'>): ReactNode {
  const { name, licence, text } = route.params;
  return (
    <Screen title={name} subtitle={licence}>
      <Card>
        <Typography variant="secondary" selectable>
          {text}
        </Typography>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: spacing.sm },
  sectionFooter: { height: spacing.md },
});
