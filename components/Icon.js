import { Ionicons } from '@react-native-vector-icons/ionicons';
import { usePalette } from '../hooks/useTheme';

/** Decorative: the control that holds the icon carries the label. */
export default function Icon({ name, size = 20, color = 'mutedText' }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
