import { AppState } from 'react-native';

import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
