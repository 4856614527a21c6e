import { darkTheme, lightTheme } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'premiumText', 'danger', 'success'];
const BACKGROUNDS = ['screenBackground', 'surface', 'inputBackground', 'accentTint', 'premiumTint'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => BACKGROUNDS.map((background) => [color, background])),
  ['onFill', 'accent'],
  ['onFill', 'premium'],
  ['onFill', 'dangerFill'],
  ['inverseText', 'inverseSurface'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['textMuted', 'warningTint'],
];

// The formulas are those of WCAG 2.
const calculateLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  test('has AA contrast for every text color on its backgrounds', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([color, background]) =>
        calculateContrast(colors[color], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});

test('both themes define the same colors', () => {
  expect(Object.keys(darkTheme.colors).sort()).toEqual(Object.keys(lightTheme.colors).sort());
});
