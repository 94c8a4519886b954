export const MAX_SEARCH_LENGTH = 100;

/** Upper-case letters that Unicode does not decompose, and the apostrophes of phone keyboards. */
const REPLACEMENTS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', '’': "'", '‘': "'" };

/** The Latin, Greek and Cyrillic blocks, and the typographic apostrophes. Both bounds inclusive. */
const VARIANT_CODE_POINT_RANGES = [
  [0x27, 0x52f],
  [0x1e00, 0x1fff],
  [0x2018, 0x2019],
] as const;

/** Returns a form of `text` that is equal for all its letter cases, with or without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .toUpperCase()
    .replace(/[ØŁĐ’‘]/g, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the words of `search`. A log matches when it contains every one. */
export function splitSearchTerms(search: string): string[] {
  return search.split(/[\s\0]+/).filter((term) => foldText(term) !== '');
}

let variantsByFoldedText: Map<string, string[]> | undefined;

function buildVariantIndex(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [first, last] of VARIANT_CODE_POINT_RANGES) {
    for (let codePoint: number = first; codePoint <= last; codePoint++) {
      const character = String.fromCodePoint(codePoint);
      const foldedText = foldText(character);
      index.set(foldedText, [...(index.get(foldedText) ?? []), character]);
    }
  }
  return index;
}

/** Returns `character` and the other single code points that `foldText` makes equal to it. */
export function listCharacterVariants(character: string): string[] {
  variantsByFoldedText ??= buildVariantIndex();
  const variants = new Set([
    character,
    character.toLowerCase(),
    character.toUpperCase(),
    ...(variantsByFoldedText.get(foldText(character)) ?? []),
  ]);
  return [...variants].filter((variant) => [...variant].length === 1);
}
