// Helpers for the in-memory expo-file-system mock that jest-expo installs.
import { Directory, File, Paths } from 'expo-file-system';

export function clearFileSystem(): void {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function createFile(directory: Directory, path: string, content: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function listNames(directory: Directory): string[] {
  return directory
    .list()
    .map((entry) => entry.name)
    .sort();
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
