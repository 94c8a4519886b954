import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const MAX_FILE_MEGABYTES = 5;
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const INSPECTED_BYTE_COUNT = 1024;

export type LegacyEncoding = 'windows-1252' | 'windows-1250' | 'macintosh';
export type RosterEncoding = 'utf-8' | LegacyEncoding;

type UnsupportedFormat = 'workbook' | 'pdf' | 'image' | 'otherFormat';
export type FileRejection = UnsupportedFormat | 'tooLarge';

/** Omits `.xls`, which some school systems put on tab-separated text. */
const EXTENSIONS: [UnsupportedFormat, RegExp][] = [
  ['workbook', /\.(?:xls[xmb]|ods|numbers)$/i],
  ['pdf', /\.pdf$/i],
  ['image', /\.(?:png|jpe?g|gif|hei[cf]|webp|bmp|tiff?)$/i],
  ['otherFormat', /\.(?:docx?|odt|pages|pptx?|zip)$/i],
];

/** Matched against the start of the file as UTF-8, where an invalid byte is U+FFFD. */
const SIGNATURES: [UnsupportedFormat, RegExp][] = [
  ['workbook', /^(?:PK\x03\x04|\uFFFD+\x11)/],
  ['pdf', /^%PDF-/],
  ['image', /^(?:\uFFFDPNG|\uFFFD{3,4}\0|GIF8[79]a|\0{3}.ftyp)/s],
  ['otherFormat', /\0|^\s*(?:\{|<[?!a-z])/i],
];

/** A byte-order mark overrides `encoding`. */
export function decodeRoster(bytes: Uint8Array, encoding: RosterEncoding = 'utf-8'): string {
  return legacyHookDecode(bytes, encoding);
}

function findFormat(patterns: typeof SIGNATURES, text: string): UnsupportedFormat | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns the reason to refuse a file without reading it, or null. */
export function checkFileMetadata(name: string, byteCount: number): FileRejection | null {
  return findFormat(EXTENSIONS, name) ?? (byteCount > MAX_FILE_BYTE_COUNT ? 'tooLarge' : null);
}

/** Returns the reason to refuse `bytes` that are not plain text, or null. */
export function checkFileContent(bytes: Uint8Array): FileRejection | null {
  return findFormat(SIGNATURES, decodeRoster(bytes.subarray(0, INSPECTED_BYTE_COUNT)));
}
