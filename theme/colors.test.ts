import { darkColors, lightColors } from './colors';

const PAGE_SURFACES = ['background', 'surface', 'surfaceMuted'];
const TINTS = ['primarySubtle', 'successSubtle', 'warningSubtle'];

/** Each text colour with the backgrounds that the app draws it on. */
const TEXT_BACKGROUNDS = {
  textPrimary: [...PAGE_SURFACES, ...TINTS],
  textSecondary: [...PAGE_SURFACES, ...TINTS],
  primary: [...PAGE_SURFACES, 'primarySubtle', 'warningSubtle'],
  success: [...PAGE_SURFACES, 'successSubtle'],
  warning: [...PAGE_SURFACES, 'warningSubtle'],
  danger: PAGE_SURFACES,
  onPrimary: ['primary', 'success', 'danger'],
  background: ['textPrimary'],
  onPlate: ['plate'],
  onWallpaper: ['wallpaperStart', 'wallpaperEnd'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(
  ([text, backgrounds]) => backgrounds.map(background => [text, background]),
);

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['success', 'warningFill', 'primary'])(
    'a %s freshness bar meets WCAG AA for graphics on its track',
    fill => {
      expect(
        getContrastRatio(colors[fill], colors.surfaceMuted),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
