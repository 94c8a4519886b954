import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  clearFileSystem,
  createCodedError,
  createFile,
  listNames,
} from '@/tests/support/expoFileSystem';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const directory = new Directory(Paths.document, 'picked');

function saveReport() {
  return sharing.saveFile('cache/report.pdf', 'application/pdf');
}

beforeEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
  createFile(Paths.cache, 'report.pdf', 'pdf data');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

test('shares the file URI with its MIME type', async () => {
  await sharing.shareFile('cache/7B report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}7B%20report.pdf`, {
    mimeType: 'application/pdf',
  });
});

test('saves a copy in the picked directory', async () => {
  expect(await saveReport()).toBe('saved');

  expect(await (directory.list()[0] as File).text()).toBe('pdf data');
});

test('numbers a duplicate name on iOS, and leaves that to the provider on Android', async () => {
  createFile(directory, 'report.pdf', 'first');
  createFile(directory, 'report (2).pdf', 'second');
  const createDestination = jest
    .spyOn(directory, 'createFile')
    .mockReturnValue(createFile(directory, 'destination.pdf', ''));

  await saveReport();

  const expectedName = Platform.OS === 'ios' ? 'report (3).pdf' : 'report.pdf';
  expect(createDestination).toHaveBeenCalledWith(expectedName, 'application/pdf');
});

test('resolves to cancelled when the directory picker is dismissed', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));

  expect(await saveReport()).toBe('cancelled');
});

test('rejects when the directory picker fails', async () => {
  const error = createCodedError('ERR_PICKING_IN_PROGRESS');
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

  await expect(saveReport()).rejects.toBe(error);
});

test('rejects and leaves no partial file when the write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('no space left');
  });

  await expect(saveReport()).rejects.toThrow('no space left');
  expect(listNames(directory)).toEqual([]);
});
