import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { hasErrorCode } from './errorCodes';
import { resolveFile } from './filePaths';
import type { Sharing } from './types';

const IOS_CANCEL_CODE = 'ERR_FILE_PICKING_CANCELLED';
const ANDROID_CANCEL_CODE = 'ERR_PICKER_CANCELLED';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, IOS_CANCEL_CODE, ANDROID_CANCEL_CODE)) return null;
    throw error;
  }
}

/** Returns `name`, or the first of `stem (2).ext`, `stem (3).ext`… that is not in `directory`. */
function findUnusedName(directory: Directory, name: string): string {
  const { name: stem, ext: extension } = Paths.parse(name);
  let candidate = name;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber++) {
    candidate = `${stem} (${copyNumber})${extension}`;
  }
  return candidate;
}

export const sharing: Sharing = {
  shareFile: async (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),
  async saveFile(path, mimeType) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';

    const source = resolveFile(path);
    const bytes = await source.bytes();
    // For a duplicate name, iOS throws and Android's document provider appends a number itself.
    const name = Platform.OS === 'ios' ? findUnusedName(directory, source.name) : source.name;
    const destination = directory.createFile(name, mimeType);
    try {
      destination.write(bytes);
    } catch (error) {
      if (destination.exists) destination.delete();
      throw error;
    }
    return 'saved';
  },
};
