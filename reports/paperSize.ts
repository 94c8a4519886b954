import type { PaperSize } from '@/domain/settings';

export const PAPER_SIZE_LABELS: Record<PaperSize, string> = { a4: 'A4', letter: 'US Letter' };

/** The regions whose standard paper is US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns `setting`, or for null the paper size of the region in the BCP 47 tag `locale`. */
export function resolvePaperSize(
  setting: PaperSize | null,
  locale = Intl.DateTimeFormat().resolvedOptions().locale,
): PaperSize {
  const usesLetter = locale.split(/[-_]/).some((subtag) => LETTER_REGIONS.includes(subtag));
  return setting ?? (usesLetter ? 'letter' : 'a4');
}
