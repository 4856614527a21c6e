import { darkTheme, lightTheme } from './tokens';
import VARIANT_COLORS from './variantColors';

// The limits and the formulas are those of WCAG 2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const WHITE_PHOTO = '#ffffff';
const TEXT_COLORS = [
  'text',
  'textMuted',
  'accentText',
  'premiumText',
  'danger',
  'success',
  'warning',
];
const BACKGROUNDS = [
  'screenBackground',
  'surface',
  'inputBackground',
  'accentTint',
  'premiumTint',
  'successTint',
  'warningTint',
];
const GRAPHIC_COLORS = ['accent', 'accentIcon', 'controlBorder', 'sun', 'verified'];

const parseColor = (color) => {
  if (color === 'transparent') return [0, 0, 0, 0];
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((channel) => parseInt(channel, 16)), 1];
};

const blendColors = (base, [red, green, blue, alpha]) =>
  [red, green, blue].map((channel, index) => channel * alpha + base[index] * (1 - alpha));

const calculateLuminance = (layers) => {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(blendColors)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** `layers` are colors from the opaque background to the foreground. */
const calculateContrast = (...layers) => {
  const luminances = [layers, layers.slice(0, -1)].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme has AA contrast for', (_, { colors, gradient, photoScrim }) => {
  const findFailingPairs = (foregrounds, backgrounds, minContrast) =>
    foregrounds
      .flatMap((foreground) => backgrounds.map((background) => [background, foreground]))
      .filter((names) => calculateContrast(...names.map((name) => colors[name])) < minContrast);

  test('text', () => {
    expect(findFailingPairs(TEXT_COLORS, BACKGROUNDS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('toasts and the offline banner', () => {
    expect(
      findFailingPairs(['inverseText', 'onFill'], ['inverseSurface'], MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  test('icons and control states', () => {
    expect(
      findFailingPairs(GRAPHIC_COLORS, ['screenBackground', 'surface'], MIN_GRAPHIC_CONTRAST),
    ).toEqual([]);
  });

  test.each(Object.keys(VARIANT_COLORS))('the variant %s', (variant) => {
    const { background, foreground } = VARIANT_COLORS[variant];
    const base = { overlay: WHITE_PHOTO, translucent: gradient[1] }[variant] ?? colors.surface;

    expect(calculateContrast(base, colors[background], colors[foreground])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(gradient)('text on the gradient stop %s', (stop) => {
    expect(calculateContrast(stop, colors.onFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a caption on the scrim of a white photo', () => {
    expect(calculateContrast(WHITE_PHOTO, photoScrim[1], colors.onFill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test('both themes define the same colors', () => {
  expect(Object.keys(darkTheme.colors).sort()).toEqual(Object.keys(lightTheme.colors).sort());
});
