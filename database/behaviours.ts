import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { DEFAULT_TEMPLATE } from '@/domain/templates';

import type { SqlExecutor } from './connection';
import { insertRows, selectRows } from './rows';

/** Returns all categories and behaviours in display order, archived ones included. */
export async function getBehaviourLibrary(
  executor: SqlExecutor,
): Promise<CategoryWithBehaviours[]> {
  const categories = await selectRows(executor, 'categories', 'ORDER BY sortOrder, rowid');
  const behaviours = await selectRows(executor, 'behaviourTypes', 'ORDER BY sortOrder, rowid');
  return categories.map((category) => ({
    ...category,
    behaviours: behaviours.filter((behaviour) => behaviour.categoryId === category.id),
  }));
}

/** Does nothing if the database already has a library. */
export async function insertDefaultLibrary(
  transaction: SqlExecutor,
  createId: () => string,
): Promise<void> {
  if ((await getBehaviourLibrary(transaction)).length > 0) return;
  const flags = { modified: false, archived: false };
  for (const [sortOrder, { id, name, behaviours }] of DEFAULT_TEMPLATE.categories.entries()) {
    await insertRows(transaction, 'categories', [
      { id, name, sortOrder, isCustom: false, ...flags },
    ]);
    await insertRows(
      transaction,
      'behaviourTypes',
      behaviours.map((behaviour, index) => ({
        ...behaviour,
        ...flags,
        id: createId(),
        categoryId: id,
        sortOrder: index,
      })),
    );
  }
}
