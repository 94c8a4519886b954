import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath } from './types';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  return [root === 'documents' ? Paths.document : Paths.cache, ...segments];
}

export function resolveFile(path: FilePath): File {
  return new File(...splitPath(path));
}

export function resolveDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

/** Resolves `path` and creates its missing parent directories. */
export function prepareDestination(path: FilePath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
