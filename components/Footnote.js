import { LARGE_FONT_SCALE } from '../constants/typography';
import AppText from './AppText';

/** The line fixed under a screen. It scales less, so that it leaves room for the content. */
export default function Footnote({ children }) {
  return (
    <AppText
      variant="footnote"
      color="mutedText"
      isCentered
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}
