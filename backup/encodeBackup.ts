import type { SqlExecutor } from '@/database/connection';
import { selectJsonChunk } from '@/database/rows';
import { getSettings } from '@/database/settings';
import { RECORD_TABLES, type TableName } from '@/database/tables';
import { BACKUP_FORMAT_VERSION, BACKUP_SETTINGS_FIELDS } from '@/domain/backupFile';
import { readLogoBase64 } from '@/services/logoFiles';
import type { FileStore } from '@/services/types';

export interface TextChunk {
  text: string;
  /** The UTF-8 length of `text`. */
  byteCount: number;
}

function createChunk(text: string): TextChunk {
  return { text, byteCount: new TextEncoder().encode(text).length };
}

async function* encodeTable(executor: SqlExecutor, table: TableName): AsyncGenerator<TextChunk> {
  yield createChunk(`"${table}":[\n`);
  let chunk = await selectJsonChunk(executor, table, 0);
  while (chunk) {
    yield { text: chunk.json, byteCount: chunk.byteCount };
    chunk = await selectJsonChunk(executor, table, chunk.lastRowid);
    yield createChunk(chunk ? ',\n' : '\n');
  }
  yield createChunk('],\n');
}

/** Yields the backup document in order, one record to a line, without holding it in memory. */
export async function* encodeBackup(
  executor: SqlExecutor,
  files: FileStore,
  exportedAt: Date,
): AsyncGenerator<TextChunk> {
  yield createChunk(
    `{"formatVersion":${BACKUP_FORMAT_VERSION},"exportedAt":${JSON.stringify(exportedAt)},\n`,
  );
  for (const table of RECORD_TABLES) yield* encodeTable(executor, table);

  const settings = await getSettings(executor);
  const logoBase64 = await readLogoBase64(files, settings.logoPath);
  if (logoBase64 !== null) yield createChunk(`"logoBase64":${JSON.stringify(logoBase64)},\n`);
  yield createChunk(`"settings":${JSON.stringify(settings, BACKUP_SETTINGS_FIELDS)}}\n`);
}
