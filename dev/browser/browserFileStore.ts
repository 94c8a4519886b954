/// <reference lib="dom.asynciterable" />
import type { FileEntry, FilePath, FileStore } from '@/services/types';

import { decodeBase64, encodeBase64 } from './base64';

type Chunks = Iterable<BlobPart> | AsyncIterable<BlobPart>;

function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

function openParentDirectory(path: FilePath, create = false): Promise<FileSystemDirectoryHandle> {
  return openDirectory(path.slice(0, path.lastIndexOf('/')), create);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function readFile(path: FilePath): Promise<File> {
  const directory = await openParentDirectory(path);
  return (await directory.getFileHandle(getFileName(path))).getFile();
}

async function writeFile(path: FilePath, chunks: Chunks): Promise<void> {
  const directory = await openParentDirectory(path, true);
  const handle = await directory.getFileHandle(getFileName(path), { create: true });
  const stream = await handle.createWritable();
  try {
    for await (const chunk of chunks) await stream.write(chunk);
  } finally {
    await stream.close();
  }
}

async function removeFile(path: FilePath): Promise<void> {
  await (await openParentDirectory(path)).removeEntry(getFileName(path));
}

async function getByteCount(path: FilePath): Promise<number | null> {
  return (await readFile(path).catch(ignoreNotFound))?.size ?? null;
}

/** Stores files in the origin private file system, where they persist over a reload. */
export const browserFileStore: FileStore = {
  writeText: writeFile,
  writeBase64: async (path, base64) => writeFile(path, [decodeBase64(base64)]),
  readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
  readBase64: async (path) => encodeBase64(await readFile(path)),
  getByteCount,
  async listFiles(path) {
    const directory = await openDirectory(path).catch(ignoreNotFound);
    const entries: FileEntry[] = [];
    for await (const handle of directory?.values() ?? []) {
      if (handle instanceof FileSystemFileHandle) {
        entries.push({ name: handle.name, byteCount: (await handle.getFile()).size });
      }
    }
    return entries;
  },
  async moveFile(source, destination) {
    if ((await getByteCount(destination)) !== null) {
      throw new Error(`File already exists: ${destination}`);
    }
    await writeFile(destination, [await readFile(source)]);
    await removeFile(source);
  },
  async deleteFile(path) {
    await removeFile(path).catch(ignoreNotFound);
  },
};
