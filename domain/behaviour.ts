import { z } from 'zod';

import { POLARITIES, type Polarity } from './polarity';
import { createRequiredNameSchema } from './text';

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

export function listActiveBehaviours(library: CategoryWithBehaviours[]): BehaviourType[] {
  return getLoggableBehaviours(library, null).flatMap((category) => category.behaviours);
}

/** Returns a polarity that would have no active behaviour left once `removed` is deleted. */
export function findExhaustedPolarity(
  library: CategoryWithBehaviours[],
  removed: BehaviourType[],
): Polarity | undefined {
  const active = listActiveBehaviours(library);
  return POLARITIES.find((polarity) => {
    const candidates = active.filter((behaviour) => behaviour.polarity === polarity);
    return (
      candidates.length > 0 && candidates.every(({ id }) => removed.some((row) => row.id === id))
    );
  });
}

export function hasSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** The form schema of a behaviour or a category, whose new name differs from those of `rows`. */
export function createLibraryNameSchema(
  rows: { name: string }[],
  currentName: string | undefined,
): z.ZodType<{ name: string }> {
  const otherRows = rows.filter(({ name }) => name !== currentName);
  return z.object({
    name: createRequiredNameSchema('Enter a name.').refine(
      (name) => !otherRows.some((row) => hasSameName(row.name, name)),
      'That name is already in your library, or in Archived.',
    ),
  });
}
