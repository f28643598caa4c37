import { View } from 'react-native';
import { usePalette } from '../hooks/useTheme';

/** A placeholder block for content that is loading or locked. */
export default function Skeleton({ width, height, radius = 6 }) {
  const { skeleton } = usePalette();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: skeleton }} />;
}
