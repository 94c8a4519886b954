import type { PaperSize } from '@/domain/settings';

import type { PageSetup } from './types';

export const PAPER_SIZE_POINTS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Inserts `pageSetup` as a CSS `@page` rule before the `</head>` tag of `html`. */
export function insertPageRule(html: string, { paperSize, marginPoints }: PageSetup): string {
  const rule = `@page { size: ${paperSize}; margin: ${marginPoints}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
