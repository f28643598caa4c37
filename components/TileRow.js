import { View } from 'react-native';
import { GAP } from '../constants/layout';
import { useIsLargeText } from '../hooks/useScreenSize';

/** A tile's share of a TileRow. It sets no height, so a stacked tile keeps its content's. */
export function useTileFlex(flex = 1) {
  return useIsLargeText() ? null : { flex };
}

/** Lays tiles out side by side, or stacked at a large font scale. */
export default function TileRow({ gap = GAP, style, ...props }) {
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return <View style={[{ flexDirection, gap }, style]} {...props} />;
}
