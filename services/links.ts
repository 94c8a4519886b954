import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import type { Links } from './types';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async openRating() {
    // The store page is preferred because the system may ignore a request for its prompt.
    const url = storeUrl();
    if (!url && !(await isAvailableAsync())) return 'unavailable';
    try {
      await (url ? Linking.openURL(url) : requestReview());
      return 'opened';
    } catch {
      // Google Play rejects the request when it is offline or did not install the app.
      return 'unavailable';
    }
  },
};
