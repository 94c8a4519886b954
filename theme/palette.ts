export const lightPalette = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EBEDF0',
  outline: '#D9DCE1',
  text: '#1B1D22',
  textSecondary: '#5C606B',
  primary: '#0869B8',
  /** Also the content colour on `positive` and `negative`. */
  onPrimary: '#FFFFFF',
  positive: '#0B734E',
  positiveContainer: '#DDF4E9',
  negative: '#B8322C',
  negativeContainer: '#FCE7E4',
  premium: '#855400',
  premiumContainer: '#FCEFD0',
  scrim: '#00000080',
  shadow: '#1B1D2233',
  switchThumb: '#FFFFFF',
  switchTrack: '#8A8F99',
};

export type Palette = typeof lightPalette;
export type ColorToken = keyof Palette;

export const darkPalette: Palette = {
  background: '#101114',
  surface: '#1A1C20',
  surfaceVariant: '#26292F',
  outline: '#30343B',
  text: '#F6F7F9',
  textSecondary: '#A6AAB4',
  primary: '#4DBBFF',
  onPrimary: '#06202F',
  positive: '#4CD39B',
  positiveContainer: '#14332A',
  negative: '#FF8A7E',
  negativeContainer: '#3D1F1E',
  premium: '#F5C451',
  premiumContainer: '#382D12',
  scrim: '#000000A6',
  shadow: '#00000099',
  switchThumb: '#F6F7F9',
  switchTrack: '#666B76',
};
