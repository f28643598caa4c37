import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';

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
