import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/domain/taskQueue';

import { loadEmbeddedFonts } from './embeddedFonts';
import { hasErrorCode } from './errorCodes';
import { prepareDestination, resolveFile } from './filePaths';
import { insertPageRule, PAPER_SIZE_POINTS } from './pageSetup';
import type { PageSetup, Printer } from './types';

const RENDER_TIMEOUT_MS = 60_000;
const IOS_CANCEL_CODE = 'ERR_PRINT_INCOMPLETE';

/** Concurrent renders hang in expo-print. */
const enqueueRender = createTaskQueue();

/** iOS takes margins from the `margins` option, and Android from an `@page` rule. */
function createPrintOptions(html: string, pageSetup: PageSetup): FilePrintOptions {
  const size = PAPER_SIZE_POINTS[pageSetup.paperSize];
  if (Platform.OS === 'android') {
    // Without `textZoom`, the system font scale changes the layout.
    return { ...size, html: insertPageRule(html, pageSetup), textZoom: 100 };
  }
  const margin = pageSetup.marginPoints;
  return { ...size, html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

function renderPdf(options: FilePrintOptions): Promise<File> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .then(({ uri }) => resolve(new File(uri)))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  loadFonts: () => loadEmbeddedFonts((uri) => new File(uri).base64()),
  createPdf: (html, pageSetup, destination) =>
    enqueueRender(async () => {
      const pdf = await renderPdf(createPrintOptions(html, pageSetup));
      await pdf.move(prepareDestination(destination), { overwrite: true });
    }),
  async printPdf(path) {
    try {
      await printAsync({ uri: resolveFile(path).uri });
    } catch (error) {
      if (!hasErrorCode(error, IOS_CANCEL_CODE)) throw error;
    }
  },
};
