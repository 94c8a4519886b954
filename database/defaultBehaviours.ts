import type { Polarity } from '@/domain/polarity';
import { DEFAULT_TEMPLATE } from '@/domain/templates';

import type { SqlExecutor } from './connection';
import { findRow, insertRows, selectRows, updateRows } from './rows';

async function getNextSortOrder(
  executor: SqlExecutor,
  table: 'categories' | 'behaviourTypes',
): Promise<number> {
  const [last] = await selectRows(executor, table, 'ORDER BY sortOrder DESC LIMIT 1');
  return (last?.sortOrder ?? -1) + 1;
}

function unarchiveRow(
  executor: SqlExecutor,
  table: 'categories' | 'behaviourTypes',
  id: string,
): Promise<void> {
  return updateRows(executor, table, { archived: false }, 'id = ?', [id]);
}

/**
 * Makes the default template's behaviours of `polarity` loggable, after a restore that left none.
 * Missing rows are appended and archived ones are unarchived. Nothing is renamed or removed.
 */
export async function addDefaultBehaviours(
  transaction: SqlExecutor,
  createId: () => string,
  polarity: Polarity,
): Promise<void> {
  const existingBehaviours = await selectRows(transaction, 'behaviourTypes');
  const flags = { modified: false, archived: false };
  for (const { id: categoryId, name, behaviours } of DEFAULT_TEMPLATE.categories) {
    for (const behaviour of behaviours.filter((row) => row.polarity === polarity)) {
      const existing = existingBehaviours.find((row) => row.templateKey === behaviour.templateKey);
      if (existing) {
        await unarchiveRow(transaction, 'behaviourTypes', existing.id);
      } else {
        if (!(await findRow(transaction, 'categories', categoryId))) {
          const sortOrder = await getNextSortOrder(transaction, 'categories');
          await insertRows(transaction, 'categories', [
            { id: categoryId, name, sortOrder, isCustom: false, ...flags },
          ]);
        }
        const sortOrder = await getNextSortOrder(transaction, 'behaviourTypes');
        await insertRows(transaction, 'behaviourTypes', [
          { ...behaviour, ...flags, id: createId(), categoryId, sortOrder },
        ]);
      }
      await unarchiveRow(transaction, 'categories', existing?.categoryId ?? categoryId);
    }
  }
}
