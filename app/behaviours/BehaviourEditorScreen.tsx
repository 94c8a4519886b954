import { useState, type ReactNode } from 'react';

import { PolarityToggle } from '@/components/BehaviourPicker';
import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm } from '@/components/hooks/useForm';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { SaveFooter } from '@/components/SaveFooter';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RadioRow } from '@/components/ui/SelectionRows';
import { TextField } from '@/components/ui/TextField';
import {
  createLibraryNameSchema,
  type BehaviourType,
  type CategoryWithBehaviours,
} from '@/domain/behaviour';
import { POLARITY_LABELS, type Polarity } from '@/domain/polarity';
import { formatCount } from '@/domain/text';
import {
  useBehaviourLogCount,
  useCreateBehaviour,
  useDeleteBehaviour,
  useUpdateBehaviour,
} from '@/queries/behaviours';

import type { ScreenProps } from '../navigation';
import { EditableLibrary } from './EditableLibrary';
import { useConfirmRemoval } from './useConfirmRemoval';

interface DeleteBehaviourRowProps {
  library: CategoryWithBehaviours[];
  behaviour: BehaviourType;
  onDeleted(): void;
}

function DeleteBehaviourRow({ library, behaviour, onDeleted }: DeleteBehaviourRowProps): ReactNode {
  const confirmRemoval = useConfirmRemoval(library);
  const deleteBehaviour = useDeleteBehaviour();
  const logCountQuery = useBehaviourLogCount(behaviour.id);

  const deleteAction = useAsyncAction(async () => {
    const { data: logCount } = await logCountQuery.refetch({ throwOnError: true });
    const consequence = logCount
      ? `It has ${formatCount(logCount, 'log')}, so it will be archived. It stays in summaries and reports, and you can bring it back.`
      : 'It has no logs, so nothing else changes.';
    if (!(await confirmRemoval({ name: behaviour.name, behaviours: [behaviour], consequence })))
      return;
    await deleteBehaviour.mutateAsync(behaviour);
    onDeleted();
  }, useShowSaveError());

  return (
    <RowGroup>
      <DeleteRow title="Delete behaviour" onPress={deleteAction.run} />
    </RowGroup>
  );
}

interface BehaviourFormProps {
  title: string;
  library: CategoryWithBehaviours[];
  initialCategoryId: string;
  behaviourId: string | undefined;
}

function BehaviourForm({
  title,
  library,
  initialCategoryId,
  behaviourId,
}: BehaviourFormProps): ReactNode {
  const createBehaviour = useCreateBehaviour();
  const updateBehaviour = useUpdateBehaviour();
  const behaviours = library.flatMap((category) => category.behaviours);
  // Held in state, so that the form keeps its content while it closes after a deletion.
  const [behaviour] = useState(() => behaviours.find(({ id }) => id === behaviourId));
  const [polarity, setPolarity] = useState<Polarity>('positive');
  const [categoryId, setCategoryId] = useState(initialCategoryId);
  const form = useForm(createLibraryNameSchema(behaviours, behaviour?.name), {
    name: behaviour?.name ?? '',
  });
  const closeForm = useDiscardGuard(form.isDirty || categoryId !== initialCategoryId);

  const saveAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input) return;
    if (behaviour) await updateBehaviour.mutateAsync({ ...input, id: behaviour.id, categoryId });
    else await createBehaviour.mutateAsync({ ...input, polarity, categoryId });
    closeForm();
  });

  return (
    <Screen
      title={title}
      subtitle={behaviour && POLARITY_LABELS[behaviour.polarity]}
      footer={<SaveFooter action={saveAction} />}
    >
      <TextField
        label="Name"
        autoFocus={!behaviour}
        hint={behaviour && 'A new name also shows on earlier logs.'}
        {...form.bindField('name')}
      />
      {!behaviour && <PolarityToggle value={polarity} onChange={setPolarity} />}
      <RowGroup title="Category">
        {library
          .filter(({ archived }) => !archived)
          .map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              isChecked={id === categoryId}
              onSelect={() => setCategoryId(id)}
            />
          ))}
      </RowGroup>
      {behaviour && (
        <DeleteBehaviourRow library={library} behaviour={behaviour} onDeleted={closeForm} />
      )}
    </Screen>
  );
}

export function BehaviourEditorScreen({ route }: ScreenProps<'BehaviourEditor'>): ReactNode {
  const { categoryId, behaviourId } = route.params;
  const title = behaviourId ? 'Edit behaviour' : 'New behaviour';
  return (
    <EditableLibrary title={title}>
      {(library) => (
        <BehaviourForm
          title={title}
          library={library}
          initialCategoryId={categoryId}
          behaviourId={behaviourId}
        />
      )}
    </EditableLibrary>
  );
}
