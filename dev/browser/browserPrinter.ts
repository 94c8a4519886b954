import { loadEmbeddedFonts } from '@/services/embeddedFonts';
import { insertPageRule } from '@/services/pageSetup';
import type { Printer } from '@/services/types';

import { encodeBase64 } from './base64';
import { browserFileStore, readFile } from './browserFileStore';

/** A script cannot make a PDF in a browser, so the "PDF" file holds the HTML to print. */
export const browserPrinter: Printer = {
  loadFonts: () => loadEmbeddedFonts(async (uri) => encodeBase64(await (await fetch(uri)).blob())),
  createPdf: (html, pageSetup, destination) =>
    browserFileStore.writeText(destination, [insertPageRule(html, pageSetup)]),
  async printPdf(path) {
    const frame = document.createElement('iframe');
    frame.title = 'Print preview';
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = await (await readFile(path)).text();
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });

    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },
};
