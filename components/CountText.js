import { TEXT_STYLES } from '../constants/typography';
import { formatCount } from '../utils/format';
import AppText from './AppText';

const MAX_FULL_SIZE_LENGTH = 6;
const LONG_COUNT_SCALE = 0.75;

/** A count in tabular numerals. Six and more digits use a smaller size, so that they fit a tile. */
export default function CountText({ count, variant = 'value', style, ...props }) {
  const text = formatCount(count);
  const scale = text.length > MAX_FULL_SIZE_LENGTH ? LONG_COUNT_SCALE : 1;
  const fontSize = TEXT_STYLES[variant].fontSize * scale;
  return (
    <AppText
      variant={variant}
      style={[{ fontSize, fontVariant: ['tabular-nums'] }, style]}
      {...props}
    >
      {text}
    </AppText>
  );
}
