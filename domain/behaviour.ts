import type { Polarity } from './polarity';

export interface Category {
  id: string;
  name: string;
  sortOrder: number;
  isCustom: boolean;
  modified: boolean;
  archived: boolean;
}

export interface BehaviourType {
  id: string;
  categoryId: string;
  name: string;
  polarity: Polarity;
  sortOrder: number;
  archived: boolean;
  modified: boolean;
  templateKey: string | null;
}

export interface CategoryWithBehaviours extends Category {
  behaviours: BehaviourType[];
}

/** Keeps the active behaviours of `polarity` (of both, if null) and drops empty categories. */
export function getLoggableBehaviours(
  library: CategoryWithBehaviours[],
  polarity: Polarity | null,
): CategoryWithBehaviours[] {
  return library
    .filter((category) => !category.archived)
    .map((category) => ({
      ...category,
      behaviours: category.behaviours.filter(
        (behaviour) =>
          !behaviour.archived && (polarity ?? behaviour.polarity) === behaviour.polarity,
      ),
    }))
    .filter((category) => category.behaviours.length > 0);
}
