import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

import { createStyles } from './createStyles';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** True when `children` holds a virtualised list, which then takes `useListProps()`. */
  hasOwnList?: boolean;
  /** Uses the whole width of a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

interface ListProps {
  contentContainerStyle: ViewStyle;
  keyboardShouldPersistTaps: 'handled';
}

/** Returns the gutters and keyboard behaviour of a screen's scrolling content. */
export function useListProps(): ListProps {
  const insets = useSafeAreaInsets();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: insets.bottom + spacing.xl,
    },
    keyboardShouldPersistTaps: 'handled',
  };
}

/** Owns the safe areas, the header, scrolling, keyboard avoidance and the toast. */
export function Screen({
  title,
  footer,
  hasOwnList,
  isFullWidth,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listProps = useListProps();
  return (
    // The offset cancels the footer's bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <View
        style={[
          styles.column,
          !isFullWidth && styles.limitedWidth,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <View style={styles.body}>
          {hasOwnList ? (
            children
          ) : (
            <FormScrollView
              contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
            >
              {children}
            </FormScrollView>
          )}
          <ToastOutlet bottomInset={footer ? 0 : insets.bottom} />
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
