import { View } from 'react-native';
import Svg from 'react-native-svg';
import { DARK_PALETTE } from '../../constants/palette';
import { Stroke } from './Artwork';

export default function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Stroke d="M17 33h56M59 18l16 15-16 15" color={DARK_PALETTE.accent} width={11} />
        <Stroke d="M79 65H23M37 50 21 65l16 15" color={DARK_PALETTE.logoViolet} width={11} />
      </Svg>
    </View>
  );
}
