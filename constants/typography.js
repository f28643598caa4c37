export const FONT_FAMILY = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: require('../assets/fonts/PretendardStd-Regular.otf'),
  [FONT_FAMILY.medium]: require('../assets/fonts/PretendardStd-Medium.otf'),
  [FONT_FAMILY.semiBold]: require('../assets/fonts/PretendardStd-SemiBold.otf'),
  [FONT_FAMILY.bold]: require('../assets/fonts/PretendardStd-Bold.otf'),
  // Loaded with the text fonts so that icons are present in the first frame.
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

const { regular, medium, semiBold, bold } = FONT_FAMILY;

export const TEXT_STYLES = {
  hero: { fontFamily: bold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  largeTitle: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  value: { fontFamily: bold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  emphasis: { fontFamily: semiBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  shortcut: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
};

/** Display sizes are already large, so they follow the system font scale only this far. */
export const MAX_FONT_SCALES = { hero: 1.2, largeTitle: 1.4, title: 1.6 };
export const DEFAULT_MAX_FONT_SCALE = 2;

/** Above this system font scale, side-by-side tiles stack. */
export const LARGE_FONT_SCALE = 1.3;
