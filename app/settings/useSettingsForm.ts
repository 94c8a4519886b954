import type { z } from 'zod';

import { useAsyncAction, type AsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm, type Form } from '@/components/hooks/useForm';
import type { Settings } from '@/domain/settings';
import { useUpdateSettings } from '@/queries/settings';

/** A form whose `saveAction` writes the output of `schema` to the settings and goes back. */
export function useSettingsForm<Values extends Record<keyof Values, string>>(
  schema: z.ZodType<Partial<Settings>>,
  initialValues: Values,
): { form: Form<Values, Partial<Settings>>; saveAction: AsyncAction<[]> } {
  const updateSettings = useUpdateSettings();
  const form = useForm(schema, initialValues);
  const closeForm = useDiscardGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const changes = form.validate();
    if (!changes) return;
    await updateSettings.mutateAsync(changes);
    closeForm();
  });

  return { form, saveAction };
}
