import { File, Paths } from 'expo-file-system';

import { clearFileSystem } from '@/tests/support/expoFileSystem';
import { createMemoryFileStore } from '@/tests/support/memoryFileStore';

import { fileStore } from './fileStore';
import type { FileStore } from './types';

beforeEach(clearFileSystem);

test('resolves each root to its device directory', async () => {
  await fileStore.writeText('documents/a.txt', ['document']);
  await fileStore.writeText('cache/a.txt', ['cache']);

  expect(await new File(Paths.document, 'a.txt').text()).toBe('document');
  expect(await new File(Paths.cache, 'a.txt').text()).toBe('cache');
});

// The fake runs the same cases, so that the tests which use it can rely on it.
describe.each([
  ['fileStore', () => fileStore],
  ['createMemoryFileStore', createMemoryFileStore],
])('%s', (_name, createStore) => {
  let files: FileStore;

  beforeEach(() => {
    files = createStore();
  });

  async function readText(path: Parameters<FileStore['readBytes']>[0]) {
    return new TextDecoder().decode(await files.readBytes(path));
  }

  test('concatenates asynchronous chunks as UTF-8 in a new directory', async () => {
    async function* generateChunks() {
      yield 'Chloé ';
      yield '李';
    }

    await files.writeText('documents/backups/daily/a.json', generateChunks());

    expect(await readText('documents/backups/daily/a.json')).toBe('Chloé 李');
  });

  test('replaces a longer file completely', async () => {
    await files.writeText('cache/a.txt', ['a long text']);

    await files.writeText('cache/a.txt', ['short']);

    expect(await readText('cache/a.txt')).toBe('short');
  });

  test('rejects with the error of the chunk source', async () => {
    function* generateChunks() {
      yield '{';
      throw new Error('query failed');
    }

    await expect(files.writeText('cache/a.txt', generateChunks())).rejects.toThrow('query failed');
  });

  test('stores base64 as decoded bytes', async () => {
    await files.writeBase64('documents/logo/a.png', 'AP8Q');

    expect([...(await files.readBytes('documents/logo/a.png'))]).toEqual([0, 255, 16]);
    expect(await files.readBase64('documents/logo/a.png')).toBe('AP8Q');
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readBytes('cache/missing.txt')).rejects.toThrow();
  });

  test('distinguishes an empty file from a missing one', async () => {
    await files.writeText('cache/empty.txt', []);

    expect(await files.getByteCount('cache/empty.txt')).toBe(0);
    expect(await files.getByteCount('cache/missing.txt')).toBeNull();
  });

  test('lists the files of a directory without its subdirectories', async () => {
    await files.writeText('cache/reports/a.pdf', ['abc']);
    await files.writeText('cache/reports/old/b.pdf', ['abc']);

    expect(await files.listFiles('cache/reports')).toEqual([{ name: 'a.pdf', byteCount: 3 }]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.listFiles('cache/missing')).toEqual([]);
  });

  test('keeps URL delimiters in a file name', async () => {
    await files.writeText('cache/reports/Zoë #1 100%?.pdf', ['abc']);

    expect(await files.listFiles('cache/reports')).toEqual([
      { name: 'Zoë #1 100%?.pdf', byteCount: 3 },
    ]);
  });

  test('moves a file into a new directory', async () => {
    await files.writeText('cache/a.tmp', ['abc']);

    await files.moveFile('cache/a.tmp', 'documents/backups/a.json');

    expect(await readText('documents/backups/a.json')).toBe('abc');
    expect(await files.getByteCount('cache/a.tmp')).toBeNull();
  });

  test('rejects a move onto an existing file', async () => {
    await files.writeText('cache/a.txt', ['new']);
    await files.writeText('cache/b.txt', ['old']);

    await expect(files.moveFile('cache/a.txt', 'cache/b.txt')).rejects.toThrow();
    expect(await readText('cache/b.txt')).toBe('old');
  });

  test('deletes a file idempotently', async () => {
    await files.writeText('cache/a.txt', ['abc']);

    await files.deleteFile('cache/a.txt');
    await files.deleteFile('cache/a.txt');

    expect(await files.getByteCount('cache/a.txt')).toBeNull();
  });
});
