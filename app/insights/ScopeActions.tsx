import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { LogScope } from '@/domain/summary';

/** The header actions that open the other views of the same class or student. */
export function ScopeActions({ scope }: { scope: LogScope }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="grid-outline"
        label="Heatmap"
        onPress={() => navigation.navigate('Heatmap', scope)}
      />
      <IconButton
        isPrimary
        icon="document-text-outline"
        label="Report"
        onPress={() => navigation.navigate('ReportBuilder', scope)}
      />
    </>
  );
}
