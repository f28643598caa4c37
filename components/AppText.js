import { Text } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TEXT_STYLES } from '../constants/typography';
import { usePalette } from '../hooks/useTheme';

/** `variant` is a key of TEXT_STYLES, and `color` a key of the palette. */
export default function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
