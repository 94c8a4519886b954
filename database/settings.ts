import type { Settings } from '@/domain/settings';

import type { SqlExecutor } from './connection';
import { selectRows, updateRows } from './rows';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const [settings] = await selectRows(executor, 'settings');
  if (!settings) throw new Error('The settings table has no row');
  return settings;
}

export function updateSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return updateRows(executor, 'settings', changes, 'id = 1');
}
