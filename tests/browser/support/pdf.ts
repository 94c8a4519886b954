import { execFileSync } from 'node:child_process';

import type { Browser } from '@playwright/test';

/** Prints `html` to `outputPath` offline and without scripts, and reads it back with Poppler. */
export async function printToPdf(browser: Browser, html: string, outputPath: string) {
  const context = await browser.newContext({ offline: true, javaScriptEnabled: false });
  const requestedUrls: string[] = [];
  context.on('request', (request) => {
    if (!request.url().startsWith('data:')) requestedUrls.push(request.url());
  });
  const page = await context.newPage();
  await page.setContent(html);
  await page.pdf({ path: outputPath, preferCSSPageSize: true });
  await context.close();

  const runTool = (name: string, ...args: string[]) =>
    execFileSync(name, args, { encoding: 'utf8' });
  const text = runTool('pdftotext', '-layout', outputPath, '-');
  const fontLines = runTool('pdffonts', outputPath).trim().split('\n').slice(2);
  return {
    requestedUrls,
    /** The trimmed text of each page, with runs of spaces collapsed. */
    pages: text
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.replace(/ +/g, ' ').trim()),
    /** The text in drawing order, which keeps the lines of one table cell together. */
    rawText: runTool('pdftotext', '-raw', outputPath, '-'),
    fonts: fontLines.map((line) => ({
      name: line.split(' ')[0].replace(/^[A-Z]{6}\+/, ''),
      isEmbedded: line.split(/ +/).at(-5) === 'yes',
    })),
    pageSize: runTool('pdfinfo', outputPath).match(/Page size:.*\((\w+)\)/)?.[1],
  };
}
