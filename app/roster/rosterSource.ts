import { exceedsNameLimit } from '@/domain/roster';
import {
  checkFileContent,
  checkFileMetadata,
  decodeRoster,
  type FileRejection,
} from '@/domain/rosterFile';
import type { DocumentPicker } from '@/services/types';

export interface RosterSource {
  text: string;
  /** Null for pasted text. The bytes stay in memory so that another encoding can be applied. */
  file: { name: string; bytes: Uint8Array } | null;
}

export type SourceRejection = FileRejection | 'tooManyNames' | 'unreadable';

export type SourceResult = { source: RosterSource } | { rejection: SourceRejection };

export function createSource(text: string, file: RosterSource['file'] = null): SourceResult {
  return exceedsNameLimit(text) ? { rejection: 'tooManyNames' } : { source: { text, file } };
}

/** Resolves to null if the teacher cancels. Deletes the picker's copy in every other case. */
export async function pickSource(documentPicker: DocumentPicker): Promise<SourceResult | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  try {
    const metadataRejection = checkFileMetadata(document.name, document.byteCount);
    if (metadataRejection) return { rejection: metadataRejection };
    const bytes = await document.readBytes();
    const contentRejection = checkFileContent(bytes);
    if (contentRejection) return { rejection: contentRejection };
    return createSource(decodeRoster(bytes), { name: document.name, bytes });
  } finally {
    await document.deleteCopy();
  }
}
