import { darkPalette, lightPalette } from './palette';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const ACCENTS = ['positive', 'negative', 'premium'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', ...ACCENTS].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...ACCENTS.flatMap((accent) => [
    [accent, `${accent}Container`],
    ['text', `${accent}Container`],
  ]),
  ...['primary', 'positive', 'negative'].map((fill) => ['onPrimary', fill]),
];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_mode, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5 or more', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
