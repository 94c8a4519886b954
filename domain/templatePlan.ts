import {
  hasSameName,
  listActiveBehaviours,
  type BehaviourType,
  type CategoryWithBehaviours,
} from './behaviour';
import type { BehaviourTemplate, TemplateBehaviour } from './templates';

export interface TemplatePlan {
  newCategories: { id: string; name: string }[];
  additions: (TemplateBehaviour & { categoryId: string; categoryName: string })[];
  renames: { behaviour: BehaviourType; newName: string }[];
}

/**
 * Returns the changes that applying `template` makes. It leaves out modified rows, the behaviours
 * of a deleted category, and any change that would list one name twice.
 */
export function planTemplate(
  library: CategoryWithBehaviours[],
  template: BehaviourTemplate,
): TemplatePlan {
  const plan: TemplatePlan = { newCategories: [], additions: [], renames: [] };
  const allBehaviours = library.flatMap((category) => category.behaviours);
  const activeBehaviours = listActiveBehaviours(library);

  for (const { id, name, behaviours } of template.categories) {
    const category =
      library.find((row) => row.id === id) ??
      library.find((row) => !row.archived && hasSameName(row.name, name));
    if (category?.archived) continue;

    for (const entry of behaviours) {
      const existing = allBehaviours.find((row) => row.templateKey === entry.templateKey);
      const isNameTaken = activeBehaviours.some((row) => hasSameName(row.name, entry.name));
      if (isNameTaken || existing?.modified) continue;
      if (!existing)
        plan.additions.push({
          ...entry,
          categoryId: category?.id ?? id,
          categoryName: category?.name ?? name,
        });
      else if (existing.name !== entry.name)
        plan.renames.push({ behaviour: existing, newName: entry.name });
    }
    if (!category && plan.additions.some(({ categoryId }) => categoryId === id))
      plan.newCategories.push({ id, name });
  }
  return plan;
}
