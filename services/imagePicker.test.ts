import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { clearFileSystem, createFile, listNames } from '@/tests/support/expoFileSystem';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

function mockPickedImage(width: number, height: number) {
  const { uri } = createFile(Paths.cache, 'picked.heic', 'heic data');
  const saveAsync = jest.fn(async () => createFile(Paths.cache, 'saved.png', 'png data'));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, width: 0, height: 0 }] });
  return { ...context, saveAsync };
}

beforeEach(clearFileSystem);

test('offers only images', async () => {
  mockPickedImage(100, 100);

  await imagePicker.pickPng(512);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
});

test('encodes the image as base64 PNG', async () => {
  const { saveAsync } = mockPickedImage(100, 100);

  expect(await imagePicker.pickPng(512)).toBe(btoa('png data'));
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test.each([
  [2000, 1000, { width: 512 }],
  [300, 513, { height: 512 }],
])('resizes a %i × %i image by its longer side', async (width, height, expectedSize) => {
  const { resize } = mockPickedImage(width, height);

  await imagePicker.pickPng(512);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('does not resize an image within the limit', async () => {
  const { resize } = mockPickedImage(512, 200);

  await imagePicker.pickPng(512);

  expect(resize).not.toHaveBeenCalled();
});

test('leaves no file in the cache', async () => {
  mockPickedImage(2000, 1000);

  await imagePicker.pickPng(512);

  expect(listNames(Paths.cache)).toEqual([]);
});

test('rejects and deletes the copy when decoding fails', async () => {
  mockPickedImage(100, 100).renderAsync.mockRejectedValue(new Error('corrupt image'));

  await expect(imagePicker.pickPng(512)).rejects.toThrow('corrupt image');
  expect(listNames(Paths.cache)).toEqual([]);
});

test('resolves to null on cancel', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickPng(512)).toBeNull();
});
