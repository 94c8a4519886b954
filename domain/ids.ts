/**
 * Turns the random UUID `uuidV4` into a version 7 UUID, which starts with `epochMs`. New rows then
 * share the last pages of each id index, so an insert costs the same after ten years as after one.
 */
export function createTimeOrderedId(epochMs: number, uuidV4: string): string {
  const timestamp = epochMs.toString(16).padStart(12, '0');
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${uuidV4.slice(15)}`;
}
