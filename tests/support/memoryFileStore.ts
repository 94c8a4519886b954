import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import type { FilePath, FileStore } from '@/services/types';

export function createMemoryFileStore(): FileStore {
  const contentsByPath = new Map<string, Buffer>();

  function getContents(path: FilePath): Buffer {
    const contents = contentsByPath.get(path);
    if (!contents) throw new Error(`File does not exist: ${path}`);
    return contents;
  }

  return {
    async writeText(path, chunks) {
      const buffers: Buffer[] = [];
      contentsByPath.set(path, Buffer.alloc(0));
      try {
        for await (const chunk of chunks) buffers.push(Buffer.from(chunk));
      } finally {
        // As on a device, an error from `chunks` leaves a partial file.
        contentsByPath.set(path, Buffer.concat(buffers));
      }
    },
    async writeBase64(path, base64) {
      contentsByPath.set(path, Buffer.from(base64, 'base64'));
    },
    readBytes: async (path) => new Uint8Array(getContents(path)),
    readBase64: async (path) => getContents(path).toString('base64'),
    getByteCount: async (path) => contentsByPath.get(path)?.length ?? null,
    listFiles: async (directory) =>
      [...contentsByPath]
        .filter(([path]) => posix.relative(directory, posix.dirname(path)) === '')
        .map(([path, contents]) => ({ name: posix.basename(path), byteCount: contents.length })),
    async moveFile(source, destination) {
      if (contentsByPath.has(destination)) throw new Error(`File already exists: ${destination}`);
      contentsByPath.set(destination, getContents(source));
      contentsByPath.delete(source);
    },
    async deleteFile(path) {
      contentsByPath.delete(path);
    },
  };
}
