import { useWindowDimensions } from 'react-native';
import { SMALL_SCREEN_HEIGHT, SMALL_SCREEN_WIDTH } from '../constants/layout';
import { LARGE_FONT_SCALE } from '../constants/typography';

export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** On a short screen, illustrations shrink so that the text below them is visible. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
}

export function useIsNarrowScreen() {
  return useWindowDimensions().width < SMALL_SCREEN_WIDTH;
}
