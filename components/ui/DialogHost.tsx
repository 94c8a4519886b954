import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogContext, type DialogRequest, type ShowDialog } from '@/contexts/dialog';
import { radius, spacing } from '@/theme/metrics';

import { Button } from './Button';
import { createStyles } from './createStyles';
import { Typography } from './Typography';

interface OpenDialog extends DialogRequest<unknown> {
  close(value: unknown): void;
}

function Dialog({
  title,
  message,
  actions,
  dismissLabel = 'Cancel',
  close,
}: OpenDialog): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close(null);
      return true;
    });
    return () => subscription.remove();
  }, [close]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => close(null)}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={() => close(null)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Typography role="heading" variant="section">
            {title}
          </Typography>
          {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
          <View style={styles.actions}>
            {actions.map(({ label, value, variant }) => (
              <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
            ))}
            <Button label={dismissLabel} variant="secondary" onPress={() => close(null)} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

/**
 * Provides `useShowDialog` to one screen. The dialog is an overlay, not a native modal: iOS
 * refuses to present a picker or share sheet while a native modal is still closing.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog: ShowDialog = useCallback(<Value,>(request: DialogRequest<Value>) => {
    Keyboard.dismiss();
    return new Promise<Value | null>((resolve) => {
      setDialog({
        ...request,
        close: (value: Value | null) => {
          setDialog(null);
          resolve(value);
        },
      });
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.screen}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1 },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.gutter,
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
