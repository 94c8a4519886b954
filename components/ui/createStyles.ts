import { StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { darkPalette, lightPalette, type Palette } from '@/theme/palette';

/** Builds a style sheet once per palette, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? darkStyles : lightStyles;
  };
}
