import type { Polarity } from '@/domain/polarity';
import { DEFAULT_TEMPLATE } from '@/domain/templates';

import { applyTemplate, restoreBehaviour } from './behaviours';
import type { SqlExecutor } from './connection';
import { selectRows, updateRows } from './rows';

/** Makes the default template's behaviours of `polarity` loggable, after a restore left none. */
export async function addDefaultBehaviours(
  transaction: SqlExecutor,
  createId: () => string,
  polarity: Polarity,
): Promise<void> {
  const categories = DEFAULT_TEMPLATE.categories.map((category) => ({
    ...category,
    behaviours: category.behaviours.filter((behaviour) => behaviour.polarity === polarity),
  }));
  // A template skips archived rows, so those are unarchived first.
  const existingRows = await selectRows(transaction, 'behaviourTypes');
  for (const { id, behaviours } of categories) {
    await updateRows(transaction, 'categories', { archived: false }, 'id = ?', [id]);
    for (const { templateKey } of behaviours) {
      const existing = existingRows.find((row) => row.templateKey === templateKey);
      if (existing) await restoreBehaviour(transaction, existing);
    }
  }
  await applyTemplate(transaction, createId, { ...DEFAULT_TEMPLATE, categories });
}
