import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { useBehaviourLibrary } from '@/queries/behaviours';
import { useIsPlus } from '@/queries/entitlement';
import { spacing } from '@/theme/metrics';

import type { ScreenProps } from '../navigation';
import { BehaviourRow } from './BehaviourRow';

interface CategorySectionProps {
  category: CategoryWithBehaviours;
  isEditable: boolean;
}

function CategorySection({ category, isEditable }: CategorySectionProps): ReactNode {
  const navigation = useNavigation();
  const categoryId = category.id;
  const behaviours = category.behaviours.filter(({ archived }) => !archived);
  if (!isEditable && behaviours.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="section" style={styles.name}>
          {category.name}
        </Typography>
        {isEditable && behaviours.length > 1 && (
          <IconButton
            icon="swap-vertical"
            label={`Reorder ${category.name}`}
            onPress={() => navigation.navigate('Reorder', { categoryId })}
          />
        )}
        {isEditable && (
          <IconButton
            icon="create-outline"
            label={`Edit ${category.name}`}
            onPress={() => navigation.navigate('CategoryEditor', { categoryId })}
          />
        )}
      </View>
      <RowGroup>
        {behaviours.map(({ id, name, polarity }) => (
          <BehaviourRow
            key={id}
            title={name}
            polarity={polarity}
            onPress={
              isEditable
                ? () => navigation.navigate('BehaviourEditor', { categoryId, behaviourId: id })
                : undefined
            }
          />
        ))}
        {isEditable && (
          <ListRow
            title="Add behaviour"
            aria-label={`Add behaviour to ${category.name}`}
            leading={<Icon name="add" color="primary" />}
            hasChevron={false}
            onPress={() => navigation.navigate('BehaviourEditor', { categoryId })}
          />
        )}
      </RowGroup>
    </View>
  );
}

export function BehaviourLibraryScreen({ navigation }: ScreenProps<'BehaviourLibrary'>): ReactNode {
  const libraryQuery = useBehaviourLibrary();
  const isPlus = useIsPlus();
  return (
    <Screen title="Behaviour library">
      <QueryView query={libraryQuery}>
        {(library) => (
          <>
            {isPlus ? (
              <RowGroup>
                <ListRow
                  icon="albums-outline"
                  title="Templates"
                  subtitle="Default, Primary and Secondary"
                  onPress={() => navigation.navigate('Templates')}
                />
                <ListRow
                  icon="add"
                  title="Add category"
                  onPress={() => navigation.navigate('CategoryEditor', {})}
                />
                <ListRow
                  icon="swap-vertical"
                  title="Reorder categories"
                  onPress={() => navigation.navigate('Reorder', {})}
                />
                <ListRow
                  icon="archive-outline"
                  title="Archived"
                  onPress={() => navigation.navigate('ArchivedBehaviours')}
                />
              </RowGroup>
            ) : (
              <Notice
                tone="premium"
                icon="lock-closed"
                title="Make this list your own with Plus"
                message="Rename, add and reorder behaviours. You can log everything here for free."
                actions={[{ label: 'Upgrade', onPress: () => navigation.navigate('Paywall') }]}
              />
            )}
            {library
              .filter(({ archived }) => !archived)
              .map((category) => (
                <CategorySection key={category.id} category={category} isEditable={isPlus} />
              ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
