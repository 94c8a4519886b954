import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import type { Links } from './types';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async openRating() {
    // The store page is preferred because the system may ignore a request for its prompt.
    const url = storeUrl();
    if (url) await Linking.openURL(url);
    else if (await isAvailableAsync()) await requestReview();
    else return 'unavailable';
    return 'opened';
  },
};
