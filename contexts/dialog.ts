import { createRequiredContext } from './createRequiredContext';

export interface DialogAction<Value> {
  label: string;
  value: Value;
  /** Defaults to `primary`. */
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  actions: DialogAction<Value>[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

/** Resolves to the chosen action's value, or to null when the dialog is dismissed. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export const [DialogContext, useShowDialog] = createRequiredContext<ShowDialog>('DialogContext');
