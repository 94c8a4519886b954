import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { createBackupManager, type BackupManager } from '@/backup/backupManager';
import { useServices } from '@/contexts/services';
import type { Database } from '@/database/connection';
import { openDatabase } from '@/database/openDatabase';

import { RecoveryNavigator } from './backup/RecoveryNavigator';
import { Session } from './Session';

type OpenResult = { database: Database; backupManager: BackupManager } | { error: unknown };

/** Opens the database behind the splash screen, then shows the app or the failure. */
export function DatabaseGate(): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<OpenResult | null>(null);
  const [restoreCount, setRestoreCount] = useState(0);

  useEffect(() => {
    if (result) {
      SplashScreen.hide();
      return;
    }
    openDatabase(services.databaseFile, services.createId).then(
      (database) => setResult({ database, backupManager: createBackupManager(database, services) }),
      (error: unknown) => setResult({ error }),
    );
  }, [result, services]);

  function restartSession(): void {
    setRestoreCount((count) => count + 1);
  }

  if (!result) return null;
  if ('error' in result) {
    return (
      <RecoveryNavigator
        error={result.error}
        onRetry={() => setResult(null)}
        onRestored={() => {
          restartSession();
          setResult(null);
        }}
      />
    );
  }

  return (
    <Session
      key={restoreCount}
      {...result}
      followsRestore={restoreCount > 0}
      onRestored={restartSession}
      onCorruption={(error) => {
        const showFailure = (): void => {
          setRestoreCount(0);
          setResult({ error });
        };
        result.database.close().then(showFailure, showFailure);
      }}
    />
  );
}
