import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;

/** Counts code points, so that a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes NUL and unpaired surrogates, which SQLite cannot store as text. */
function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '');
}

function createLengthSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use ${formatNumber(maxLength)} characters or fewer.`,
    );
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** One trimmed line of at most `MAX_NAME_LENGTH` characters. May be empty. */
export const nameSchema = z
  .string()
  .transform((text) => removeUnstorableCharacters(text).replace(/\s+/g, ' ').trim())
  .pipe(createLengthSchema(MAX_NAME_LENGTH));

export const optionalNameSchema = nameSchema.transform(convertEmptyToNull);

export function createRequiredNameSchema(emptyMessage: string): typeof nameSchema {
  return nameSchema.refine((name) => name !== '', emptyMessage);
}

export const noteSchema = z
  .string()
  .transform((text) => removeUnstorableCharacters(text).trim())
  .pipe(createLengthSchema(MAX_NOTE_LENGTH))
  .transform(convertEmptyToNull);

/** The order of names everywhere. SQLite's NOCASE collation folds ASCII only. */
export const nameCollator = new Intl.Collator('en', { numeric: true });

/** Formats an integer with thousands separators: "1,000". */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 student", "28 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts`: "Grade 7 · 28 students". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
