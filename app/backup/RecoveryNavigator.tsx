import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { createRecoveryTarget } from '@/backup/recoveryTarget';
import type { RestoreTarget } from '@/backup/types';
import { Button } from '@/components/ui/Button';
import { DialogHost } from '@/components/ui/DialogHost';
import { RestoreTargetContext } from '@/contexts/backup';
import { usePalette } from '@/contexts/palette';
import { useServices } from '@/contexts/services';
import { isCorruptionError } from '@/database/corruption';
import { DatabaseTooNewError } from '@/database/openDatabase';
import { createQueryClient } from '@/queries/queryClient';

import { FailureScreen } from '../FailureScreen';
import { ToastProvider } from '../ToastProvider';
import { RestoreFlow } from './RestoreScreen';

const RecoveryStack = createNativeStackNavigator<{ Failure: undefined; Restore: undefined }>();

function describeFailure(error: unknown): { title: string; message: string } {
  if (error instanceof DatabaseTooNewError) {
    return {
      title: 'Update Chalktally',
      message:
        'Your records were saved by a newer version. Nothing has been deleted. Update the app to open them.',
    };
  }
  return {
    title: 'Couldn’t open your records',
    message: isCorruptionError(error)
      ? 'The file that holds them looks damaged. Nothing has been deleted. Try again, or restore a backup.'
      : 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  };
}

interface RecoveryNavigatorProps {
  error: unknown;
  onRetry(): void;
  onRestored(): void;
}

/** The screens that work without a database: its failure, and the restore that replaces it. */
export function RecoveryNavigator({
  error,
  onRetry,
  onRestored,
}: RecoveryNavigatorProps): ReactNode {
  const palette = usePalette();
  const [queryClient] = useState(createQueryClient);
  const recoveryTarget = createRecoveryTarget(useServices());
  const restoreTarget: RestoreTarget = {
    ...recoveryTarget,
    restore: (document, options) => recoveryTarget.restore(document, options).then(onRestored),
  };

  return (
    <RestoreTargetContext value={restoreTarget}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <NavigationContainer documentTitle={{ enabled: false }}>
            <RecoveryStack.Navigator
              screenOptions={{
                headerShown: false,
                contentStyle: { backgroundColor: palette.background },
              }}
            >
              <RecoveryStack.Screen name="Failure">
                {({ navigation }) => (
                  <FailureScreen {...describeFailure(error)}>
                    <Button label="Retry" onPress={onRetry} />
                    <Button
                      label="Restore a backup"
                      variant="plain"
                      onPress={() => navigation.navigate('Restore')}
                    />
                  </FailureScreen>
                )}
              </RecoveryStack.Screen>
              <RecoveryStack.Screen name="Restore">
                {() => (
                  <DialogHost>
                    <RestoreFlow />
                  </DialogHost>
                )}
              </RecoveryStack.Screen>
            </RecoveryStack.Navigator>
          </NavigationContainer>
        </ToastProvider>
      </QueryClientProvider>
    </RestoreTargetContext>
  );
}
