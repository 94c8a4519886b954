import type { FilePath, MimeType, Sharing } from '@/services/types';

import { readFile } from './browserFileStore';

async function downloadFile(path: FilePath, mimeType: MimeType): Promise<void> {
  const file = await readFile(path);
  // `browserPrinter` stores HTML in place of PDF data.
  const isHtml = mimeType === 'application/pdf';
  const blob = new Blob([await file.arrayBuffer()], { type: isHtml ? 'text/html' : mimeType });

  const anchor = document.createElement('a');
  anchor.download = isHtml ? `${file.name}.html` : file.name;
  anchor.href = URL.createObjectURL(blob);
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

export const browserSharing: Sharing = {
  shareFile: downloadFile,
  async saveFile(path, mimeType) {
    await downloadFile(path, mimeType);
    return 'saved';
  },
};
