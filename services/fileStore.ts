import { File, FileMode } from 'expo-file-system';

import { prepareDestination, resolveDirectory, resolveFile } from './filePaths';
import type { FileStore } from './types';

export const fileStore: FileStore = {
  async writeText(path, chunks) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    // On a full disk a handle throws, whereas `write` with `append` raises an NSException on iOS.
    const handle = file.open(FileMode.WriteOnly);
    try {
      const encoder = new TextEncoder();
      for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
    } finally {
      handle.close();
    }
  },
  async writeBase64(path, base64) {
    prepareDestination(path).write(base64, { encoding: 'base64' });
  },
  readBytes: async (path) => resolveFile(path).bytes(),
  readBase64: async (path) => resolveFile(path).base64(),
  async getByteCount(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  async listFiles(path) {
    const directory = resolveDirectory(path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size }));
  },
  moveFile: async (source, destination) =>
    resolveFile(source).move(prepareDestination(destination)),
  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
};
