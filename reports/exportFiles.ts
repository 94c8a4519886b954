import { getFirstDay, getLastDay, type DateRange } from '@/domain/dateRange';
import type { FilePath, FileStore, MimeType } from '@/services/types';

const EXPORT_DIRECTORY = 'cache/exports';

/** At four UTF-8 bytes each, leaves room for the dates within a file name's 255 bytes. */
const MAX_SUBJECT_LENGTH = 52;

/** Reserved in Windows file names or in a file URI, and control and text-direction characters. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#^`[\]{}\0-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069]/g;

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } satisfies Record<string, MimeType>;

export interface ExportFile {
  name: string;
  path: FilePath;
  mimeType: MimeType;
}

function sanitizeSubject(subject: string): string {
  const words = subject.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  // A leading dot hides a file.
  const characters = [...words.replace(/^[. ]+/, '')];
  return characters.slice(0, MAX_SUBJECT_LENGTH).join('').trim() || 'Report';
}

/** Names a file such as `Finn O’Brien 2026-11-02 to 2026-12-18.pdf`. Writes nothing. */
export function describeExportFile(
  subject: string,
  range: DateRange,
  extension: keyof typeof MIME_TYPES,
): ExportFile {
  const firstDay = getFirstDay(range);
  const lastDay = getLastDay(range);
  const period = firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`;
  const name = `${sanitizeSubject(subject)} ${period}.${extension}`;
  return { name, path: `${EXPORT_DIRECTORY}/${name}`, mimeType: MIME_TYPES[extension] };
}

export async function deleteExportFiles(files: FileStore): Promise<void> {
  for (const { name } of await files.listFiles(EXPORT_DIRECTORY)) {
    await files.deleteFile(`${EXPORT_DIRECTORY}/${name}`);
  }
}
