import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import {
  appendBehaviour,
  appendCategory,
  applyTemplate,
  countBehaviourLogs,
  deleteBehaviour,
  getBehaviourLibrary,
  renameCategory,
  reorderRows,
  restoreBehaviour,
  setCategoryArchived,
  updateBehaviour,
  type BehaviourEdit,
  type Reordering,
} from '@/database/behaviours';
import type { BehaviourType, Category, CategoryWithBehaviours } from '@/domain/behaviour';
import type { BehaviourTemplate } from '@/domain/templates';

import type { Resource } from './queryClient';
import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

const LIBRARY_TABLES: Resource[] = ['categories', 'behaviourTypes'];

export function useBehaviourLibrary(): UseQueryResult<CategoryWithBehaviours[]> {
  return useDatabaseQuery({
    key: ['behaviourLibrary'],
    reads: LIBRARY_TABLES,
    load: getBehaviourLibrary,
  });
}

export function useBehaviourLogCount(behaviourId: string): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['behaviourLogCount', behaviourId],
    reads: ['logs'],
    load: (executor) => countBehaviourLogs(executor, behaviourId),
  });
}

export function useCreateCategory(): Mutation<string> {
  const { createId } = useServices();
  return useDatabaseMutation(LIBRARY_TABLES, (transaction, name) =>
    appendCategory(transaction, { id: createId(), name, isCustom: true }),
  );
}

export function useRenameCategory(): Mutation<Pick<Category, 'id' | 'name'>> {
  return useDatabaseMutation(LIBRARY_TABLES, renameCategory);
}

export function useSetCategoryArchived(archived: boolean): Mutation<CategoryWithBehaviours> {
  return useDatabaseMutation(LIBRARY_TABLES, (transaction, category) =>
    setCategoryArchived(transaction, category, archived),
  );
}

export function useCreateBehaviour(): Mutation<
  Pick<BehaviourType, 'name' | 'polarity' | 'categoryId'>
> {
  const { createId } = useServices();
  return useDatabaseMutation(LIBRARY_TABLES, (transaction, fields) =>
    appendBehaviour(transaction, { ...fields, id: createId(), templateKey: null }),
  );
}

export function useUpdateBehaviour(): Mutation<BehaviourEdit> {
  return useDatabaseMutation(LIBRARY_TABLES, updateBehaviour);
}

export function useDeleteBehaviour(): Mutation<BehaviourType> {
  return useDatabaseMutation(LIBRARY_TABLES, deleteBehaviour);
}

export function useRestoreBehaviour(): Mutation<BehaviourType> {
  return useDatabaseMutation(LIBRARY_TABLES, restoreBehaviour);
}

export function useReorderRows(): Mutation<Reordering> {
  return useDatabaseMutation(LIBRARY_TABLES, reorderRows);
}

export function useApplyTemplate(): Mutation<BehaviourTemplate> {
  const { createId } = useServices();
  return useDatabaseMutation(LIBRARY_TABLES, (transaction, template) =>
    applyTemplate(transaction, createId, template),
  );
}
