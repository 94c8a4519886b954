import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';

export interface AsyncAction<Parameters extends unknown[]> {
  run(...parameters: Parameters): void;
  isPending: boolean;
  /** True after a rejection, until the next run. */
  hasFailed: boolean;
}

/**
 * Runs `action` once per double tap: a call is ignored while one is pending, and after the screen
 * has lost focus. A rejection sets `hasFailed` and is passed to `onError`.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Parameters> {
  const navigation = use(NavigationContext);
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    isRunningRef.current = true;
    setStatus('pending');
    try {
      await action(...parameters);
      setStatus('idle');
    } catch (error) {
      setStatus('failed');
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
