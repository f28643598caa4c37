import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';
import { LARGE_FONT_SCALE } from '../constants/typography';

export function usePalette() {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet per theme from `getStyles(palette)`, and returns the hook that picks one. */
export function createStylesHook(getStyles) {
  const darkStyles = StyleSheet.create(getStyles(DARK_PALETTE));
  const lightStyles = StyleSheet.create(getStyles(LIGHT_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}

export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
