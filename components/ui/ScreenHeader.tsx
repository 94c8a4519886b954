import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** A longer title is set smaller, so that the fixed header leaves room for the content. */
const LONG_TITLE_LENGTH = 24;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** The root screen has the large title and no back button. */
  isRoot?: boolean;
}

export function ScreenHeader({ title, subtitle, actions, isRoot }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const titleVariant = title.length > LONG_TITLE_LENGTH ? 'bodyStrong' : 'title';
  return (
    <View style={styles.header}>
      {!isRoot && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <View style={styles.text}>
        <Typography
          role="heading"
          variant={isRoot ? 'display' : titleVariant}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Typography>
        {!!subtitle && (
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
