import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** A longer title is set smaller, so that the fixed header leaves room for the content. */
export const LONG_TITLE_LENGTH = 24;
const NARROW_SCREEN_WIDTH = 360;

function getTitleVariant({ title, isRoot }: ScreenHeaderProps, screenWidth: number): TextVariant {
  const isNarrow = screenWidth < NARROW_SCREEN_WIDTH;
  if (isRoot) return isNarrow ? 'title' : 'display';
  if (title.length > LONG_TITLE_LENGTH) return 'bodyStrong';
  return isNarrow ? 'section' : 'title';
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** The root screen has the large title and no back button. */
  isRoot?: boolean;
}

export function ScreenHeader({ title, subtitle, actions, isRoot }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {!isRoot && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <View style={[styles.text, !isRoot && styles.textAfterButton]}>
        <Typography
          role="heading"
          numberOfLines={3}
          variant={getTitleVariant({ title, isRoot }, width)}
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
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  textAfterButton: { marginLeft: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
