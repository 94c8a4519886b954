import { darkPalette, type Palette } from './palette';

/** None is green or red, which stand for polarity. Each has 3:1 contrast on its `surface`. */
const LIGHT_COLORS = ['#0869B8', '#B9770E', '#7B4FC9', '#C2559B', '#1196AD'];
const DARK_COLORS = ['#4DBBFF', '#F5C451', '#B79BFF', '#F29AD0', '#9BE3EE'];

/** Returns the colour of the donut slice at `index`. Slices beyond the list are grey. */
export function getCategoryColor(palette: Palette, index: number): string {
  const colors = palette === darkPalette ? DARK_COLORS : LIGHT_COLORS;
  return colors[index] ?? palette.textSecondary;
}
