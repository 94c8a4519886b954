import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import {
  BackupRejectedError,
  exceedsSizeLimit,
  parseBackup,
  type BackupDocument,
} from '@/domain/backupFile';
import type { FileStore, PickedDocument } from '@/services/types';

import { getBackupPath } from './backupDirectory';

/** The decoder is strict, so that a corrupt byte never becomes U+FFFD in a name. */
function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupRejectedError('invalid', `The bytes are not valid ${encoding}`, { cause });
  }
}

async function readBackup(
  file: Pick<PickedDocument, 'byteCount' | 'readBytes'>,
): Promise<BackupDocument> {
  if (exceedsSizeLimit(file.byteCount)) {
    throw new BackupRejectedError('tooLarge', `${file.byteCount} bytes exceed the size limit`);
  }
  return parseBackup(decodeText(await file.readBytes()));
}

/** Also deletes the picker's cached copy, which holds pupil data. */
export async function readPickedBackup(picked: PickedDocument): Promise<BackupDocument> {
  try {
    return await readBackup(picked);
  } finally {
    await picked.deleteCopy();
  }
}

export async function readStoredBackup(
  files: FileStore,
  fileName: string,
): Promise<BackupDocument> {
  const path = getBackupPath(fileName);
  const byteCount = await files.getByteCount(path);
  if (byteCount === null) throw new Error(`File does not exist: ${path}`);
  return readBackup({ byteCount, readBytes: () => files.readBytes(path) });
}
