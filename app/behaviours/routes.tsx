import { Stack } from '../navigation';
import { ArchivedBehavioursScreen } from './ArchivedBehavioursScreen';
import { BehaviourEditorScreen } from './BehaviourEditorScreen';
import { BehaviourLibraryScreen } from './BehaviourLibraryScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';
import { ReorderScreen } from './ReorderScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type BehaviourRoutes = {
  BehaviourLibrary: undefined;
  /** Without `behaviourId`, adds a behaviour to the category. */
  BehaviourEditor: { categoryId: string; behaviourId?: string };
  /** Without `categoryId`, adds a category. */
  CategoryEditor: { categoryId?: string };
  /** Orders the behaviours of `categoryId`, or else the categories. */
  Reorder: { categoryId?: string };
  Templates: undefined;
  ArchivedBehaviours: undefined;
};

export const behaviourScreens = (
  <>
    <Stack.Screen name="BehaviourLibrary" component={BehaviourLibraryScreen} />
    <Stack.Screen name="BehaviourEditor" component={BehaviourEditorScreen} />
    <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
    <Stack.Screen name="Reorder" component={ReorderScreen} />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="ArchivedBehaviours" component={ArchivedBehavioursScreen} />
  </>
);
