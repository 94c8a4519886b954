import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import type { EmbeddedFonts } from './types';

/** `readBase64` receives the local URI of each font file. */
export async function loadEmbeddedFonts(
  readBase64: (uri: string) => Promise<string>,
): Promise<EmbeddedFonts> {
  async function loadFont(moduleId: number): Promise<string> {
    // In a release build `downloadAsync` copies from the app bundle and uses no network.
    const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
    return readBase64(localUri);
  }

  return {
    400: await loadFont(Inter_400Regular),
    600: await loadFont(Inter_600SemiBold),
    700: await loadFont(Inter_700Bold),
  };
}
