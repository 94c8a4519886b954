import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/services';
import type { Database } from '@/database/connection';
import { DatabaseTooNewError, openDatabase } from '@/database/openDatabase';

import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { Session } from './Session';

type OpenResult = { database: Database } | { error: unknown };

/** Opens the database behind the splash screen, then shows the app or the failure. */
export function DatabaseGate(): ReactNode {
  const { databaseFile, createId } = useServices();
  const [result, setResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    if (result) {
      SplashScreen.hide();
      return;
    }
    openDatabase(databaseFile, createId).then(
      (database) => setResult({ database }),
      (error: unknown) => setResult({ error }),
    );
  }, [result, databaseFile, createId]);

  if (!result) return null;
  if ('database' in result) {
    return (
      <ErrorBoundary>
        <Session database={result.database} />
      </ErrorBoundary>
    );
  }

  const isTooNew = result.error instanceof DatabaseTooNewError;
  return (
    <FailureScreen
      title={isTooNew ? 'Update Chalktally' : 'Couldn’t open your records'}
      message={
        isTooNew
          ? 'Your records were saved by a newer version. Nothing has been deleted. Update the app to open them.'
          : 'Nothing has been deleted. Check that your phone has free storage, then try again.'
      }
    >
      <Button label="Retry" onPress={() => setResult(null)} />
    </FailureScreen>
  );
}
