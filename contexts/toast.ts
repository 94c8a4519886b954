import { createContext } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  title: string;
  detail?: string;
  /** Defaults to `success`. `negative` confirms a negative log; `error` reports a failure. */
  kind?: 'success' | 'negative' | 'error';
  actions?: ToastAction[];
}

/** Replaces the visible toast. Null hides it. */
export type ShowToast = (toast: Toast | null) => void;

export const [ShowToastContext, useShowToast] =
  createRequiredContext<ShowToast>('ShowToastContext');

/** Separate from `ShowToastContext`, so that a toast does not re-render the screen that shows it. */
export const VisibleToastContext = createContext<Toast | null>(null);
