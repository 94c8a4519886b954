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

/** Replaces the visible toast. */
export type ShowToast = (toast: Toast) => void;

export const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');
