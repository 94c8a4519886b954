import {
  findExhaustedPolarity,
  type BehaviourType,
  type Category,
  type CategoryWithBehaviours,
} from '@/domain/behaviour';
import { planTemplate } from '@/domain/templatePlan';
import { DEFAULT_TEMPLATE, type BehaviourTemplate } from '@/domain/templates';

import { selectOne, type SqlExecutor } from './connection';
import { findRow, insertRows, selectRows, updateRows } from './rows';

export type LibraryTable = 'categories' | 'behaviourTypes';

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

async function getNextSortOrder(executor: SqlExecutor, table: LibraryTable): Promise<number> {
  const { sortOrder } = await selectOne<{ sortOrder: number }>(
    executor,
    `SELECT coalesce(max(sortOrder) + 1, 0) AS sortOrder FROM ${table}`,
  );
  return sortOrder;
}

/** Updates a row on the teacher's behalf, which protects it from templates. */
function modifyRow(
  executor: SqlExecutor,
  table: LibraryTable,
  id: string,
  changes: Partial<Category | BehaviourType>,
): Promise<void> {
  return updateRows(executor, table, { ...changes, modified: true }, 'id = ?', [id]);
}

export async function appendCategory(
  transaction: SqlExecutor,
  fields: Pick<Category, 'id' | 'name' | 'isCustom'>,
): Promise<void> {
  const sortOrder = await getNextSortOrder(transaction, 'categories');
  await insertRows(transaction, 'categories', [
    { ...fields, sortOrder, modified: fields.isCustom, archived: false },
  ]);
}

export async function appendBehaviour(
  transaction: SqlExecutor,
  fields: Omit<BehaviourType, 'sortOrder' | 'modified' | 'archived'>,
): Promise<void> {
  const sortOrder = await getNextSortOrder(transaction, 'behaviourTypes');
  await insertRows(transaction, 'behaviourTypes', [
    { ...fields, sortOrder, modified: fields.templateKey === null, archived: false },
  ]);
}

export function renameCategory(
  executor: SqlExecutor,
  { id, name }: Pick<Category, 'id' | 'name'>,
): Promise<void> {
  return modifyRow(executor, 'categories', id, { name });
}

export type BehaviourEdit = Pick<BehaviourType, 'id' | 'name' | 'categoryId'>;

/** A behaviour that moves goes to the end of its new category. */
export async function updateBehaviour(
  transaction: SqlExecutor,
  { id, name, categoryId }: BehaviourEdit,
): Promise<void> {
  const current = await findRow(transaction, 'behaviourTypes', id);
  if (current?.name !== name) await modifyRow(transaction, 'behaviourTypes', id, { name });
  if (current?.categoryId !== categoryId) {
    const sortOrder = await getNextSortOrder(transaction, 'behaviourTypes');
    await modifyRow(transaction, 'behaviourTypes', id, { categoryId, sortOrder });
  }
}

export interface Reordering {
  table: LibraryTable;
  orderedIds: string[];
  movedId: string;
}

export async function reorderRows(
  transaction: SqlExecutor,
  { table, orderedIds, movedId }: Reordering,
): Promise<void> {
  for (const [sortOrder, id] of orderedIds.entries())
    await updateRows(transaction, table, { sortOrder }, 'id = ?', [id]);
  await modifyRow(transaction, table, movedId, {});
}

export async function countBehaviourLogs(
  executor: SqlExecutor,
  behaviourId: string,
): Promise<number> {
  const { logCount } = await selectOne<{ logCount: number }>(
    executor,
    'SELECT count(*) AS logCount FROM logs WHERE behaviourTypeId = ?',
    [behaviourId],
  );
  return logCount;
}

async function assertRemovable(executor: SqlExecutor, behaviours: BehaviourType[]): Promise<void> {
  const polarity = findExhaustedPolarity(await getBehaviourLibrary(executor), behaviours);
  if (polarity) throw new Error(`The library must keep one active ${polarity} behaviour`);
}

/** Archives a behaviour that has logs, and deletes any other. */
export async function deleteBehaviour(
  transaction: SqlExecutor,
  behaviour: BehaviourType,
): Promise<void> {
  await assertRemovable(transaction, [behaviour]);
  if ((await countBehaviourLogs(transaction, behaviour.id)) > 0) {
    await modifyRow(transaction, 'behaviourTypes', behaviour.id, { archived: true });
  } else {
    await transaction.execute('DELETE FROM behaviourTypes WHERE id = ?', [behaviour.id]);
  }
}

/** Also restores the behaviour's category if that is archived. */
export async function restoreBehaviour(
  transaction: SqlExecutor,
  { id, categoryId }: BehaviourType,
): Promise<void> {
  await modifyRow(transaction, 'behaviourTypes', id, { archived: false });
  await updateRows(transaction, 'categories', { archived: false }, 'id = ?', [categoryId]);
}

/** Archives or restores a category together with its behaviours. */
export async function setCategoryArchived(
  transaction: SqlExecutor,
  category: CategoryWithBehaviours,
  archived: boolean,
): Promise<void> {
  if (archived) await assertRemovable(transaction, category.behaviours);
  await modifyRow(transaction, 'categories', category.id, { archived });
  await updateRows(transaction, 'behaviourTypes', { archived, modified: true }, 'categoryId = ?', [
    category.id,
  ]);
}

export async function applyTemplate(
  transaction: SqlExecutor,
  createId: () => string,
  template: BehaviourTemplate,
): Promise<void> {
  const plan = planTemplate(await getBehaviourLibrary(transaction), template);
  for (const category of plan.newCategories)
    await appendCategory(transaction, { ...category, isCustom: false });
  for (const addition of plan.additions)
    await appendBehaviour(transaction, { ...addition, id: createId() });
  for (const { behaviour, newName } of plan.renames) {
    await updateRows(transaction, 'behaviourTypes', { name: newName }, 'id = ?', [behaviour.id]);
  }
}

/** Does nothing if the database already has a library. */
export async function insertDefaultLibrary(
  transaction: SqlExecutor,
  createId: () => string,
): Promise<void> {
  const isEmpty = (await getBehaviourLibrary(transaction)).length === 0;
  if (isEmpty) await applyTemplate(transaction, createId, DEFAULT_TEMPLATE);
}
