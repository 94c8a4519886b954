import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { clearFileSystem, createFile, listNames } from '@/tests/support/expoFileSystem';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
  const { uri } = createFile(Paths.cache, 'random-name.csv', 'abc');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: '7B.csv', uri, lastModified: 0 }] });
});

test('offers files of every type', async () => {
  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the original name and the size without reading the file', async () => {
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  expect(await documentPicker.pickDocument()).toMatchObject({ name: '7B.csv', byteCount: 3 });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reads the bytes of the picked file', async () => {
  const document = await documentPicker.pickDocument();

  expect([...(await document!.readBytes())]).toEqual([97, 98, 99]);
});

test('deletes the cached copy', async () => {
  const document = await documentPicker.pickDocument();

  await document!.deleteCopy();

  expect(listNames(Paths.cache)).toEqual([]);
});

test('resolves to null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('provider failed'));

  await expect(documentPicker.pickDocument()).rejects.toThrow('provider failed');
});
