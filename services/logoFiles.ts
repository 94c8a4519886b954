import type { FilePath, FileStore } from './types';

function resolveLogoPath(logoPath: string): FilePath {
  return `documents/${logoPath}`;
}

/** Rejects any path that could name a file outside the logos directory. */
function isLogoPath(logoPath: string | null): logoPath is string {
  return logoPath !== null && /^logos\/[\w-]+\.png$/.test(logoPath);
}

/** Resolves to null if `logoPath` is null or names no logo file. */
export async function readLogoBase64(
  files: FileStore,
  logoPath: string | null,
): Promise<string | null> {
  if (!isLogoPath(logoPath)) return null;
  const path = resolveLogoPath(logoPath);
  return (await files.getByteCount(path)) ? files.readBase64(path) : null;
}

/** Writes a PNG to a new file, and resolves to its `logoPath`. A failure leaves no file. */
export async function writeLogoFile(
  files: FileStore,
  createId: () => string,
  base64: string,
): Promise<string> {
  const logoPath = `logos/${createId()}.png`;
  try {
    await files.writeBase64(resolveLogoPath(logoPath), base64);
  } catch (error) {
    await deleteLogoFile(files, logoPath);
    throw error;
  }
  return logoPath;
}

/** Does nothing if `logoPath` is null or names no logo file. */
export async function deleteLogoFile(files: FileStore, logoPath: string | null): Promise<void> {
  if (isLogoPath(logoPath)) await files.deleteFile(resolveLogoPath(logoPath));
}
