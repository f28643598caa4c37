import { DARK_PALETTE, LIGHT_PALETTE } from '../../constants/palette';

const MIN_TEXT_CONTRAST = 4.5;

const GENERAL_TEXT_COLORS = [
  'text',
  'mutedText',
  'accentText',
  'premiumText',
  'positive',
  'negative',
  'warning',
];

const TEXT_COLORS_BY_SURFACE = {
  background: GENERAL_TEXT_COLORS,
  card: GENERAL_TEXT_COLORS,
  elevatedSurface: ['text', 'mutedText', 'accentText'],
  accentGlow: ['text', 'mutedText', 'accentText'],
  warningSurface: ['text', 'warning'],
  accent: ['onAccent'],
  premium: ['onDarkFill'],
  destructive: ['onDarkFill'],
  // A toast inverts the theme.
  text: ['background', 'inverseAccentText'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_SURFACE).flatMap(([surface, textColors]) =>
  textColors.map((textColor) => [textColor, surface]),
);

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches known WCAG ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette has 4.5:1 contrast', (_, palette) => {
  test.each(COLOR_PAIRS)('for %s on %s', (textColor, surface) => {
    const ratio = getContrastRatio(palette[textColor], palette[surface]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(palette.avatarTints)('for the avatar initial $text on $fill', ({ text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
