import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import { links } from './links';

jest.mock('expo-store-review', () => ({
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
  storeUrl: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('opens a URL without calling canOpenURL', async () => {
  await links.openUrl('mailto:feedback@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:feedback@example.com');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no handler'));

  await expect(links.openUrl('mailto:feedback@example.com')).rejects.toThrow('no handler');
});

test('opens the system settings', async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('rating opens the configured store page', async () => {
  jest.mocked(storeUrl).mockReturnValue('https://example.com/store');

  expect(await links.openRating()).toBe('opened');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/store');
  expect(requestReview).not.toHaveBeenCalled();
});

test('rating requests the system prompt when no store page is configured', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);

  expect(await links.openRating()).toBe('opened');
  expect(requestReview).toHaveBeenCalled();
});

test('rating is unavailable without a store page or a prompt', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await links.openRating()).toBe('unavailable');
});

test('rating is unavailable when the store refuses the prompt', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(requestReview).mockRejectedValue(new Error('review task failed'));

  expect(await links.openRating()).toBe('unavailable');
});
