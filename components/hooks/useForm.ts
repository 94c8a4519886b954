import { useState } from 'react';
import type { z } from 'zod';

export interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Values, Output> {
  isDirty: boolean;
  /** Returns the props that connect a `TextField` to the field `name`. */
  bindField(name: keyof Values): TextFieldBinding;
  /** Returns the parsed values, or null after showing each field's error. */
  validate(): Output | null;
}

/** Holds a form's text fields. Errors show from the first `validate` call and then follow edits. */
export function useForm<Values extends Record<keyof Values, string>, Output>(
  schema: z.ZodType<Output>,
  initialValues: Values,
): Form<Values, Output> {
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const result = schema.safeParse(values);
  const issues = showsErrors ? (result.error?.issues ?? []) : [];

  return {
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    bindField: (name) => ({
      value: values[name],
      error: issues.find((issue) => issue.path[0] === name)?.message,
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
    }),
    validate: () => {
      setShowsErrors(true);
      return result.success ? result.data : null;
    },
  };
}
