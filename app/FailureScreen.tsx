import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/theme/metrics';

interface FailureScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A full-screen error that works without the navigator or the database. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage icon="alert-circle-outline" tone="negative" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
