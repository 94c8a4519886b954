import type { Links } from '@/services/types';

export const browserLinks: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  openRating: async () => 'unavailable',
};
