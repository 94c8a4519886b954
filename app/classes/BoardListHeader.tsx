import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Settings } from '@/domain/settings';
import { spacing } from '@/theme/metrics';

interface BoardListHeaderProps {
  settings: Settings;
  onChangeSettings(changes: Partial<Settings>): void;
}

/** The one-time swipe hint and the sort control. */
export function BoardListHeader({ settings, onChangeSettings }: BoardListHeaderProps): ReactNode {
  const isByFirstName = settings.studentSort === 'firstName';
  return (
    <View>
      {!settings.swipeHintSeen && (
        <View style={styles.hint}>
          <Notice
            icon="swap-horizontal"
            title="Swipe a student to log"
            message="Right for positive, left for negative. Tap to choose from both, or hold to see their history."
            actions={[
              { label: 'Got it', onPress: () => onChangeSettings({ swipeHintSeen: true }) },
            ]}
          />
        </View>
      )}
      <View style={styles.toolbar}>
        <Typography variant="secondaryStrong" color="textSecondary">
          {settings.hideCounts ? 'Counts hidden' : 'Today'}
        </Typography>
        <Touchable
          label={isByFirstName ? 'Sorted by first name' : 'Sorted by last name'}
          onPress={() =>
            onChangeSettings({ studentSort: isByFirstName ? 'lastName' : 'firstName' })
          }
          style={styles.sort}
        >
          <Icon name="swap-vertical" color="primary" size={16} />
          <Typography variant="secondaryStrong" color="primary">
            {isByFirstName ? 'First name' : 'Last name'}
          </Typography>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  sort: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
