import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import type { QueryState } from '@/queries/combineQueries';
import { spacing } from '@/theme/metrics';

import { Button } from './ui/Button';
import { Screen } from './ui/Screen';
import { StateMessage } from './ui/StateMessage';

/** Longer than a local query or a closing transition, so that neither causes a flash. */
const PLACEHOLDER_DELAY_MS = 400;

function DelayedPlaceholder({ children }: { children: ReactNode }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.placeholder}>{isVisible && children}</View>;
}

interface QueryViewProps<Data> {
  /** Null data means that the record was deleted. */
  query: QueryState<Data | null>;
  children(data: Data): ReactNode;
}

/** Renders the data of `query`, or else its loading, error or deleted state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const palette = usePalette();
  if (query.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="negative"
        title="Couldn’t load this"
        message="Nothing has been lost. Your records are still on this phone."
      >
        <Button label="Retry" onPress={query.refetch} />
      </StateMessage>
    );
  }
  if (query.data === undefined) {
    return (
      <DelayedPlaceholder>
        <ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />
      </DelayedPlaceholder>
    );
  }
  if (query.data === null) {
    return (
      <DelayedPlaceholder>
        <StateMessage
          icon="trash-outline"
          title="This was deleted"
          message="Go back to carry on."
        />
      </DelayedPlaceholder>
    );
  }
  return children(query.data);
}

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  /** The header's title while there is no data. */
  title: string;
  isRoot?: boolean;
}

/** A `QueryView` whose `children` render their own `Screen`. */
export function QueryScreen<Data>({
  query,
  children,
  ...header
}: QueryScreenProps<Data>): ReactNode {
  if (!query.isError && query.data !== undefined && query.data !== null)
    return children(query.data);
  return (
    <Screen {...header}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, minHeight: 160, justifyContent: 'center', padding: spacing.lg },
});
