import type { UseQueryResult } from '@tanstack/react-query';

import { getSettings, updateSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings';

import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery({ key: ['settings'], reads: ['settings'], load: getSettings });
}

export function useUpdateSettings(): Mutation<Partial<Settings>> {
  return useDatabaseMutation(['settings'], updateSettings);
}
