import type { UseQueryResult } from '@tanstack/react-query';

import { getBehaviourLibrary } from '@/database/behaviours';
import type { CategoryWithBehaviours } from '@/domain/behaviour';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useBehaviourLibrary(): UseQueryResult<CategoryWithBehaviours[]> {
  return useDatabaseQuery({
    key: ['behaviourLibrary'],
    reads: ['categories', 'behaviourTypes'],
    load: getBehaviourLibrary,
  });
}
