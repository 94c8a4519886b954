import type { ReactNode } from 'react';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm } from '@/components/hooks/useForm';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { SaveFooter } from '@/components/SaveFooter';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { createLibraryNameSchema, type CategoryWithBehaviours } from '@/domain/behaviour';
import { formatCount } from '@/domain/text';
import { useCreateCategory, useRenameCategory, useSetCategoryArchived } from '@/queries/behaviours';

import type { ScreenProps } from '../navigation';
import { EditableLibrary } from './EditableLibrary';
import { useConfirmRemoval } from './useConfirmRemoval';

interface CategoryFormProps {
  title: string;
  library: CategoryWithBehaviours[];
  category: CategoryWithBehaviours | undefined;
}

function CategoryForm({ title, library, category }: CategoryFormProps): ReactNode {
  const confirmRemoval = useConfirmRemoval(library);
  const createCategory = useCreateCategory();
  const renameCategory = useRenameCategory();
  const archiveCategory = useSetCategoryArchived(true);
  const form = useForm(createLibraryNameSchema(library, category?.name), {
    name: category?.name ?? '',
  });
  const closeForm = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    if (!category) await createCategory.mutateAsync(input.name);
    else if (input.name !== category.name)
      await renameCategory.mutateAsync({ ...input, id: category.id });
    closeForm();
  });

  const deleteAction = useAsyncAction(async (target: CategoryWithBehaviours) => {
    const behaviours = target.behaviours.filter(({ archived }) => !archived);
    const consequence = `This archives the category and ${formatCount(behaviours.length, 'behaviour')}. No log is lost, and you can bring them back.`;
    if (!(await confirmRemoval({ name: target.name, behaviours, consequence }))) return;
    await archiveCategory.mutateAsync(target);
    closeForm();
  }, useShowSaveError());

  return (
    <Screen title={title} footer={<SaveFooter action={saveAction} />}>
      <TextField label="Name" autoFocus={!category} {...form.bindField('name')} />
      {category && (
        <RowGroup>
          <DeleteRow title="Delete category" onPress={() => deleteAction.run(category)} />
        </RowGroup>
      )}
    </Screen>
  );
}

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactNode {
  const { categoryId } = route.params;
  const title = categoryId ? 'Edit category' : 'New category';
  return (
    <EditableLibrary title={title}>
      {(library) => (
        <CategoryForm
          title={title}
          library={library}
          category={library.find(({ id }) => id === categoryId)}
        />
      )}
    </EditableLibrary>
  );
}
