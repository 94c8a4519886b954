/** Expo modules derive an error's `code` from the name of the native exception class. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.some((code) => (error as { code?: unknown } | null)?.code === code);
}
