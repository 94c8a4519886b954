import { z } from 'zod';

/** Removes whitespace and the invisible characters that a pasted code can hold. */
function normalizeCode(text: string): string {
  return text.replace(/[\s\u00AD\u200B-\u200F\u2060]/g, '').toUpperCase();
}

export const licenceSchema = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .refine((code) => code !== '', 'Enter the code from your school.'),
});
