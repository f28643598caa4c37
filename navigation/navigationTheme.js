import { FONT_FAMILY } from '../constants/typography';

// Each weight is its own font family; a numeric weight would make Android synthesize bold.
const toFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export function createNavigationTheme(palette) {
  return {
    dark: palette.isDark,
    colors: {
      primary: palette.text,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.border,
      notification: palette.premium,
    },
    fonts: {
      regular: toFont(FONT_FAMILY.regular),
      medium: toFont(FONT_FAMILY.semiBold),
      bold: toFont(FONT_FAMILY.semiBold),
      heavy: toFont(FONT_FAMILY.bold),
    },
  };
}
